import { childrenCollection, goalsCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { GoalForm } from "../../components/rewards/GoalForm"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function EditGoalScreen({ route }: StaticScreenProps<{ goalId: string }>): ReactElement {
	const { t } = useLocale()
	const goal = useLiveDocument(goalsCollection, route.params.goalId)
	const child = useLiveDocument(childrenCollection, goal.data?.childId ?? null)
	const result = combineResults({ goal, child })
	if (result.data) return <GoalForm {...result.data} />

	return (
		<Screen title={t("rewards.goals.edit")}>
			<QueryView result={result}>{() => null}</QueryView>
		</Screen>
	)
}
