import {
	buildPicker,
	buildPickupMembers,
	familiesCollection,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
	PICKUP_TTL_MS,
	type PickupGroup,
	pickupGroupsCollection,
	pickupPositionsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { requireCollectableChild } from "./pickupGuards"
import { notifyPickupAdults } from "./pickupNotifications"
import { issueHandoverCode, pruneExpiredGroups } from "./pickupRecords"

export async function startPickup(
	{ requestId, schoolId, childIds }: HandlerInput<"startPickup">,
	{ caller, database }: FamilyContext,
): Promise<OperationOutput<"startPickup">> {
	const groupId = getRequestDocumentId(caller.id, requestId)
	const scope = { id: groupId, familyId: caller.familyId, pickerId: caller.id }

	await database.runTransaction(async (transaction) => {
		const [existingGroup, family, children, openGroups] = await Promise.all([
			transaction.find(pickupGroupsCollection, groupId),
			transaction.get(familiesCollection, caller.familyId),
			Promise.all(childIds.map((childId) => getFamilyChild(transaction, caller, childId))),
			pruneExpiredGroups(transaction, caller.familyId),
		])
		if (existingGroup)
			return requireSameRequest(
				{ childIds: new Set(existingGroup.childIds) },
				{ childIds: new Set(childIds) },
			)
		for (const child of children) requireCollectableChild(child, schoolId, openGroups)

		const startedAt = transaction.now.toISOString()
		const group: PickupGroup = {
			...scope,
			...buildPickupMembers(children),
			schoolId,
			picker: buildPicker(caller),
			isPickerOwner: caller.role === "parent",
			status: "started",
			isActive: true,
			isCodeLocked: false,
			cancelReason: null,
			officerId: null,
			officerName: null,
			startedAt,
			expiresAt: new Date(transaction.now.getTime() + PICKUP_TTL_MS).toISOString(),
			updatedAt: startedAt,
		}
		transaction.set(pickupGroupsCollection, group)
		transaction.set(pickupPositionsCollection, { ...scope, lastLat: null, lastLng: null, updatedAt: null })
		issueHandoverCode(transaction, group)
		notifyPickupAdults(transaction, family, { kind: "pickupStarted", group, actorId: caller.id })
	})
	return { groupId }
}
