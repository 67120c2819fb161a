import type { ReactElement } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { GoalForm } from "../../components/rewards/GoalForm"
import { useLocale } from "../../hooks/useLocale"

export function NewGoalScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("rewards.goals.new")}>
			{(child) => <GoalForm child={child} goal={null} />}
		</SelectedChildGate>
	)
}
