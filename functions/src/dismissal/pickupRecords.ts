import {
	familiesCollection,
	HANDOVER_CODE_LENGTH,
	handoverCodesCollection,
	isPickupOpen,
	type PickupCancelReason,
	type PickupGroup,
	pickupGroupsCollection,
	pickupPositionsCollection,
	queryActivePickups,
} from "@najma/domain"
import { createRandomCode } from "../auth/randomCode"
import type { Transaction } from "../core/transaction"
import { notifyPickupAdults } from "./pickupNotifications"

type Outcome =
	| { status: "handed_over"; officerId: string; officerName: string }
	| { status: "cancelled"; cancelReason: PickupCancelReason }

export function issueHandoverCode(transaction: Transaction, { id, familyId, pickerId }: PickupGroup): void {
	const handoverCode = createRandomCode(HANDOVER_CODE_LENGTH, "numeric")
	transaction.set(handoverCodesCollection, { id, familyId, pickerId, handoverCode, failedAttemptCount: 0 })
}

/** Ends a group and deletes its code and position. */
export function closeGroup(transaction: Transaction, groupId: string, outcome: Outcome): void {
	transaction.update(pickupGroupsCollection, groupId, {
		...outcome,
		isActive: false,
		updatedAt: transaction.now.toISOString(),
	})
	transaction.delete(handoverCodesCollection, groupId)
	transaction.delete(pickupPositionsCollection, groupId)
}

/** Closes a group with no handover, and notifies every adult but `actorId`. */
export async function cancelGroup(
	transaction: Transaction,
	group: PickupGroup,
	cancelReason: PickupCancelReason,
	actorId?: string,
): Promise<void> {
	closeGroup(transaction, group.id, { status: "cancelled", cancelReason })
	const family = await transaction.find(familiesCollection, group.familyId)
	if (family)
		notifyPickupAdults(transaction, family, {
			kind: "pickupCancelled",
			group: { ...group, cancelReason },
			actorId,
		})
}

/** Cancels the family's expired groups, which the scheduled job may not have reached, and returns the others. */
export async function pruneExpiredGroups(transaction: Transaction, familyId: string): Promise<PickupGroup[]> {
	const openGroups: PickupGroup[] = []
	for (const group of await transaction.list(queryActivePickups(familyId))) {
		if (isPickupOpen(group, transaction.now)) openGroups.push(group)
		else closeGroup(transaction, group.id, { status: "cancelled", cancelReason: "expired" })
	}
	return openGroups
}
