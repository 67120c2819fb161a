import { LIST_PAGE_SIZE, type Query } from "../common/collections"
import { type Gift, giftsCollection, type GiftStatus, MAX_OPEN_GIFTS } from "./gift"
import { type Goal, goalsCollection, MAX_OPEN_GOALS } from "./goal"
import { type StarTransaction, starTransactionsCollection } from "./starLedger"

const OPEN_GIFT_STATUSES: GiftStatus[] = ["available", "reserved", "requested"]

export function queryFamilyOpenGifts(familyId: string): Query<Gift> {
	return {
		collection: giftsCollection,
		where: [
			["familyId", "==", familyId],
			["status", "in", OPEN_GIFT_STATUSES],
		],
		limit: MAX_OPEN_GIFTS,
	}
}

/** A null `childId` selects the shared gifts that no child holds. */
export function queryOpenGifts(familyId: string, childId: string | null): Query<Gift> {
	return {
		collection: giftsCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
			["status", "in", OPEN_GIFT_STATUSES],
		],
		// Undoing a task's approval reopens its gift, even when the family is at MAX_OPEN_GIFTS.
		limit: 2 * MAX_OPEN_GIFTS,
	}
}

export function queryGrantedGifts(familyId: string, childId: string): Query<Gift> {
	return {
		collection: giftsCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
			["status", "==", "granted"],
		],
		orderBy: [["grantedAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryOpenGoals(familyId: string, childId: string): Query<Goal> {
	return {
		collection: goalsCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
			["status", "in", ["active", "awaiting"]],
		],
		orderBy: [["targetStars", "asc"]],
		limit: MAX_OPEN_GOALS,
	}
}

export function queryCompletedGoals(familyId: string, childId: string): Query<Goal> {
	return {
		collection: goalsCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
			["status", "==", "completed"],
		],
		orderBy: [["reachedAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryStarTransactions(familyId: string, childId: string): Query<StarTransaction> {
	return {
		collection: starTransactionsCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
		],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}
