// An event can have too many recipients for one transaction. A change therefore commits with a job, which notifies
// one page of recipients per transaction and is deleted after the last page.
import { randomUUID } from "node:crypto"
import {
	type EventNotificationJob,
	eventNotificationJobsCollection,
	eventsCollection,
	isSlotClosed,
	queryEnrolledAdults,
	queryEventNotificationJobs,
	queryEventRegistrations,
	type SchoolEvent,
	schoolsCollection,
	WRITE_PAGE_SIZE,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Database } from "../core/database"
import type { Transaction } from "../core/transaction"
import { type NotificationContent, notifyUsersOnce } from "../notifications/notifyUsers"
import { listFamilyRecipients } from "../school/recipients"
import { buildNotificationContent } from "./eventNotifications"

/** Stores a job. Pass it to `runNotificationJob` after the commit. */
export function enqueueNotificationJob(
	transaction: Transaction,
	kind: EventNotificationJob["kind"],
	eventId: string,
): EventNotificationJob {
	const job = { id: randomUUID(), eventId, kind, createdAt: transaction.now.toISOString() }
	transaction.set(eventNotificationJobsCollection, job)
	return job
}

async function notifyEnrolledAdults(
	database: Database,
	event: SchoolEvent,
	content: NotificationContent,
	jobId: string,
): Promise<void> {
	for await (const adults of database.listPages(queryEnrolledAdults(event.schoolId))) {
		const adultIds = adults.map(({ id }) => id)
		await database.runTransaction((transaction) => notifyUsersOnce(transaction, adultIds, content, jobId))
	}
}

async function notifyRegistrants(
	database: Database,
	event: SchoolEvent,
	content: NotificationContent,
	jobId: string,
): Promise<void> {
	const query = { ...queryEventRegistrations(event.schoolId, event.id), limit: WRITE_PAGE_SIZE }
	for await (const registrations of database.listPages(query)) {
		await database.runTransaction(async (transaction) => {
			const families = await listFamilyRecipients(transaction, registrations)
			await Promise.all(
				families.flatMap(({ adultIds, childIds }) => [
					notifyUsersOnce(transaction, adultIds, { ...content, childId: childIds[0] }, jobId),
					notifyUsersOnce(transaction, childIds, content, jobId),
				]),
			)
		})
	}
}

/** Safe to run more than once, and concurrently. For a cancelled or ended event, it sends only the cancellation. */
export async function runNotificationJob(
	{ clock, database }: ServerContext,
	{ id, eventId, kind }: EventNotificationJob,
): Promise<void> {
	const event = await database.find(eventsCollection, eventId)
	if (event && (kind === "eventCancelled" || !isSlotClosed(event, clock.getNow()))) {
		const { timeZone } = await database.get(schoolsCollection, event.schoolId)
		const content = buildNotificationContent(kind, event, timeZone)
		if (kind === "eventCreated") await notifyEnrolledAdults(database, event, content, id)
		else await notifyRegistrants(database, event, content, id)
	}
	await database.runTransaction((transaction) => transaction.delete(eventNotificationJobsCollection, id))
}

export function retryEventNotifications(context: ServerContext): Promise<void> {
	return context.database.processEach(queryEventNotificationJobs(), (job) => runNotificationJob(context, job))
}
