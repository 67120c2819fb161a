import {
	AppError,
	EVENT_REMINDER_LEAD_TIME_MS,
	eventsCollection,
	type HandlerInput,
	schoolsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { enqueueNotificationJob, runNotificationJob } from "./notificationJobs"
import { buildTimeSlot, requireOpenSlot } from "./timeSlots"

export async function updateEvent(
	{ eventId, date, startTime, endTime, ...details }: HandlerInput<"updateEvent">,
	context: StaffContext,
): Promise<void> {
	const { caller, database } = context
	const times = { date, startTime, endTime }

	const job = await database.runTransaction(async (transaction) => {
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
		transaction.set(eventsCollection, { ...event, ...details, ...slot })
		const affectsRegistrants =
			slot.startsAt !== event.startsAt || slot.endsAt !== event.endsAt || details.location !== event.location
		return affectsRegistrants ? enqueueNotificationJob(transaction, "eventChanged", eventId) : null
	})
	if (job) await runNotificationJob(context, job)
}
