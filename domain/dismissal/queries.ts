import { LIST_PAGE_SIZE, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { MAX_CHILDREN_PER_FAMILY } from "../family/child"
import { type PickupGroup, pickupGroupsCollection } from "./pickupGroup"

/** A child is in at most one active group, so the limit hides none. */
export function queryActivePickups(familyId: string): Query<PickupGroup> {
	return {
		collection: pickupGroupsCollection,
		where: [
			["familyId", "==", familyId],
			["isActive", "==", true],
		],
		limit: MAX_CHILDREN_PER_FAMILY,
	}
}

export function queryPickupHistory(familyId: string): Query<PickupGroup> {
	return {
		collection: pickupGroupsCollection,
		where: [
			["familyId", "==", familyId],
			["isActive", "==", false],
		],
		orderBy: [["updatedAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

/** The statuses sort alphabetically as arrived, nearby, started, which is the order of service. */
export function queryDismissalQueue(schoolId: string): Query<PickupGroup> {
	return {
		collection: pickupGroupsCollection,
		where: [
			["schoolId", "==", schoolId],
			["isActive", "==", true],
		],
		orderBy: [
			["status", "asc"],
			["updatedAt", "asc"],
		],
		limit: 500,
	}
}

export function querySchoolHandovers(schoolId: string): Query<PickupGroup> {
	return {
		collection: pickupGroupsCollection,
		where: [
			["schoolId", "==", schoolId],
			["status", "==", "handed_over"],
		],
		orderBy: [["updatedAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryExpiredPickups(now: string): Query<PickupGroup> {
	return {
		collection: pickupGroupsCollection,
		where: [
			["isActive", "==", true],
			["expiresAt", "<=", now],
		],
		orderBy: [["expiresAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryChildPickups(childId: string): Query<PickupGroup> {
	return {
		collection: pickupGroupsCollection,
		where: [["childIds", "array-contains", childId]],
		limit: WRITE_PAGE_SIZE,
	}
}
