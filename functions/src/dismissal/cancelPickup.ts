import { type HandlerInput, pickupGroupsCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { requireOpenPickup, requirePickerOrOwner } from "./pickupGuards"
import { cancelGroup } from "./pickupRecords"

export async function cancelPickup(
	{ groupId }: HandlerInput<"cancelPickup">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const group = await getFamilyDocument(transaction, caller, pickupGroupsCollection, groupId)
		requirePickerOrOwner(caller, group)
		if (group.status === "cancelled") return
		requireOpenPickup(group, transaction.now)
		await cancelGroup(transaction, group, "family", caller.id)
	})
}
