import {
	AppError,
	familiesCollection,
	type Family,
	getAdultIds,
	type HandlerInput,
	handoverCodesCollection,
	MAX_HANDOVER_ATTEMPTS,
	type PickupGroup,
	pickupGroupsCollection,
	type StaffUser,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { requireOpenPickup } from "./pickupGuards"
import { notifyPickupAdults } from "./pickupNotifications"
import { cancelGroup, closeGroup } from "./pickupRecords"

function createLockedError({ id }: PickupGroup): AppError {
	return new AppError("handover-code-locked", `groupId=${id} has ${MAX_HANDOVER_ATTEMPTS} failed attempts`)
}

function requireSameChildren(group: PickupGroup, expectedChildIds: string[]): void {
	const isSame =
		expectedChildIds.length === group.childIds.length &&
		expectedChildIds.every((childId) => group.childIds.includes(childId))
	if (!isSame) {
		throw new AppError(
			"pickup-changed",
			`groupId=${group.id}: expected childIds [${expectedChildIds}], got [${group.childIds}]`,
		)
	}
}

function recordFailedAttempt(
	transaction: Transaction,
	family: Family,
	group: PickupGroup,
	failedAttemptCount: number,
): AppError {
	transaction.update(handoverCodesCollection, group.id, { failedAttemptCount })
	const remainingAttemptCount = MAX_HANDOVER_ATTEMPTS - failedAttemptCount
	if (remainingAttemptCount > 0) {
		return new AppError("handover-code-wrong", `groupId=${group.id}: handoverCode does not match`, {
			remainingAttemptCount,
		})
	}
	transaction.update(pickupGroupsCollection, group.id, { isCodeLocked: true })
	notifyPickupAdults(transaction, family, { kind: "pickupCodeLocked", group })
	return createLockedError(group)
}

/** Returns, rather than throws, an error whose writes must commit. */
async function attemptHandover(
	transaction: Transaction,
	officer: StaffUser,
	{ groupId, familyId, childIds, handoverCode }: HandlerInput<"confirmHandover">,
): Promise<AppError | null> {
	const [group, storedCode, family] = await Promise.all([
		getSchoolDocument(transaction, officer, pickupGroupsCollection, groupId),
		transaction.find(handoverCodesCollection, groupId),
		transaction.find(familiesCollection, familyId),
	])
	const isRetry = group.officerId === officer.id
	if (isRetry) return null
	requireOpenPickup(group, transaction.now)
	if (!storedCode || family?.id !== group.familyId) {
		throw new AppError("not-found", `groupId=${groupId} has no handover code for familyId=${familyId}`)
	}
	if (!getAdultIds(family).includes(group.pickerId)) {
		await cancelGroup(transaction, group, "pickerRemoved")
		return new AppError("pickup-closed", `pickerId=${group.pickerId} is not in familyId=${familyId}`)
	}
	if (group.isCodeLocked) throw createLockedError(group)
	requireSameChildren(group, childIds)
	if (handoverCode !== storedCode.handoverCode) {
		return recordFailedAttempt(transaction, family, group, storedCode.failedAttemptCount + 1)
	}

	closeGroup(transaction, groupId, {
		status: "handed_over",
		officerId: officer.id,
		officerName: officer.name,
	})
	notifyPickupAdults(transaction, family, { kind: "pickupHandedOver", group })
	return null
}

export async function confirmHandover(
	input: HandlerInput<"confirmHandover">,
	{ caller, database }: StaffContext,
): Promise<void> {
	const error = await database.runTransaction((transaction) => attemptHandover(transaction, caller, input))
	if (error) throw error
}
