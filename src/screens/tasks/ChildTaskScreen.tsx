import { type Child, type Task, tasksCollection } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { DiscardGuard } from "../../components/form/DiscardGuard"
import { FailedSubmissions } from "../../components/tasks/FailedSubmissions"
import { ProofPicker } from "../../components/tasks/ProofPicker"
import { SubmissionPill } from "../../components/tasks/SubmissionPill"
import { TaskCard } from "../../components/tasks/TaskCard"
import { TaskHistory } from "../../components/tasks/TaskHistory"
import { Button } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { useChildRecord } from "../../hooks/tasks/useChildRecord"
import { useSubmissions } from "../../hooks/tasks/useSubmissions"
import { useSubmitTask } from "../../hooks/tasks/useSubmitTask"
import { useAction } from "../../hooks/useAction"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import type { LocalFile } from "../../services/mediaStore"

type Props = { task: Task; child: Child }

/** The picked photo is uploaded only once the task is submitted. */
function OpenTaskView({ task, child }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const submitTask = useSubmitTask()
	const { attachPhoto } = useSubmissions()
	const [photo, setPhoto] = useState<LocalFile | null>(null)
	const isRejected = task.status === "rejected"

	const { runAction: submitWithPhoto, isPending } = useAction(async () => {
		await submitTask(task)
		if (photo) await attachPhoto(task, photo)
		navigation.goBack()
	})

	return (
		<Screen
			title={t("tasks.task")}
			offlineMessage={t("tasks.child.offlineMessage")}
			footer={
				<Button
					label={t(isRejected ? "tasks.child.sendAgain" : "tasks.child.markDone")}
					icon="checkmark"
					onPress={submitWithPhoto}
				/>
			}
		>
			{isRejected && <Notice tone="orange" icon="arrow-undo" message={t("tasks.child.rejectedNotice")} />}
			<FailedSubmissions taskId={task.id} />
			<TaskCard task={task} child={child} photoUri={photo?.uri ?? task.proofUrl} />
			<TaskHistory task={task} child={child} />
			<ProofPicker
				hasPhoto={photo !== null}
				onPick={setPhoto}
				onRemove={photo ? () => setPhoto(null) : undefined}
			/>
			<DiscardGuard hasUnsavedChanges={photo !== null && !isPending} />
		</Screen>
	)
}

function DoneTaskView({ task, child }: Props): ReactElement {
	const { t } = useLocale()
	const isOffline = useIsOffline()
	const { findQueuedSubmission, findQueuedPhoto, attachPhoto, withdrawTask } = useSubmissions()
	const queuedSubmission = findQueuedSubmission(task)
	const queuedPhoto = findQueuedPhoto(task)
	const photoUri = queuedPhoto?.upload?.uri ?? task.proofUrl
	const isWaiting = task.status !== "approved"
	// An in-flight submission cannot be withdrawn until the server has stored it.
	const isSending = queuedSubmission !== undefined && !queuedSubmission.error && !isOffline

	return (
		<Screen
			title={t("tasks.task")}
			footer={
				isWaiting && (
					<Button
						label={t("tasks.child.withdraw")}
						icon="arrow-undo"
						variant="surface"
						disabled={isSending}
						requiresNetwork={!queuedSubmission}
						onPress={() => withdrawTask(task)}
					/>
				)
			}
		>
			<FailedSubmissions taskId={task.id} />
			<TaskCard
				task={task}
				child={child}
				photoUri={photoUri}
				statusPill={<SubmissionPill task={task} queuedSubmission={queuedSubmission} />}
			/>
			{queuedPhoto && !queuedPhoto.error && (
				<Notice
					icon="cloud-upload"
					message={t(isOffline ? "tasks.child.savedOffline" : "tasks.child.photoSending")}
				/>
			)}
			<TaskHistory task={task} child={child} />
			{isWaiting && <ProofPicker hasPhoto={photoUri !== null} onPick={(photo) => attachPhoto(task, photo)} />}
		</Screen>
	)
}

export function ChildTaskScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
	const { t } = useLocale()
	const { canSubmitTask } = useSubmissions()
	return (
		<QueryScreen title={t("tasks.task")} result={useChildRecord(tasksCollection, route.params.taskId)}>
			{({ record: task, child }) =>
				canSubmitTask(task) ? (
					<OpenTaskView key={task.id} task={task} child={child} />
				) : (
					<DoneTaskView task={task} child={child} />
				)
			}
		</QueryScreen>
	)
}
