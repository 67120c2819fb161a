import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useNextGoal } from "../../hooks/rewards/useNextGoal"
import { StarBalanceCard } from "../rewards/StarBalanceCard"
import { NextGoalProgress } from "./NextGoalProgress"

export function MyStarsCard({ child }: { child: Child }): ReactElement {
	const navigation = useNavigation()
	const { data: goal } = useNextGoal(child.id)

	return (
		<StarBalanceCard child={child} onPress={() => navigation.navigate("ChildRewards")}>
			{goal && <NextGoalProgress goal={goal} starBalance={child.starBalance} />}
		</StarBalanceCard>
	)
}
