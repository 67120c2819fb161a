import { type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { type AttemptCounter, attemptCountersCollection } from "./attemptCounter"
import { type LoginCode, loginCodesCollection } from "./loginCode"
import { type MemberRemoval, memberRemovalsCollection } from "./memberRemoval"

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
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryExpiredAttemptCounters(now: string): Query<AttemptCounter> {
	return {
		collection: attemptCountersCollection,
		where: [["expiresAt", "<=", now]],
		orderBy: [["expiresAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryMemberRemovals(): Query<MemberRemoval> {
	return { collection: memberRemovalsCollection, where: [], limit: WRITE_PAGE_SIZE }
}
