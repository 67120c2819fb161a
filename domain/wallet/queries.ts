import { LIST_PAGE_SIZE, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { type CashTransaction, cashTransactionsCollection } from "./cashTransaction"
import {
	type ParentWallet,
	parentWalletsCollection,
	type WalletTransaction,
	walletTransactionsCollection,
} from "./ledger"
import { type SavingsGoal, savingsGoalsCollection } from "./savingsGoal"
import { type TopUp, topUpsCollection } from "./topUp"

/** A family has one wallet for each school that it has ever paid into. */
export function queryParentWallets(familyId: string): Query<ParentWallet> {
	return { collection: parentWalletsCollection, where: [["familyId", "==", familyId]], limit: 100 }
}

export function queryWalletHistory(
	familyId: string,
	account: WalletTransaction["account"],
	ownerId: string,
): Query<WalletTransaction> {
	return {
		collection: walletTransactionsCollection,
		where: [
			["familyId", "==", familyId],
			["account", "==", account],
			["ownerId", "==", ownerId],
		],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function querySavingsGoal(familyId: string, childId: string): Query<SavingsGoal> {
	return {
		collection: savingsGoalsCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
		],
		limit: 1,
	}
}

export function queryPendingTopUps(familyId: string, schoolId: string): Query<TopUp> {
	return {
		collection: topUpsCollection,
		where: [
			["familyId", "==", familyId],
			["schoolId", "==", schoolId],
			["status", "==", "pending"],
		],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryAnyFamilyPendingTopUp(familyId: string): Query<TopUp> {
	return {
		collection: topUpsCollection,
		where: [
			["familyId", "==", familyId],
			["status", "==", "pending"],
		],
		limit: 1,
	}
}

export function queryUnsettledTopUps(): Query<TopUp> {
	return {
		collection: topUpsCollection,
		where: [["status", "in", ["created", "pending"]]],
		limit: WRITE_PAGE_SIZE,
	}
}

/** A wallet has at most one open payout request. */
export function queryWalletPayoutRequest(familyId: string, schoolId: string): Query<CashTransaction> {
	return {
		collection: cashTransactionsCollection,
		where: [
			["familyId", "==", familyId],
			["schoolId", "==", schoolId],
			["status", "==", "requested"],
		],
		limit: 1,
	}
}

export function queryAnyFamilyPayoutRequest(familyId: string): Query<CashTransaction> {
	return {
		collection: cashTransactionsCollection,
		where: [
			["familyId", "==", familyId],
			["status", "==", "requested"],
		],
		limit: 1,
	}
}

export function querySchoolPayoutRequests(schoolId: string): Query<CashTransaction> {
	return {
		collection: cashTransactionsCollection,
		where: [
			["schoolId", "==", schoolId],
			["status", "==", "requested"],
		],
		orderBy: [["updatedAt", "asc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function querySchoolCashHistory(schoolId: string): Query<CashTransaction> {
	return {
		collection: cashTransactionsCollection,
		where: [
			["schoolId", "==", schoolId],
			["status", "in", ["completed", "cancelled", "declined"]],
		],
		orderBy: [["updatedAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}
