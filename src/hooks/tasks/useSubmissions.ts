import { getAttemptRevision, getTaskReference, isTaskOpen, type Task } from "@najma/domain"
import { randomUUID } from "expo-crypto"
import { showSuccessToast } from "../../helpers/toasts"
import type { LocalFile } from "../../services/mediaStore"
import type { OutboxItem } from "../../stores/outbox"
import { useCallFunction } from "../useCallFunction"
import { useDebouncedValue } from "../useDebouncedValue"
import { useIsOffline } from "../useIsOffline"
import { useLocale } from "../useLocale"
import { useOutbox, useOutboxItems } from "../useOutbox"
import { useServices } from "../useServices"

type SubmissionItem = OutboxItem<"submitTask">
type PhotoItem = OutboxItem<"attachTaskProof">

type Submissions = {
	/** The submissions and photos that the server rejected. */
	failedItems: (SubmissionItem | PhotoItem)[]
	findQueuedSubmission: (task: Task) => SubmissionItem | undefined
	findQueuedPhoto: (task: Task) => PhotoItem | undefined
	/** True for an open task, unless its submission is in the outbox. */
	needsWork: (task: Task) => boolean
	submitTask: (task: Task) => Promise<void>
	attachPhoto: (task: Task, photo: LocalFile) => Promise<void>
	withdrawTask: (task: Task) => Promise<void>
}

/** The child's actions on a task. Submissions and photos go through the outbox, each on its own. */
export function useSubmissions(): Submissions {
	const { t } = useLocale()
	const { clock } = useServices()
	const callFunction = useCallFunction()
	const isOffline = useIsOffline()
	const { enqueueItem, removeItem } = useOutbox()
	const submissionItems = useOutboxItems("submitTask")
	const photoItems = useOutboxItems("attachTaskProof")
	// The reply removes an item just before the task's snapshot arrives. Keeping it briefly stops the row flickering.
	const recentSubmissionItems = useDebouncedValue(submissionItems)

	function findQueuedSubmission(task: Task): SubmissionItem | undefined {
		return [...submissionItems, ...recentSubmissionItems].find(
			({ input }) => input.taskId === task.id && input.revision === task.revision,
		)
	}

	function findQueuedPhoto(task: Task): PhotoItem | undefined {
		return photoItems.find(
			({ input }) => input.taskId === task.id && input.revision === getAttemptRevision(task),
		)
	}

	async function removeQueuedPhoto(task: Task): Promise<void> {
		const queuedPhoto = findQueuedPhoto(task)
		if (queuedPhoto) await removeItem(queuedPhoto.id)
	}

	return {
		failedItems: [...submissionItems, ...photoItems].filter(({ error }) => error !== null),
		findQueuedSubmission,
		findQueuedPhoto,
		needsWork: (task) => isTaskOpen(task) && !findQueuedSubmission(task),
		async submitTask(task) {
			const input = { ...getTaskReference(task), doneAt: clock.getNow().toISOString() }
			await enqueueItem({ id: `submit_${task.id}_${task.revision}`, operation: "submitTask", input })
			showSuccessToast(t(isOffline ? "tasks.child.savedOffline" : "tasks.child.sent"))
		},
		async attachPhoto(task, { uri }) {
			await removeQueuedPhoto(task)
			await enqueueItem({
				id: randomUUID(),
				operation: "attachTaskProof",
				input: { ...getTaskReference(task), revision: getAttemptRevision(task), proofUrl: "" },
				upload: { uri, kind: "taskProof", urlField: "proofUrl" },
			})
		},
		async withdrawTask(task) {
			const queuedSubmission = findQueuedSubmission(task)
			if (queuedSubmission) await removeItem(queuedSubmission.id)
			else await callFunction("withdrawTask", getTaskReference(task))
			await removeQueuedPhoto(task)
			showSuccessToast(t("tasks.child.withdrawn"))
		},
	}
}
