import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useNextGoal } from "../../hooks/rewards/useNextGoal"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"
import { NextGoalProgress } from "./NextGoalProgress"

export function MyStarsCard({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: goal } = useNextGoal(child.id)
	return (
		<HeroCard onPress={() => navigation.navigate("ChildRewards")}>
			<Row>
				<Column fill>
					<AppText size="small" color="textInverseSecondary">
						{t("tasks.child.myStars")}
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
				<Illustration name="glowingStar" size={76} />
			</Row>
			{goal && <NextGoalProgress goal={goal} starBalance={child.starBalance} />}
		</HeroCard>
	)
}
