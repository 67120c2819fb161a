import {
	EVENT_REMINDER_LEAD_TIME_MS,
	eventsCollection,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
	queryEnrolledAdults,
	type SchoolEvent,
	schoolsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import type { Database } from "../core/database"
import { notifyUsers } from "../notifications/notifyUsers"
import { buildNotificationContent } from "./eventNotifications"
import { buildTimeSlot } from "./timeSlots"

/** A school has too many adults for one transaction, so each page commits on its own. */
async function notifyEnrolledAdults(database: Database, event: SchoolEvent): Promise<void> {
	const { timeZone } = await database.get(schoolsCollection, event.schoolId)
	const content = buildNotificationContent("eventCreated", event, timeZone)
	for await (const adults of database.listPages(queryEnrolledAdults(event.schoolId))) {
		const adultIds = adults.map(({ id }) => id)
		await database.runTransaction((transaction) => notifyUsers(transaction, adultIds, content))
	}
}

export async function createEvent(
	{ requestId, date, startTime, endTime, ...details }: HandlerInput<"createEvent">,
	{ caller, database }: StaffContext,
): Promise<OperationOutput<"createEvent">> {
	const id = getRequestDocumentId(caller.id, requestId)
	const times = { date, startTime, endTime }

	const createdEvent = await database.runTransaction(async (transaction) => {
		const [existingEvent, school] = await Promise.all([
			transaction.find(eventsCollection, id),
			transaction.get(schoolsCollection, caller.schoolId),
		])
		if (existingEvent) return existingEvent

		const slot = buildTimeSlot({
			times,
			school,
			now: transaction.now,
			reminderLeadTimeMs: EVENT_REMINDER_LEAD_TIME_MS,
		})
		const event = { ...details, ...slot, id, registeredCount: 0 }
		transaction.set(eventsCollection, event)
		return event
	})
	await notifyEnrolledAdults(database, createdEvent)
	return { eventId: id }
}
