import {
	type Collection,
	eventsCollection,
	isSlotClosed,
	queryClassesToRemind,
	queryEventsToRemind,
	type TimeSlot,
	virtualClassesCollection,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { notifyGrade } from "./eventNotifications"
import { enqueueNotificationJob, runNotificationJob } from "./notificationJobs"

/** Clears a slot's `remindAt`. Returns the current slot, or null when it needs no reminder. */
async function claimReminder<Slot extends TimeSlot>(
	transaction: Transaction,
	collection: Collection<Slot>,
	{ id, remindAt }: Slot,
): Promise<Slot | null> {
	const slot = await transaction.get(collection, id)
	// Another run or an edit changed it after the query.
	if (slot.remindAt !== remindAt) return null
	transaction.set(collection, { ...slot, remindAt: null })
	return isSlotClosed(slot, transaction.now) ? null : slot
}

export async function sendSlotReminders(context: ServerContext): Promise<void> {
	const { clock, database } = context
	const now = clock.getNow().toISOString()

	await database.processEach(queryClassesToRemind(now), (dueClass) =>
		database.runTransaction(async (transaction) => {
			const virtualClass = await claimReminder(transaction, virtualClassesCollection, dueClass)
			if (virtualClass) await notifyGrade(transaction, "virtualClassReminder", virtualClass)
		}),
	)
	await database.processEach(queryEventsToRemind(now), async (dueEvent) => {
		const job = await database.runTransaction(async (transaction) => {
			const event = await claimReminder(transaction, eventsCollection, dueEvent)
			return event && enqueueNotificationJob(transaction, "eventReminder", event.id)
		})
		if (job) await runNotificationJob(context, job)
	})
}
