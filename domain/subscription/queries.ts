import { type Filter, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { MAX_CHILDREN_PER_FAMILY } from "../family/child"
import { type StarTransaction, starTransactionsCollection } from "../rewards/starLedger"
import { type Task, tasksCollection } from "../tasks/task"
import { type WalletTransaction, walletTransactionsCollection } from "../wallet/ledger"
import { type Allowance, allowancesCollection } from "./allowance"
import { type Subscription, subscriptionsCollection } from "./subscription"

export function queryFamilyAllowances(familyId: string): Query<Allowance> {
	return {
		collection: allowancesCollection,
		where: [["familyId", "==", familyId]],
		limit: MAX_CHILDREN_PER_FAMILY,
	}
}

/** Newest first: unfunded allowances stay due, and must not use up the job's time before newly due ones are paid. */
export function queryDueAllowances(now: string): Query<Allowance> {
	return {
		collection: allowancesCollection,
		where: [["nextPaymentAt", "<=", now]],
		orderBy: [["nextPaymentAt", "desc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function querySubscriptionsToVerify(now: string): Query<Subscription> {
	return {
		collection: subscriptionsCollection,
		where: [["nextCheckAt", "<=", now]],
		orderBy: [["nextCheckAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function querySubscriptionsWithDueReports(lastEndedMonth: string): Query<Subscription> {
	return {
		collection: subscriptionsCollection,
		where: [
			["status", "==", "active"],
			["nextReportMonth", "<=", lastEndedMonth],
		],
		orderBy: [["nextReportMonth", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryChildTasksDueBetween(childId: string, firstDate: string, lastDate: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [
			["childId", "==", childId],
			["dueDate", ">=", firstDate],
			["dueDate", "<=", lastDate],
		],
		orderBy: [["dueDate", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

function getPeriodFilters(
	childId: string,
	startAt: string,
	endAt: string,
): Filter<{ childId: string; createdAt: string }>[] {
	return [
		["childId", "==", childId],
		["createdAt", ">=", startAt],
		["createdAt", "<", endAt],
	]
}

export function queryChildStarEntriesBetween(
	childId: string,
	startAt: string,
	endAt: string,
): Query<StarTransaction> {
	return {
		collection: starTransactionsCollection,
		where: getPeriodFilters(childId, startAt, endAt),
		orderBy: [["createdAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryChildMoneyEntriesBetween(
	childId: string,
	startAt: string,
	endAt: string,
): Query<WalletTransaction> {
	return {
		collection: walletTransactionsCollection,
		where: getPeriodFilters(childId, startAt, endAt),
		orderBy: [["createdAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}
