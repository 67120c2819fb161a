import { type Child, getFirstName } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"

type Props = { child: Child; onPress?: () => void; children?: ReactNode }

export function StarBalanceCard({ child, onPress, children }: Props): ReactElement {
	const { t } = useLocale()
	const isOwnBalance = useCurrentUser().id === child.id

	return (
		<HeroCard accessible onPress={onPress}>
			<Row>
				<Column fill>
					<AppText size="small" color="textInverseSecondary">
						{isOwnBalance
							? t("tasks.child.myStars")
							: t("rewards.childStars", { name: getFirstName(child.name) })}
					</AppText>
					<AppText
						bold
						size="display"
						color="textInverse"
						aria-label={t("common.stars", { count: child.starBalance })}
					>
						{child.starBalance}
					</AppText>
				</Column>
				<Illustration name="glowingStar" size={72} />
			</Row>
			{children}
		</HeroCard>
	)
}
