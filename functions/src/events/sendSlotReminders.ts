import {
	isSlotClosed,
	type Query,
	queryClassesToRemind,
	queryEventsToRemind,
	type TimeSlot,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Database } from "../core/database"
import { notifyGrade, notifyRegistrants } from "./eventNotifications"

function sendDueReminders<Slot extends TimeSlot>(
	database: Database,
	query: Query<Slot>,
	sendReminder: (slot: Slot) => Promise<void>,
): Promise<void> {
	return database.processEach(query, async ({ id, remindAt }) => {
		const dueSlot = await database.runTransaction(async (transaction) => {
			const slot = await transaction.get(query.collection, id)
			// Another run or an edit changed it after the query.
			if (slot.remindAt !== remindAt) return null
			transaction.set(query.collection, { ...slot, remindAt: null })
			return isSlotClosed(slot, transaction.now) ? null : slot
		})
		if (dueSlot) await sendReminder(dueSlot)
	})
}

export async function sendSlotReminders({ database, clock }: ServerContext): Promise<void> {
	const now = clock.getNow().toISOString()
	await sendDueReminders(database, queryClassesToRemind(now), (virtualClass) =>
		database.runTransaction((transaction) => notifyGrade(transaction, "virtualClassReminder", virtualClass)),
	)
	await sendDueReminders(database, queryEventsToRemind(now), (event) =>
		notifyRegistrants(database, "eventReminder", event),
	)
}
