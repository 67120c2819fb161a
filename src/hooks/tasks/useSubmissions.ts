import { getAttemptRevision, getTaskReference, isTaskOpen, type Task } from "@najma/domain"
import { randomUUID } from "expo-crypto"
import { showSuccessToast } from "../../helpers/toasts"
import type { LocalFile } from "../../services/mediaStore"
import type { OutboxItem } from "../../stores/outbox"
import { useCallFunction } from "../useCallFunction"
import { useDebouncedValue } from "../useDebouncedValue"
import { useLocale } from "../useLocale"
import { useOutbox, useOutboxItems } from "../useOutbox"

export type SubmissionItem = OutboxItem<"submitTask">
type PhotoItem = OutboxItem<"attachTaskProof">

type Submissions = {
	/** The submissions and photos that the server rejected. */
	failedItems: (SubmissionItem | PhotoItem)[]
	findQueuedSubmission: (task: Task) => SubmissionItem | undefined
	findQueuedPhoto: (task: Task) => PhotoItem | undefined
	/** True for an open task, unless its submission is in the outbox. */
	canSubmitTask: (task: Task) => boolean
	attachPhoto: (task: Task, photo: LocalFile) => Promise<void>
	withdrawTask: (task: Task) => Promise<void>
}

/** Reads and changes the child's submissions and photos in the outbox, where each is a separate item. */
export function useSubmissions(): Submissions {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { enqueueItem, removeItem } = useOutbox()
	const submissionItems = useOutboxItems("submitTask")
	const photoItems = useOutboxItems("attachTaskProof")
	// The response removes an item just before the task's snapshot arrives. The debounce prevents a flicker.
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
		canSubmitTask: (task) => isTaskOpen(task) && !findQueuedSubmission(task),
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
