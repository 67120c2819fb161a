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
		return doneCount === totalCount
			? t("tasks.tile.allDone")
			: t("tasks.tile.remaining", { openCount: totalCount - doneCount, totalCount })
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
