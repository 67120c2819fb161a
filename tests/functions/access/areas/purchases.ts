import { DAY_MS, type OperationInput } from "@najma/domain"
import { createTestServer, TEST_TODAY, type TestServer } from "../../../support/server"
import {
	type AccessRule,
	CHILD_RULE,
	defineAreaAccess,
	NO_FOREIGN_ID,
	OWNER_RULE,
	SCHOOL_RECORD,
	TOMORROW,
} from "../accessRow"
import type { Accounts } from "../accounts"

const CARD_NUMBER = "04A25B1C"
const JUICE: OperationInput<"saveCatalogueItem"> = {
	itemId: "juice",
	kind: "store",
	name: { en: "Juice", ar: "عصير" },
	illustration: "banana",
	allergens: ["milk"],
	weekdays: [0, 1, 2, 3, 4],
	isAvailable: true,
	priceMinor: 350,
}
const STORE_LINES = [{ itemId: "juice", qty: 1 }]
const OVER_LIMIT_LINES = [{ itemId: "juice", qty: 20 }]
const MEAL_LINES = [{ itemId: "lunch", qty: 1 }]

async function createRecords(
	server: TestServer,
	{ admin, clerk, parent, child, childId, schoolId }: Accounts,
) {
	const funds = { requestId: "store-funds", childId, amountMinor: 20_000 }
	await server.callFunction(admin, "recordCashDeposit", funds)
	await server.callFunction(parent, "transferToChild", { ...funds, schoolId, note: "" })
	await server.callFunction(clerk, "saveCatalogueItem", JUICE)
	await server.callFunction(clerk, "saveCatalogueItem", { ...JUICE, itemId: "lunch", kind: "meal" })
	await server.callFunction(clerk, "assignCard", { childId, cardNumber: CARD_NUMBER })

	const meal = { childId, items: MEAL_LINES }
	// Today's meal has to be ordered before today's cutoff.
	const yesterdayServer = createTestServer()
	yesterdayServer.clock.advanceTime(-DAY_MS)
	const todayMeal = await yesterdayServer.callFunction(parent, "placeMealOrder", {
		...meal,
		requestId: "today",
		date: TEST_TODAY,
	})
	const tomorrowMeal = await server.callFunction(parent, "placeMealOrder", {
		...meal,
		requestId: "tomorrow",
		date: TOMORROW,
	})

	const paidPurchase = await server.callFunction(child, "buyStoreItems", {
		requestId: "paid",
		items: STORE_LINES,
	})
	const awaitingPurchase = await server.callFunction(child, "buyStoreItems", {
		requestId: "awaiting",
		items: OVER_LIMIT_LINES,
	})
	return {
		todayMeal,
		tomorrowMeal,
		paidPurchaseId: paidPurchase.purchaseId,
		awaitingPurchaseId: awaitingPurchase.purchaseId,
	}
}

const CLERK_RULE: AccessRule = { roles: ["clerk"], outsiders: SCHOOL_RECORD }
/** An item's id is looked up in the caller's own catalogue. */
const CATALOGUE_RULE: AccessRule = { roles: ["clerk"], outsiders: NO_FOREIGN_ID }

export const purchasesAccess = defineAreaAccess("purchases", createRecords, {
	findCardHolder: {
		roles: ["clerk"],
		isReadOnly: true,
		outsiders: { otherSchool: "card-unknown" },
		buildInput: () => ({ cardNumber: CARD_NUMBER }),
	},
	recordNfcSale: {
		...CLERK_RULE,
		buildInput: ({ childId, familyId }) => ({
			requestId: "new",
			childId,
			familyId,
			cardNumber: CARD_NUMBER,
			items: STORE_LINES,
		}),
	},
	buyStoreItems: {
		roles: ["child"],
		outsiders: { otherSchool: "item-unavailable" },
		buildInput: () => ({ requestId: "new", items: STORE_LINES }),
	},
	cancelPurchaseRequest: {
		...CHILD_RULE,
		buildInput: ({ awaitingPurchaseId }) => ({ purchaseId: awaitingPurchaseId }),
	},
	decidePurchase: {
		...OWNER_RULE,
		buildInput: ({ awaitingPurchaseId }) => ({ purchaseId: awaitingPurchaseId, isApproved: true }),
	},
	handOverPurchase: { ...CLERK_RULE, buildInput: ({ paidPurchaseId }) => ({ purchaseId: paidPurchaseId }) },
	refundPurchase: { ...CLERK_RULE, buildInput: ({ paidPurchaseId }) => ({ purchaseId: paidPurchaseId }) },
	placeMealOrder: {
		...OWNER_RULE,
		buildInput: ({ childId }) => ({ requestId: "new", childId, date: TOMORROW, items: MEAL_LINES }),
	},
	cancelMealOrder: { ...OWNER_RULE, buildInput: ({ tomorrowMeal }) => tomorrowMeal },
	serveMealOrder: { ...CLERK_RULE, buildInput: ({ todayMeal }) => todayMeal },
	refundMealOrder: { ...CLERK_RULE, buildInput: ({ todayMeal }) => todayMeal },
	updateStoreSettings: {
		...OWNER_RULE,
		buildInput: ({ childId }) => ({
			childId,
			dailyLimitMinor: 2000,
			lowBalanceMinor: 500,
			allergens: ["milk"],
		}),
	},
	setCardFrozen: { ...OWNER_RULE, buildInput: ({ childId }) => ({ childId, isFrozen: true }) },
	assignCard: { ...CLERK_RULE, buildInput: ({ childId }) => ({ childId, cardNumber: "04FFFFFF" }) },
	saveCatalogueItem: { ...CATALOGUE_RULE, buildInput: () => JUICE },
	removeCatalogueItem: { ...CATALOGUE_RULE, buildInput: () => ({ itemId: JUICE.itemId }) },
})
