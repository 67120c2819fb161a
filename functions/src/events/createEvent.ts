import {
	EVENT_REMINDER_LEAD_TIME_MS,
	eventsCollection,
	getRequestDocumentId,
	getSlotInstants,
	type HandlerInput,
	type OperationOutput,
	schoolsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireSameRequest } from "../core/requireSameRequest"
import { enqueueNotificationJob, runNotificationJob } from "./notificationJobs"
import { buildTimeSlot } from "./timeSlots"

export async function createEvent(
	{ requestId, date, startTime, endTime, ...details }: HandlerInput<"createEvent">,
	context: StaffContext,
): Promise<OperationOutput<"createEvent">> {
	const { caller, database } = context
	const id = getRequestDocumentId(caller.id, requestId)
	const times = { date, startTime, endTime }

	const job = await database.runTransaction(async (transaction) => {
		const [existingEvent, school] = await Promise.all([
			transaction.find(eventsCollection, id),
			transaction.get(schoolsCollection, caller.schoolId),
		])
		if (existingEvent)
			return requireSameRequest(existingEvent, { ...details, ...getSlotInstants(times, school.timeZone) })

		const slot = buildTimeSlot({
			times,
			school,
			now: transaction.now,
			reminderLeadTimeMs: EVENT_REMINDER_LEAD_TIME_MS,
		})
		transaction.set(eventsCollection, { ...details, ...slot, id, registeredCount: 0 })
		return enqueueNotificationJob(transaction, "eventCreated", id)
	})
	if (job) await runNotificationJob(context, job)
	return { eventId: id }
}
