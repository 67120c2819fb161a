import {
	AppError,
	EVENT_REMINDER_LEAD_TIME_MS,
	eventsCollection,
	type HandlerInput,
	schoolsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { notifyRegistrants } from "./eventNotifications"
import { buildTimeSlot, requireOpenSlot } from "./timeSlots"

export async function updateEvent(
	{ eventId, date, startTime, endTime, ...details }: HandlerInput<"updateEvent">,
	{ caller, database }: StaffContext,
): Promise<void> {
	const times = { date, startTime, endTime }

	const movedEvent = await database.runTransaction(async (transaction) => {
		const { now } = transaction
		const [event, school] = await Promise.all([
			getSchoolDocument(transaction, caller, eventsCollection, eventId),
			transaction.get(schoolsCollection, caller.schoolId),
		])
		requireOpenSlot(event, now)
		if (details.capacity < event.registeredCount) {
			throw new AppError(
				"capacity-below-registered",
				`eventId=${eventId}: capacity=${details.capacity} is below registeredCount=${event.registeredCount}`,
			)
		}

		const slot = buildTimeSlot({
			times,
			school,
			now,
			reminderLeadTimeMs: EVENT_REMINDER_LEAD_TIME_MS,
			currentSlot: event,
		})
		const updatedEvent = { ...event, ...details, ...slot }
		transaction.set(eventsCollection, updatedEvent)
		const affectsRegistrants =
			slot.startsAt !== event.startsAt || slot.endsAt !== event.endsAt || details.location !== event.location
		return affectsRegistrants ? updatedEvent : null
	})
	if (movedEvent) await notifyRegistrants(database, "eventChanged", movedEvent)
}
