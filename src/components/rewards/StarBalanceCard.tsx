import { type Child, getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"

export function StarBalanceCard({ child, onPress }: { child: Child; onPress?: () => void }): ReactElement {
	const { t } = useLocale()
	return (
		<HeroCard accessible onPress={onPress}>
			<Row>
				<Column fill>
					<AppText size="small" color="textInverseSecondary">
						{t("rewards.childStars", { name: getFirstName(child.name) })}
					</AppText>
					<AppText bold size="display" color="textInverse">
						{child.starBalance}
					</AppText>
				</Column>
				<Illustration name="glowingStar" size={68} />
			</Row>
		</HeroCard>
	)
}
