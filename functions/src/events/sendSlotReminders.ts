import {
	isSlotClosed,
	type Query,
	queryClassesToRemind,
	queryEventsToRemind,
	type TimeSlot,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Database } from "../core/database"
import type { Transaction } from "../core/transaction"
import { notifyGrade, notifyRegistrants } from "./eventNotifications"

function sendDueReminders<Slot extends TimeSlot>(
	database: Database,
	query: Query<Slot>,
	sendReminder: (transaction: Transaction, slot: Slot) => Promise<void>,
): Promise<void> {
	return database.processEach(query, ({ id, remindAt }) =>
		database.runTransaction(async (transaction) => {
			const slot = await transaction.get(query.collection, id)
			// Another run or an edit changed it after the query.
			if (slot.remindAt !== remindAt) return
			transaction.set(query.collection, { ...slot, remindAt: null })
			if (!isSlotClosed(slot, transaction.now)) await sendReminder(transaction, slot)
		}),
	)
}

export async function sendSlotReminders({ database, clock }: ServerContext): Promise<void> {
	const now = clock.getNow().toISOString()
	await sendDueReminders(database, queryClassesToRemind(now), (transaction, virtualClass) =>
		notifyGrade(transaction, "virtualClassReminder", virtualClass),
	)
	await sendDueReminders(database, queryEventsToRemind(now), (transaction, event) =>
		notifyRegistrants(transaction, "eventReminder", event),
	)
}
