import {
	AppError,
	countFreeSeats,
	eventRegistrationsCollection,
	eventsCollection,
	familiesCollection,
	getChildScope,
	getEventRegistrationId,
	type HandlerInput,
	type SchoolEvent,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, requireConfirmedEnrollment } from "../core/guards"
import { buildNotificationContent, notifyFamilies } from "./eventNotifications"
import { requireOpenRegistration } from "./registrations"

function requireFreeSeats(event: SchoolEvent, requestedSeatCount: number): void {
	const freeSeatCount = countFreeSeats(event)
	if (requestedSeatCount > freeSeatCount) {
		throw new AppError(
			freeSeatCount === 0 ? "event-full" : "insufficient-seats",
			`eventId=${event.id}: requestedSeatCount=${requestedSeatCount} exceeds freeSeatCount=${freeSeatCount}`,
			{ freeSeatCount },
		)
	}
}

/** Registers all of the children or none. A registration is keyed by event and child, so a retry takes no seat. */
export async function registerForEvent(
	{ eventId, childIds }: HandlerInput<"registerForEvent">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const [event, children, registrations] = await Promise.all([
			transaction.get(eventsCollection, eventId),
			Promise.all(childIds.map((childId) => getFamilyChild(transaction, caller, childId))),
			Promise.all(
				childIds.map((childId) =>
					transaction.find(eventRegistrationsCollection, getEventRegistrationId(eventId, childId)),
				),
			),
			// Loaded in this round trip for `notifyFamilies`.
			transaction.get(familiesCollection, caller.familyId),
		])
		for (const child of children) {
			if (child.schoolId !== event.schoolId) {
				throw new AppError("not-found", `eventId=${eventId} is not at the school of childId=${child.id}`)
			}
			requireConfirmedEnrollment(child)
		}
		const newChildren = children.filter((_, index) => registrations[index] === null)
		const [firstChild] = newChildren
		if (!firstChild) return
		requireOpenRegistration(event, transaction.now)
		requireFreeSeats(event, newChildren.length)

		transaction.update(eventsCollection, eventId, {
			registeredCount: event.registeredCount + newChildren.length,
		})
		for (const child of newChildren) {
			transaction.set(eventRegistrationsCollection, {
				...getChildScope(child),
				id: getEventRegistrationId(eventId, child.id),
				eventId,
				name: child.name,
				photoUrl: child.photoUrl,
				createdAt: transaction.now.toISOString(),
			})
		}
		const content = buildNotificationContent("eventRegistered", event, firstChild.timeZone)
		await notifyFamilies(transaction, newChildren.map(getChildScope), content, caller.id)
	})
}
