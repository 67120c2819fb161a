import { getTaskReference, type Task } from "@najma/domain"
import { showSuccessToast } from "../../helpers/toasts"
import { useIsOffline } from "../useIsOffline"
import { useLocale } from "../useLocale"
import { useOutbox } from "../useOutbox"
import { useServices } from "../useServices"

/** Returns a function that adds the child's submission of `task` to the outbox. */
export function useSubmitTask(): (task: Task) => Promise<void> {
	const { t } = useLocale()
	const { clock } = useServices()
	const isOffline = useIsOffline()
	const { enqueueItem } = useOutbox()

	return async (task) => {
		const input = { ...getTaskReference(task), doneAt: clock.getNow().toISOString() }
		await enqueueItem({ id: `submit_${task.id}_${task.revision}`, operation: "submitTask", input })
		showSuccessToast(t(isOffline ? "tasks.child.savedOffline" : "tasks.child.sent"))
	}
}
