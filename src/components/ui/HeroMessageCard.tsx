import type { IllustrationName } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { AppText } from "./AppText"
import { HeroCard } from "./Card"
import { Illustration } from "./Illustration"
import { Column, Row } from "./Layout"

type Props = { title: string; message: string; illustration: IllustrationName; children: ReactNode }

export function HeroMessageCard({ title, message, illustration, children }: Props): ReactElement {
	return (
		<HeroCard>
			<Row>
				<Column fill gap="xs" aria-live="polite">
					<AppText role="heading" bold size="subtitle" color="textInverse">
						{title}
					</AppText>
					<AppText size="small" color="textInverseSecondary">
						{message}
					</AppText>
				</Column>
				<Illustration name={illustration} size={56} />
			</Row>
			{children}
		</HeroCard>
	)
}
