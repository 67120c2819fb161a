import { type Child, getTaskReference, type Task } from "@najma/domain"
import { StackActions, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useTaskApproval } from "../../hooks/tasks/useTaskApproval"
import { useTaskSeries } from "../../hooks/tasks/useTasks"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { Row } from "../ui/Layout"
import { Sheet } from "../ui/Sheet"

/** Edit and Mark done, for a task that the child has still to do. */
export function OpenTaskActions({ task, child }: { task: Task; child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { approveTask } = useTaskApproval()
	const { data: childSeries } = useTaskSeries(child)
	const [isChoosingScope, setIsChoosingScope] = useState(false)
	const hasSeriesEnded = childSeries?.every(({ id }) => id !== task.seriesId)
	const hasSeries = task.seriesId !== null && !hasSeriesEnded

	function editTask(): void {
		setIsChoosingScope(false)
		navigation.navigate("EditTask", { taskId: task.id })
	}

	// Editing the series can delete `task`, so its route is replaced.
	function editSeries(): void {
		setIsChoosingScope(false)
		navigation.dispatch(StackActions.replace("EditTaskSeries", { seriesId: task.seriesId }))
	}

	return (
		<Row align="stretch">
			<Button
				label={t("common.edit")}
				icon="create-outline"
				variant="surface"
				onPress={hasSeries ? () => setIsChoosingScope(true) : editTask}
			/>
			<Button
				label={t("tasks.markDone")}
				fill
				requiresNetwork
				onPress={() =>
					approveTask({
						operation: "markTaskDone",
						input: getTaskReference(task),
						title: task.title,
						childName: child.name,
					})
				}
			/>
			<Sheet
				isVisible={isChoosingScope}
				illustration="spiralCalendar"
				title={t("tasks.series.editScope")}
				onClose={() => setIsChoosingScope(false)}
			>
				<Button label={t("tasks.series.editOne")} onPress={editTask} />
				<Button label={t("tasks.series.editAll")} variant="secondary" onPress={editSeries} />
			</Sheet>
		</Row>
	)
}
