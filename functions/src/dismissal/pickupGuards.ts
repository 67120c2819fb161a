import {
	AppError,
	canManagePickup,
	type Child,
	type FamilyUser,
	getFirstName,
	isPickupOpen,
	type PickupGroup,
	pickupGroupsCollection,
} from "@najma/domain"
import { getFamilyDocument, requireConfirmedEnrollment } from "../core/guards"
import type { Transaction } from "../core/transaction"

export function requireOpenPickup(group: PickupGroup, now: Date): void {
	if (group.status === "handed_over") {
		throw new AppError("pickup-handed-over", `groupId=${group.id} is already handed over`)
	}
	if (!isPickupOpen(group, now)) {
		throw new AppError(
			"pickup-closed",
			`groupId=${group.id} is closed: status="${group.status}", expiresAt=${group.expiresAt}`,
		)
	}
}

/** Returns an open group whose picker is the caller. */
export async function getOwnOpenGroup(
	transaction: Transaction,
	caller: FamilyUser,
	groupId: string,
): Promise<PickupGroup> {
	const group = await getFamilyDocument(transaction, caller, pickupGroupsCollection, groupId)
	if (caller.id !== group.pickerId) {
		throw new AppError("permission-denied", `userId=${caller.id} is not the picker of groupId=${groupId}`)
	}
	requireOpenPickup(group, transaction.now)
	return group
}

export function requirePickerOrOwner(caller: FamilyUser, group: PickupGroup): void {
	if (!canManagePickup(caller, group)) {
		throw new AppError("permission-denied", `userId=${caller.id} cannot manage groupId=${group.id}`)
	}
}

/** Throws unless `child` can join a group at `schoolId`, given the family's `openGroups`. */
export function requireCollectableChild(child: Child, schoolId: string, openGroups: PickupGroup[]): void {
	const details = { name: getFirstName(child.name) }
	requireConfirmedEnrollment(child)
	if (child.schoolId !== schoolId) {
		throw new AppError(
			"pickup-other-school",
			`childId=${child.id}: expected schoolId=${schoolId}, got ${child.schoolId}`,
			details,
		)
	}
	if (openGroups.some(({ childIds }) => childIds.includes(child.id))) {
		throw new AppError("pickup-already-started", `childId=${child.id} is in an active group`, details)
	}
}
