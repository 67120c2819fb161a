import { DAY_MS, purchasesCollection, walletTransactionsCollection } from "@najma/domain"
import { createTestServer, TEST_NOW, TEST_TODAY } from "../../support/server"
import { createTestStore } from "../../support/store"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

describe("recordNfcSale", () => {
	it("completes a sale within the daily limit", async () => {
		const store = await createTestStore(server)
		const { purchaseId } = await store.sellItem("juice")
		expect(await server.database.get(purchasesCollection, purchaseId)).toMatchObject({
			status: "completed",
			channel: "nfc",
			totalMinor: 350,
			items: [{ name: { en: "Apple juice" }, qty: 1, priceMinor: 350 }],
		})
	})

	it("debits the wallet at once", async () => {
		const store = await createTestStore(server)
		await store.sellItem("juice")
		expect(await store.getChild()).toMatchObject({
			walletMinor: 4650,
			dailySpending: { date: TEST_TODAY, amountMinor: 350 },
		})
	})

	it("records a sale id that is sent twice once", async () => {
		const store = await createTestStore(server)
		await Promise.all([
			store.sellItem("juice", { requestId: "sale" }),
			store.sellItem("juice", { requestId: "sale" }),
		])
		expect(await server.listWhere(walletTransactionsCollection, "ownerId", store.child.id)).toMatchObject([
			{ type: "purchase", amountMinor: -350 },
		])
		expect(await server.listWhere(purchasesCollection, "childId", store.child.id)).toHaveLength(1)
		expect(await server.listNotificationKinds(store.parent)).toEqual(["purchaseMade"])
	})

	it("pays for only one of a concurrent 3.50 sale and 3.50 meal from 5.00", async () => {
		const store = await createTestStore(server, { child: { walletMinor: 500 } })
		const results = await Promise.allSettled([store.sellItem("juice"), store.orderMeal("2027-03-10")])
		expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"])
		expect(await store.getChild()).toMatchObject({ walletMinor: 150 })
	})

	it("ignores a price that the client supplies", async () => {
		const store = await createTestStore(server)
		const pricedLine = { itemId: "juice", qty: 2, priceMinor: 1 }
		expect(await store.sellItem("juice", { items: [pricedLine] })).toMatchObject({ totalMinor: 700 })
	})

	it("notifies the child's own family whatever familyId the client supplies", async () => {
		const [store, otherStore] = await Promise.all([createTestStore(server), createTestStore(server)])
		await store.sellItem("juice", { familyId: otherStore.family.id })
		expect(await server.listNotificationKinds(store.parent)).toEqual(["purchaseMade"])
		expect(await server.listNotificationKinds(otherStore.parent)).toEqual([])
	})

	it.each([
		["juice", 250],
		["paints", 1700],
	])("refuses %s from a wallet of 1.00 with a shortfall of %i", async (itemId, shortfallMinor) => {
		const store = await createTestStore(server, { child: { walletMinor: 100 } })
		await expect(store.sellItem(itemId)).rejects.toMatchObject({
			code: "insufficient-child-balance",
			details: { shortfallMinor },
		})
		expect(await store.getChild()).toMatchObject({ walletMinor: 100, dailySpending: null })
	})

	it.each(["soldOut", "falafel", "missing"])("refuses the item %s", async (itemId) => {
		const store = await createTestStore(server)
		await expect(store.sellItem(itemId)).rejects.toMatchObject({ code: "item-unavailable" })
	})

	it("refuses a card that is not the child's", async () => {
		const store = await createTestStore(server)
		await expect(store.sellItem("juice", { cardNumber: "FFFF0000" })).rejects.toMatchObject({
			code: "card-unknown",
		})
	})

	it("refuses a card that was frozen after it was read", async () => {
		const store = await createTestStore(server)
		await server.callFunction(store.parent, "setCardFrozen", { childId: store.child.id, isFrozen: true })
		await expect(store.sellItem("juice")).rejects.toMatchObject({ code: "card-frozen" })
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("sells by name while the card is frozen", async () => {
		const store = await createTestStore(server)
		await server.callFunction(store.parent, "setCardFrozen", { childId: store.child.id, isFrozen: true })
		expect(await store.sellItem("juice", { cardNumber: null })).toMatchObject({ status: "completed" })
	})

	it("does not attribute a sale by name to the card", async () => {
		const store = await createTestStore(server)
		await store.sellItem("juice", { cardNumber: null })
		expect(await server.listWhere(walletTransactionsCollection, "ownerId", store.child.id)).toMatchObject([
			{ subtitle: { en: "School store" } },
		])
	})

	it("refuses a child whose enrollment is pending", async () => {
		const store = await createTestStore(server, { child: { enrollmentStatus: "pending" } })
		await expect(store.sellItem("juice")).rejects.toMatchObject({ code: "enrollment-not-confirmed" })
	})

	it("sends the low-balance alert only for the sale that crosses the threshold", async () => {
		const store = await createTestStore(server, { child: { walletMinor: 1200 } })
		await store.sellItem("juice")
		await store.sellItem("juice")
		expect(await server.listNotificationKinds(store.parent)).toEqual([
			"childBalanceLow",
			"purchaseMade",
			"purchaseMade",
		])
	})

	it("refuses a repeated sale id with another quantity", async () => {
		const store = await createTestStore(server)
		await store.sellItem("juice", { requestId: "sale" })

		const retry = store.sellItem("juice", { requestId: "sale", items: [{ itemId: "juice", qty: 2 }] })

		await expect(retry).rejects.toMatchObject({ code: "order-already-placed" })
	})
})

describe("the daily limit", () => {
	it.each([
		[350, "completed"],
		[349, "awaiting"],
		[0, "awaiting"],
	])("of %i makes a 3.50 sale %s", async (dailyLimitMinor, status) => {
		const store = await createTestStore(server, { child: { dailyLimitMinor } })
		expect(await store.sellItem("juice")).toMatchObject({ status })
	})

	it("adds up both channels", async () => {
		const store = await createTestStore(server)
		await server.callFunction(store.child, "buyStoreItems", {
			requestId: "app",
			items: [{ itemId: "juice", qty: 2 }],
		})
		expect(await store.sellItem("juice")).toMatchObject({ status: "awaiting" })
	})

	it("excludes meals", async () => {
		const store = await createTestStore(server, { child: { dailyLimitMinor: 350 } })
		await store.orderMeal("2027-03-10")
		expect(await store.sellItem("juice")).toMatchObject({ status: "completed" })
	})

	it("starts again at the school's midnight", async () => {
		const store = await createTestStore(server, { child: { dailyLimitMinor: 350 } })
		await store.sellItem("juice")
		server.clock.setTime("2027-03-09T21:00:00Z")
		expect(await store.sellItem("juice")).toMatchObject({ status: "completed" })
	})
})

describe("buyStoreItems", () => {
	const input = { requestId: "app", items: [{ itemId: "juice", qty: 1 }] }

	it("leaves a purchase within the limit uncollected", async () => {
		const store = await createTestStore(server)

		expect(await server.callFunction(store.child, "buyStoreItems", input)).toMatchObject({
			status: "approved",
		})
	})

	it("debits once when it is sent twice", async () => {
		const store = await createTestStore(server)

		await server.callFunction(store.child, "buyStoreItems", input)
		await server.callFunction(store.child, "buyStoreItems", input)

		expect(await store.getChild()).toMatchObject({ walletMinor: 4650 })
	})

	it("refuses a repeated request id with another item", async () => {
		const { child } = await createTestStore(server)
		await server.callFunction(child, "buyStoreItems", input)

		const retry = server.callFunction(child, "buyStoreItems", {
			...input,
			items: [{ itemId: "paints", qty: 1 }],
		})

		await expect(retry).rejects.toMatchObject({ code: "order-already-placed" })
	})
})

describe("refundPurchase", () => {
	it("restores the child's money once when it is sent twice", async () => {
		const store = await createTestStore(server)
		const sale = await store.sellItem("juice")
		await server.callFunction(store.clerk, "refundPurchase", sale)
		await server.callFunction(store.clerk, "refundPurchase", sale)
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000, dailySpending: { amountMinor: 0 } })
	})

	it("refuses yesterday's collected sale", async () => {
		const store = await createTestStore(server)
		const sale = await store.sellItem("juice")
		server.clock.advanceTime(DAY_MS)
		await expect(server.callFunction(store.clerk, "refundPurchase", sale)).rejects.toMatchObject({
			code: "purchase-not-refundable",
		})
	})

	it("refunds yesterday's uncollected purchase without changing today's spending", async () => {
		const store = await createTestStore(server)
		const purchase = await server.callFunction(store.child, "buyStoreItems", {
			requestId: "app",
			items: [{ itemId: "juice", qty: 2 }],
		})
		server.clock.advanceTime(DAY_MS)
		await store.sellItem("juice")
		await server.callFunction(store.clerk, "refundPurchase", purchase)
		expect(await store.getChild()).toMatchObject({
			walletMinor: 4650,
			dailySpending: { date: "2027-03-10", amountMinor: 350 },
		})
	})

	it("refuses a purchase that was never paid", async () => {
		const store = await createTestStore(server)
		const sale = await store.sellItem("paints")
		await expect(server.callFunction(store.clerk, "refundPurchase", sale)).rejects.toMatchObject({
			code: "purchase-not-refundable",
		})
	})
})
