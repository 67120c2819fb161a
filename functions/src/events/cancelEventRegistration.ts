import {
	eventRegistrationsCollection,
	eventsCollection,
	getEventRegistrationId,
	type HandlerInput,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { deleteRegistration, requireOpenRegistration } from "./registrations"

export async function cancelEventRegistration(
	{ eventId, childId }: HandlerInput<"cancelEventRegistration">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const [event, registration] = await Promise.all([
			transaction.get(eventsCollection, eventId),
			transaction.find(eventRegistrationsCollection, getEventRegistrationId(eventId, childId)),
			// Another family's child gives the same error whether or not they registered.
			getFamilyChild(transaction, caller, childId),
		])
		if (!registration) return
		requireOpenRegistration(event, transaction.now)
		await deleteRegistration(transaction, registration)
	})
}
