import type { Child } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { TaskForm } from "../../components/tasks/TaskForm"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useRequestId } from "../../hooks/useRequestId"

type Params = { dueDate?: string; isRepeating?: boolean }

function NewTaskForm({ child, dueDate, isRepeating }: Params & { child: Child }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const today = useToday(child.timeZone)

	return (
		<TaskForm
			mode="create"
			title={t("tasks.newTask")}
			child={child}
			draft={{
				dueDate: dueDate && dueDate > today ? dueDate : today,
				repeat: isRepeating ? { frequency: "daily" } : undefined,
			}}
			onSave={({ repeat, ...values }) =>
				callFunction("createTask", {
					...values,
					requestId,
					repeat: repeat.frequency === "once" ? null : repeat,
				})
			}
		/>
	)
}

export function NewTaskScreen({ route }: StaticScreenProps<Params | undefined>): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("tasks.newTask")}>
			{(child) => <NewTaskForm {...route.params} child={child} />}
		</SelectedChildGate>
	)
}
