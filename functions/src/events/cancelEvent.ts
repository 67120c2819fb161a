import { eventsCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { notifyRegistrants } from "./eventNotifications"
import { requireOpenSlot } from "./timeSlots"

export async function cancelEvent(
	{ eventId }: HandlerInput<"cancelEvent">,
	{ caller, database }: StaffContext,
): Promise<void> {
	const cancelledEvent = await database.runTransaction(async (transaction) => {
		const event = await getSchoolDocument(transaction, caller, eventsCollection, eventId)
		if (event.isCancelled) return event
		requireOpenSlot(event, transaction.now)
		transaction.update(eventsCollection, eventId, { isCancelled: true, remindAt: null })
		return event
	})
	await notifyRegistrants(database, "eventCancelled", cancelledEvent)
}
