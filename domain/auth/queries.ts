import type { Query } from "../common/collections"
import { type AttemptCounter, attemptCountersCollection } from "./attemptCounter"
import { type LoginCode, loginCodesCollection } from "./loginCode"
import { type MemberRemoval, memberRemovalsCollection } from "./memberRemoval"

const CLEANUP_PAGE_SIZE = 200

export function queryChildLoginCode(familyId: string, childId: string): Query<LoginCode> {
	return {
		collection: loginCodesCollection,
		where: [
			["familyId", "==", familyId],
			["id", "==", childId],
		],
		limit: 1,
	}
}

export function queryLoginCodeByValue(loginCode: string): Query<LoginCode> {
	return { collection: loginCodesCollection, where: [["loginCode", "==", loginCode]], limit: 1 }
}

export function queryExpiredLoginCodes(now: string): Query<LoginCode> {
	return {
		collection: loginCodesCollection,
		where: [["expiresAt", "<=", now]],
		orderBy: [["expiresAt", "asc"]],
		limit: CLEANUP_PAGE_SIZE,
	}
}

export function queryExpiredAttemptCounters(now: string): Query<AttemptCounter> {
	return {
		collection: attemptCountersCollection,
		where: [["expiresAt", "<=", now]],
		orderBy: [["expiresAt", "asc"]],
		limit: CLEANUP_PAGE_SIZE,
	}
}

export function queryMemberRemovals(): Query<MemberRemoval> {
	return { collection: memberRemovalsCollection, where: [], limit: CLEANUP_PAGE_SIZE }
}
