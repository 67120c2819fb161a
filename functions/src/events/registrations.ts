import {
	AppError,
	type EventRegistration,
	eventRegistrationsCollection,
	eventsCollection,
	getSlotPhase,
	type SchoolEvent,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"

/** Registering and cancelling a registration both close when the event starts. */
export function requireOpenRegistration(event: SchoolEvent, now: Date): void {
	const phase = getSlotPhase(event, now)
	if (phase !== "upcoming") {
		throw new AppError(
			"registration-closed",
			`eventId=${event.id}: expected phase "upcoming", got "${phase}"`,
		)
	}
}

export async function deleteRegistration(
	transaction: Transaction,
	{ id, eventId }: EventRegistration,
): Promise<void> {
	const { registeredCount } = await transaction.get(eventsCollection, eventId)
	transaction.update(eventsCollection, eventId, { registeredCount: registeredCount - 1 })
	transaction.delete(eventRegistrationsCollection, id)
}
