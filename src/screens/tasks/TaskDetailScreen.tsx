import { tasksCollection } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { TaskOverview } from "../../components/tasks/TaskOverview"
import { TaskReview } from "../../components/tasks/TaskReview"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useApprovalQueue, useSubmittedTaskCount } from "../../hooks/tasks/useApprovals"
import { useChildRecord } from "../../hooks/tasks/useChildRecord"
import { useLocale } from "../../hooks/useLocale"

export function TaskDetailScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
	const { taskId } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: queue = [] } = useApprovalQueue({ kind: "task" })
	const totalCount = useSubmittedTaskCount()
	const queueIndex = queue.findIndex(({ refId }) => refId === taskId)
	const positionLabel =
		queueIndex >= 0 && totalCount > 1
			? t("tasks.review.position", { position: queueIndex + 1, totalCount })
			: null

	function showNextTask(): void {
		// An approval that waited for a top-up can finish after the user has left.
		if (!navigation.isFocused()) return
		const nextItem = queue[queueIndex + 1] ?? queue.find(({ refId }) => refId !== taskId)
		if (nextItem) navigation.navigate("TaskDetail", { taskId: nextItem.refId })
		else navigation.goBack()
	}

	return (
		<QueryScreen title={t("tasks.task")} result={useChildRecord(tasksCollection, taskId)}>
			{({ record: task, child }) =>
				task.status === "submitted" ? (
					<TaskReview
						key={task.id}
						task={task}
						child={child}
						positionLabel={positionLabel}
						onDecided={showNextTask}
					/>
				) : (
					<TaskOverview task={task} child={child} />
				)
			}
		</QueryScreen>
	)
}
