// The commands of the ledger property test. Each reads the current state and returns one call, which the test sends twice.
import { randomUUID } from "node:crypto"
import {
	type Collection,
	getTaskReference,
	giftsCollection,
	mealOrdersCollection,
	type OperationInput,
	type OperationName,
	purchasesCollection,
	tasksCollection,
	type TaskStatus,
} from "@najma/domain"
import { createTestStaff } from "../../support/builders"
import { createTestServer, TEST_TODAY } from "../../support/server"
import { buildMoneyRequest, createFundedFamily, createSavingsGoal } from "../../support/wallet"

export const OPENING_BALANCES = { parentMinor: 3000, childMinor: 3000 }
const NEXT_SCHOOL_DAY = "2027-03-10"

export async function createLedgerFixture() {
	const server = createTestServer()
	const fixture = await createFundedFamily(server, OPENING_BALANCES)
	const { parent, child, school } = fixture
	const staff = await createTestStaff(server, school, ["admin", "clerk"])
	await createSavingsGoal(server, child)
	await server.callFunction(parent, "updateStoreSettings", {
		childId: child.id,
		dailyLimitMinor: 800,
		lowBalanceMinor: 0,
		allergens: [],
	})
	for (const kind of ["store", "meal"] as const) {
		await server.callFunction(staff, "saveCatalogueItem", {
			itemId: kind,
			kind,
			name: { en: kind, ar: kind },
			priceMinor: 350,
			illustration: "sandwich",
			allergens: [],
			weekdays: [0, 1, 2, 3, 4],
			isAvailable: true,
		})
	}
	for (const starCount of [5, 10]) {
		await server.callFunction(parent, "createGift", {
			requestId: randomUUID(),
			name: "Gift",
			illustration: "wrappedGift",
			starCost: starCount - 2,
			childId: child.id,
		})
		for (const reward of [
			{ type: "points", starCount },
			{ type: "wallet", amountMinor: starCount * 200 },
		] as const) {
			await server.callFunction(parent, "createTask", {
				requestId: randomUUID(),
				childIds: [child.id],
				title: "Task",
				dueDate: TEST_TODAY,
				reward,
			})
			server.clock.advanceTime(1)
		}
	}
	return { ...fixture, server, staff }
}

export type LedgerFixture = Awaited<ReturnType<typeof createLedgerFixture>>

/** `choice` selects among documents and options. */
export type CommandParameters = { amountMinor: number; choice: number }
export type Call = { caller: { id: string }; name: OperationName; input: OperationInput<OperationName> }
type Command = (fixture: LedgerFixture, parameters: CommandParameters) => Promise<Call | undefined> | Call

function buildCall<Name extends OperationName>(
	caller: { id: string },
	name: Name,
	input: OperationInput<Name>,
): Call {
	return { caller, name, input }
}

/** Ids are random, so documents are ordered by creation time to keep a seed reproducible. */
async function selectDocument<T extends { id: string; familyId: string; status: string; createdAt: string }>(
	{ server, family }: LedgerFixture,
	collection: Collection<T>,
	statuses: T["status"][],
	choice: number,
) {
	const documents = (await server.listWhere(collection, "familyId", family.id))
		.filter(({ status }) => statuses.includes(status))
		.sort((first, second) => first.createdAt.localeCompare(second.createdAt))
	return documents[choice % documents.length]
}

function defineTaskCommand(
	name: "submitTask" | "approveTask" | "rejectTask" | "undoTaskApproval",
	statuses: TaskStatus[],
): Command {
	return async (fixture, { choice }) => {
		const task = await selectDocument(fixture, tasksCollection, statuses, choice)
		return (
			task && buildCall(name === "submitTask" ? fixture.child : fixture.parent, name, getTaskReference(task))
		)
	}
}

function buildOrder({ child }: LedgerFixture, itemId: "store" | "meal", choice: number) {
	return {
		requestId: randomUUID(),
		childId: child.id,
		familyId: child.familyId,
		items: [{ itemId, qty: 1 + (choice % 3) }],
	}
}

export const LEDGER_COMMANDS = {
	submitTask: defineTaskCommand("submitTask", ["pending", "rejected"]),
	approveTask: defineTaskCommand("approveTask", ["submitted"]),
	rejectTask: defineTaskCommand("rejectTask", ["submitted"]),
	undoTaskApproval: defineTaskCommand("undoTaskApproval", ["approved"]),
	async redeemGift(fixture, { choice }) {
		const gift = await selectDocument(fixture, giftsCollection, ["available"], choice)
		return gift && buildCall(fixture.child, "redeemGift", { giftId: gift.id, revision: gift.revision })
	},
	async decideRedemption(fixture, { choice }) {
		const gift = await selectDocument(fixture, giftsCollection, ["requested"], choice)
		return (
			gift &&
			buildCall(fixture.parent, "decideRedemption", {
				giftId: gift.id,
				revision: gift.revision,
				isApproved: choice % 2 === 0,
			})
		)
	},
	moveSavings: ({ child }, { amountMinor, choice }) =>
		buildCall(child, "moveSavings", {
			...buildMoneyRequest(child, amountMinor),
			direction: choice % 2 === 0 ? "deposit" : "withdrawal",
		}),
	async confirmTopUp({ server, parent, child }, { amountMinor, choice }) {
		const { topUpId } = await server.callFunction(parent, "startTopUp", buildMoneyRequest(child, amountMinor))
		server.paymentVerifier.setResult(
			topUpId,
			choice % 3 === 0 ? { status: "refused" } : { status: "paid", amountMinor, currency: "SAR" },
		)
		return buildCall(parent, "confirmTopUp", { topUpId })
	},
	depositCash: ({ staff, child }, { amountMinor }) =>
		buildCall(staff, "recordCashDeposit", buildMoneyRequest(child, amountMinor)),
	requestPayout: ({ parent, child }, { amountMinor }) =>
		buildCall(parent, "requestPayout", buildMoneyRequest(child, amountMinor)),
	transferMoney: ({ parent, child }, { amountMinor, choice }) =>
		buildCall(
			parent,
			choice % 3 === 0 ? "transferFromChild" : "transferToChild",
			buildMoneyRequest(child, amountMinor),
		),
	recordNfcSale: (fixture, { choice }) =>
		buildCall(fixture.staff, "recordNfcSale", { ...buildOrder(fixture, "store", choice), cardNumber: null }),
	buyStoreItems: (fixture, { choice }) =>
		buildCall(fixture.child, "buyStoreItems", buildOrder(fixture, "store", choice)),
	async decidePurchase(fixture, { choice }) {
		const purchase = await selectDocument(fixture, purchasesCollection, ["awaiting"], choice)
		return (
			purchase &&
			buildCall(fixture.parent, "decidePurchase", { purchaseId: purchase.id, isApproved: choice % 3 !== 0 })
		)
	},
	async refundPurchase(fixture, { choice }) {
		const purchase = await selectDocument(fixture, purchasesCollection, ["approved", "completed"], choice)
		return purchase && buildCall(fixture.staff, "refundPurchase", { purchaseId: purchase.id })
	},
	orderMeal: (fixture, { choice }) =>
		buildCall(fixture.parent, "placeMealOrder", {
			...buildOrder(fixture, "meal", choice),
			date: NEXT_SCHOOL_DAY,
		}),
	async refundMeal(fixture, { choice }) {
		const order = await selectDocument(fixture, mealOrdersCollection, ["placed"], choice)
		if (!order) return undefined
		const input = { mealOrderId: order.id }
		return choice % 2 === 0
			? buildCall(fixture.parent, "cancelMealOrder", input)
			: buildCall(fixture.staff, "refundMealOrder", input)
	},
} satisfies Record<string, Command>

export type CommandName = keyof typeof LEDGER_COMMANDS
