import { LIST_PAGE_SIZE, MAX_QUERY_LIMIT, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { type MealOrder, mealOrdersCollection } from "./mealOrder"
import { MAX_AWAITING_PURCHASES, type Purchase, purchasesCollection } from "./purchase"
import { type StoreAccount, storeAccountsCollection } from "./storeAccount"

const DAY_ORDER_PAGE_SIZE = 500

export function queryChildPurchases(familyId: string, childId: string): Query<Purchase> {
	return {
		collection: purchasesCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
		],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryAwaitingPurchases(familyId: string, childId: string): Query<Purchase> {
	const query = queryChildPurchases(familyId, childId)
	return { ...query, where: [...query.where, ["status", "==", "awaiting"]], limit: MAX_AWAITING_PURCHASES }
}

/** A child's awaiting and uncollected purchases. */
export function queryOpenPurchases(schoolId: string, childId: string): Query<Purchase> {
	return {
		collection: purchasesCollection,
		where: [
			["schoolId", "==", schoolId],
			["childId", "==", childId],
			["status", "in", ["awaiting", "approved"]],
		],
		limit: MAX_QUERY_LIMIT,
	}
}

export function queryUncollectedPurchases(schoolId: string): Query<Purchase> {
	return {
		collection: purchasesCollection,
		where: [
			["schoolId", "==", schoolId],
			["status", "==", "approved"],
		],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryDaySales(schoolId: string, localDate: string): Query<Purchase> {
	return {
		collection: purchasesCollection,
		where: [
			["schoolId", "==", schoolId],
			["paidDate", "==", localDate],
		],
		orderBy: [["createdAt", "desc"]],
		limit: DAY_ORDER_PAGE_SIZE,
	}
}

export function queryExpiredPurchases(instant: string): Query<Purchase> {
	return {
		collection: purchasesCollection,
		where: [
			["status", "==", "awaiting"],
			["expiresAt", "<=", instant],
		],
		orderBy: [["expiresAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryChildMealOrders(familyId: string, childId: string): Query<MealOrder> {
	return {
		collection: mealOrdersCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
		],
		orderBy: [["date", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

/** A child's placed meals from `localDate` on. */
export function queryUpcomingMealOrders(
	familyId: string,
	childId: string,
	localDate: string,
): Query<MealOrder> {
	const query = queryChildMealOrders(familyId, childId)
	return {
		...query,
		where: [...query.where, ["status", "==", "placed"], ["date", ">=", localDate]],
		limit: MAX_QUERY_LIMIT,
	}
}

export function queryDayMealOrders(schoolId: string, localDate: string): Query<MealOrder> {
	return {
		collection: mealOrdersCollection,
		where: [
			["schoolId", "==", schoolId],
			["date", "==", localDate],
			["status", "in", ["placed", "served"]],
		],
		orderBy: [["grade", "asc"]],
		limit: DAY_ORDER_PAGE_SIZE,
	}
}

export function queryUnservedMealOrders(
	schoolId: string,
	localDate: string,
	childId: string | null,
): Query<MealOrder> {
	return {
		collection: mealOrdersCollection,
		where: [
			["schoolId", "==", schoolId],
			["date", "==", localDate],
			["status", "==", "placed"],
		],
		optionalWhere: [["childId", "==", childId]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryStoreAccountByCard(schoolId: string, cardNumber: string): Query<StoreAccount> {
	return {
		collection: storeAccountsCollection,
		where: [
			["schoolId", "==", schoolId],
			["cardNumber", "==", cardNumber],
		],
		limit: 1,
	}
}

// Clients read an account by query, because its rule cannot allow a get of a missing document.
export function queryChildStoreAccount(familyId: string, childId: string): Query<StoreAccount> {
	return {
		collection: storeAccountsCollection,
		where: [
			["familyId", "==", familyId],
			["id", "==", childId],
		],
		limit: 1,
	}
}

export function queryStudentStoreAccount(schoolId: string, childId: string): Query<StoreAccount> {
	return {
		collection: storeAccountsCollection,
		where: [
			["schoolId", "==", schoolId],
			["id", "==", childId],
		],
		limit: 1,
	}
}
