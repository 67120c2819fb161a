import { type Child, getTaskProgress } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useDayTasks } from "../../hooks/tasks/useTasks"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { StatTile } from "../ui/StatTile"

export function TasksTile({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: tasks, error } = useDayTasks(child, useToday(child.timeZone))

	function formatProgress(): string {
		if (error) return t("common.state.errorTitle")
		if (!tasks) return t("common.loading")
		const { doneCount, totalCount } = getTaskProgress(tasks)
		if (totalCount === 0) return t("tasks.tile.nothingDue")
		if (doneCount < totalCount)
			return t("tasks.tile.remaining", { openCount: totalCount - doneCount, totalCount })
		const submittedCount = tasks.filter(({ status }) => status === "submitted").length
		return submittedCount > 0 ? t("tasks.tile.toApprove", { submittedCount }) : t("tasks.tile.allDone")
	}

	return (
		<StatTile
			label={t("tasks.tile.label")}
			value={formatProgress()}
			icon="checkbox"
			tone="pink"
			onPress={() => navigation.navigate("Tasks")}
		/>
	)
}
