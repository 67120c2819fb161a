import { tasksCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { TaskForm } from "../../components/tasks/TaskForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useChildRecord } from "../../hooks/tasks/useChildRecord"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"

export function EditTaskScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
	const { taskId } = route.params
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const title = t("tasks.form.editTitle")

	return (
		<QueryScreen title={title} result={useChildRecord(tasksCollection, taskId)}>
			{({ record: task, child }) => (
				<TaskForm
					mode="editTask"
					title={title}
					child={child}
					draft={{
						dueDate: task.dueDate,
						content: task,
						reward: task,
						linkedTaskId: task.source === "school" ? taskId : undefined,
					}}
					onSave={(values) => callFunction("updateTask", { ...values, taskId })}
				/>
			)}
		</QueryScreen>
	)
}
