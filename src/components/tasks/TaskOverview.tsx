import {
	canManageReward,
	canUndoApproval,
	type Child,
	getFirstName,
	getTaskReference,
	isTaskOpen,
	type Task,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useTaskApproval } from "../../hooks/tasks/useTaskApproval"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { DeleteButton } from "../ui/DeleteButton"
import { Notice } from "../ui/Notice"
import { Screen } from "../ui/Screen"
import { OpenTaskActions } from "./OpenTaskActions"
import { TaskCard } from "./TaskCard"
import { TaskHistory } from "./TaskHistory"
import { TaskStatusPill } from "./TaskPills"

type Props = { task: Task; child: Child }

function UndoAction({ task }: { task: Task }): ReactElement {
	const { t } = useLocale()
	const { undoApproval } = useTaskApproval()
	return (
		<>
			<AppText size="small" color="textSecondary" align="center">
				{t("tasks.review.undoUntil")}
			</AppText>
			<Button
				label={t("tasks.review.undo")}
				icon="arrow-undo"
				variant="surface"
				requiresNetwork
				onPress={() => undoApproval(getTaskReference(task))}
			/>
		</>
	)
}

/** An adult's screen for a task that is not waiting for a decision. */
export function TaskOverview({ task, child }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { role } = useFamilyUser()
	const canUndo = canUndoApproval(task, useNow())
	const canEdit = isTaskOpen(task) && canManageReward(role, task)
	const name = getFirstName(child.name)

	async function deleteTask(): Promise<void> {
		await callFunction("deleteTask", { taskId: task.id })
		showSuccessToast(t("tasks.review.deleted"))
		navigation.goBack()
	}

	return (
		<Screen
			title={t("tasks.review.taskOf", { name })}
			headerActions={
				canEdit &&
				task.source === "parent" && (
					<DeleteButton
						label={t("tasks.review.delete")}
						title={t("tasks.review.deleteTitle")}
						message={t("tasks.review.deleteMessage", { name })}
						onDelete={deleteTask}
					/>
				)
			}
			footer={canEdit ? <OpenTaskActions task={task} child={child} /> : canUndo && <UndoAction task={task} />}
		>
			<TaskCard
				task={task}
				child={child}
				photoUri={task.proofUrl}
				statusPill={<TaskStatusPill status={task.status} />}
			/>
			{isTaskOpen(task) && (
				<Notice message={canEdit ? t("tasks.review.markDoneHint", { name }) : t("tasks.review.ownerOnly")} />
			)}
			<TaskHistory task={task} child={child} />
		</Screen>
	)
}
