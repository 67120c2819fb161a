import { type HandlerInput, isPickupStatusAfter, pickupGroupsCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getOwnOpenGroup } from "./pickupGuards"

/** Moves the status forward. A late or repeated call changes nothing. */
export async function advancePickup(
	{ groupId, status }: HandlerInput<"advancePickup">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const group = await getOwnOpenGroup(transaction, caller, groupId)
		if (!isPickupStatusAfter(status, group.status)) return
		transaction.update(pickupGroupsCollection, groupId, { status, updatedAt: transaction.now.toISOString() })
	})
}
