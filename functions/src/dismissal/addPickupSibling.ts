import {
	buildPickupMembers,
	familiesCollection,
	type HandlerInput,
	pickupGroupsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, getFamilyDocument } from "../core/guards"
import { requireCollectableChild, requireOpenPickup, requirePickerOrOwner } from "./pickupGuards"
import { notifyPickupAdults } from "./pickupNotifications"
import { pruneExpiredGroups } from "./pickupRecords"

export async function addPickupSibling(
	{ groupId, childId }: HandlerInput<"addPickupSibling">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const [group, child, family, openGroups] = await Promise.all([
			getFamilyDocument(transaction, caller, pickupGroupsCollection, groupId),
			getFamilyChild(transaction, caller, childId),
			transaction.get(familiesCollection, caller.familyId),
			pruneExpiredGroups(transaction, caller.familyId),
		])
		requirePickerOrOwner(caller, group)
		requireOpenPickup(group, transaction.now)
		if (group.childIds.includes(childId)) return
		requireCollectableChild(child, group.schoolId, openGroups)

		const members = buildPickupMembers([...group.children, child])
		transaction.update(pickupGroupsCollection, groupId, members)
		notifyPickupAdults(transaction, family, {
			kind: "pickupSiblingAdded",
			group: { ...group, ...members },
			actorId: caller.id,
		})
	})
}
