import { eventsCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { enqueueNotificationJob, runNotificationJob } from "./notificationJobs"
import { requireOpenSlot } from "./timeSlots"

export async function cancelEvent(
	{ eventId }: HandlerInput<"cancelEvent">,
	context: StaffContext,
): Promise<void> {
	const { caller, database } = context
	const job = await database.runTransaction(async (transaction) => {
		const event = await getSchoolDocument(transaction, caller, eventsCollection, eventId)
		if (event.isCancelled) return null
		requireOpenSlot(event, transaction.now)
		transaction.update(eventsCollection, eventId, { isCancelled: true, remindAt: null })
		return enqueueNotificationJob(transaction, "eventCancelled", eventId)
	})
	if (job) await runNotificationJob(context, job)
}
