import {
	queryAwaitingPurchases,
	queryChildMealOrders,
	queryChildPurchases,
	queryChildStoreAccount,
	queryDayMealOrders,
	queryDaySales,
	queryOpenPurchases,
	queryStudentStoreAccount,
	queryUncollectedPurchases,
	queryUnservedMealOrders,
	queryUpcomingMealOrders,
} from "@najma/domain"
import { CHILD_SCOPE, createRulesFixture, SCHOOL_MEMBERS } from "../support/rules"

const DATE = "2027-03-09"
const FAMILY = ["parent", "guardian", "child"]

const rules = createRulesFixture()

describe("store collections", () => {
	it.each(["purchases/order", "mealOrders/order", "storeAccounts/child", "catalogues/school"])(
		"lets nobody write %s",
		async (path) => {
			expect(await rules.listWriters(path, CHILD_SCOPE)).toEqual([])
		},
	)

	it.each(["purchases/order", "mealOrders/order"])(
		"shows %s only to the child, their adults and the clerk",
		async (path) => {
			expect(await rules.listReaders(path, CHILD_SCOPE)).toEqual([...FAMILY, "clerk"])
		},
	)

	it("shows a card only to the family's adults and the clerk", async () => {
		expect(await rules.listReaders("storeAccounts/child", CHILD_SCOPE)).toEqual([
			"parent",
			"guardian",
			"clerk",
		])
	})

	it("shows the catalogue only to the school's members", async () => {
		expect(await rules.listReaders("catalogues/school", { items: [] })).toEqual(SCHOOL_MEMBERS)
	})
})

describe("purchase queries", () => {
	it.each([queryChildPurchases, queryAwaitingPurchases])(
		"allows %p only to the family",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("family", "child"))).toEqual(FAMILY)
		},
	)

	it("allows one student's open purchases only to that child and the clerk", async () => {
		expect(await rules.listQueryReaders(queryOpenPurchases("school", "child"))).toEqual(["child", "clerk"])
	})

	it.each([queryUncollectedPurchases("school"), queryDaySales("school", DATE)])(
		"allows school query %# only to the clerk",
		async (query) => {
			expect(await rules.listQueryReaders(query)).toEqual(["clerk"])
		},
	)
})

describe("meal order queries", () => {
	it.each([queryChildMealOrders, queryUpcomingMealOrders])(
		"allows %p only to the family",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("family", "child", DATE))).toEqual(FAMILY)
		},
	)

	it.each([queryDayMealOrders, queryUnservedMealOrders])(
		"allows %p only to the clerk",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("school", DATE, null))).toEqual(["clerk"])
		},
	)
})

describe("store account queries", () => {
	it("allows the family's query only to its adults", async () => {
		expect(await rules.listQueryReaders(queryChildStoreAccount("family", "child"))).toEqual([
			"parent",
			"guardian",
		])
	})

	it("allows the school's query only to the clerk", async () => {
		expect(await rules.listQueryReaders(queryStudentStoreAccount("school", "child"))).toEqual(["clerk"])
	})
})
