import { mealOrdersCollection } from "@najma/domain"
import { createTestServer, TEST_NOW, TEST_TODAY } from "../../support/server"
import { createTestStore } from "../../support/store"

const WEDNESDAY = "2027-03-10"
const WEDNESDAY_NOON = "2027-03-10T09:00:00Z"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

describe("placeMealOrder", () => {
	it("debits once when it is sent twice", async () => {
		const store = await createTestStore(server)
		await store.orderMeal(WEDNESDAY, { requestId: "lunch" })
		await store.orderMeal(WEDNESDAY, { requestId: "lunch" })
		expect(await store.getChild()).toMatchObject({ walletMinor: 4650 })
	})

	it.each([
		["2027-03-12", "meal-not-school-day"],
		[TEST_TODAY, "meal-cutoff-passed"],
		["2027-03-08", "meal-cutoff-passed"],
		["2027-03-24", "meal-too-far-ahead"],
	])("refuses %s with %s", async (date, code) => {
		const store = await createTestStore(server)
		await expect(store.orderMeal(date)).rejects.toMatchObject({ code })
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("accepts an order for today at 07:59", async () => {
		const store = await createTestStore(server)
		server.clock.setTime("2027-03-09T04:59:00Z")
		const { mealOrderId } = await store.orderMeal(TEST_TODAY)
		expect(await server.database.get(mealOrdersCollection, mealOrderId)).toMatchObject({
			status: "placed",
			date: TEST_TODAY,
			totalMinor: 350,
		})
	})

	it("refuses a dish of another weekday", async () => {
		const store = await createTestStore(server)
		await expect(
			store.orderMeal(WEDNESDAY, { items: [{ itemId: "mondayPasta", qty: 1 }] }),
		).rejects.toMatchObject({ code: "item-unavailable" })
	})

	it("refuses a repeated request id with another date", async () => {
		const store = await createTestStore(server)
		await store.orderMeal(WEDNESDAY, { requestId: "lunch" })

		await expect(store.orderMeal("2027-03-11", { requestId: "lunch" })).rejects.toMatchObject({
			code: "order-already-placed",
		})
	})
})

describe("cancelMealOrder", () => {
	async function createCairoOrder(date: string) {
		server.clock.setTime("2027-04-27T10:00:00Z")
		const store = await createTestStore(server, { school: { timeZone: "Africa/Cairo" } })
		return { ...store, order: await store.orderMeal(date) }
	}

	it("refunds at 05:30Z in Cairo's winter time", async () => {
		const { parent, order, getChild } = await createCairoOrder("2027-04-29")
		server.clock.setTime("2027-04-29T05:30:00Z")
		await server.callFunction(parent, "cancelMealOrder", order)
		expect(await getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("refuses at 05:30Z in Cairo's summer time", async () => {
		const { parent, order } = await createCairoOrder("2027-05-02")
		server.clock.setTime("2027-05-02T05:30:00Z")
		await expect(server.callFunction(parent, "cancelMealOrder", order)).rejects.toMatchObject({
			code: "meal-cutoff-passed",
		})
	})

	it("refunds once when the clerk refunds at the same time", async () => {
		const store = await createTestStore(server)
		const order = await store.orderMeal(WEDNESDAY)
		await Promise.all([
			server.callFunction(store.parent, "cancelMealOrder", order),
			server.callFunction(store.clerk, "refundMealOrder", order),
		])
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000 })
	})
})

describe("serveMealOrder", () => {
	it("serves an order on its date", async () => {
		const store = await createTestStore(server)
		const order = await store.orderMeal(WEDNESDAY)
		server.clock.setTime(WEDNESDAY_NOON)
		await server.callFunction(store.clerk, "serveMealOrder", order)
		expect(await server.database.get(mealOrdersCollection, order.mealOrderId)).toMatchObject({
			status: "served",
		})
	})

	it("refuses tomorrow's order", async () => {
		const store = await createTestStore(server)
		const order = await store.orderMeal(WEDNESDAY)
		await expect(server.callFunction(store.clerk, "serveMealOrder", order)).rejects.toMatchObject({
			code: "meal-not-due",
		})
	})

	it("refuses a cancelled order", async () => {
		const store = await createTestStore(server)
		const order = await store.orderMeal(WEDNESDAY)
		await server.callFunction(store.parent, "cancelMealOrder", order)
		await expect(server.callFunction(store.clerk, "serveMealOrder", order)).rejects.toMatchObject({
			code: "order-not-collectable",
		})
	})
})

describe("refundMealOrder", () => {
	it("refunds after the families' cutoff", async () => {
		const store = await createTestStore(server)
		const order = await store.orderMeal(WEDNESDAY)
		server.clock.setTime(WEDNESDAY_NOON)
		await server.callFunction(store.clerk, "refundMealOrder", order)
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("refuses a served order", async () => {
		const store = await createTestStore(server)
		const order = await store.orderMeal(WEDNESDAY)
		server.clock.setTime(WEDNESDAY_NOON)
		await server.callFunction(store.clerk, "serveMealOrder", order)
		await expect(server.callFunction(store.clerk, "refundMealOrder", order)).rejects.toMatchObject({
			code: "meal-already-served",
		})
	})
})
