import { childrenCollection, goalsCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { GoalForm } from "../../components/rewards/GoalForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function EditGoalScreen({ route }: StaticScreenProps<{ goalId: string }>): ReactElement {
	const { t } = useLocale()
	const goal = useLiveDocument(goalsCollection, route.params.goalId)
	const child = useLiveDocument(childrenCollection, goal.data?.childId ?? null)
	return (
		<QueryScreen title={t("rewards.goals.edit")} result={combineResults({ goal, child })}>
			{(data) => <GoalForm {...data} />}
		</QueryScreen>
	)
}
