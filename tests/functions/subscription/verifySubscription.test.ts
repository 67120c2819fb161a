import { subscriptionsCollection } from "@najma/domain"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import { createTestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"
import { acceptReceipt, activatePlus, buildBillingOrder, getCurrentSubscription } from "../../support/wallet"

const server = createTestServer()

function createTwoFamilies() {
	return Promise.all([createTestFamily(server), createTestFamily(server)])
}

describe("verifySubscription", () => {
	it("activates the plan that the receipt proves, not the one that the client names", async () => {
		const fixture = await createTestFamily(server)
		const order = buildBillingOrder()
		acceptReceipt(server, order)

		await server.callFunction(fixture.parent, "verifySubscription", { ...order, plan: "yearly" })

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({
			status: "active",
			plan: "monthly",
			expiresAt: "2027-04-08T07:00:00.000Z",
		})
	})

	it.each([
		["pending", "pending"],
		["unavailable", "pending"],
		["refused", "failed"],
	] as const)("maps the verifier's %s to the status %s", async (verifierStatus, expectedStatus) => {
		const fixture = await createTestFamily(server)
		const order = buildBillingOrder()
		server.receiptVerifier.setResult(order.receipt, { status: verifierStatus })

		await server.callFunction(fixture.parent, "verifySubscription", order)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: expectedStatus })
	})

	it("notifies once when the call is repeated", async () => {
		const fixture = await createTestFamily(server)
		const order = await activatePlus(server, fixture)

		await server.callFunction(fixture.parent, "verifySubscription", order)

		expect(await server.listNotifications(fixture.parent)).toMatchObject([{ kind: "subscriptionActivated" }])
	})

	it("keeps an active subscription when a later order is refused", async () => {
		const fixture = await createTestFamily(server)
		await activatePlus(server, fixture)

		await server.callFunction(fixture.parent, "verifySubscription", buildBillingOrder())

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "active" })
	})
})

describe("one receipt", () => {
	it("is rejected for a second family", async () => {
		const [first, second] = await createTwoFamilies()
		const order = await activatePlus(server, first)

		await expect(server.callFunction(second.parent, "verifySubscription", order)).rejects.toMatchObject({
			code: "receipt-already-used",
		})
	})

	it("fails for a second family under another order id", async () => {
		const [first, second] = await createTwoFamilies()
		const order = await activatePlus(server, first)

		const { status } = await server.callFunction(second.parent, "verifySubscription", {
			...order,
			orderId: "another-order",
		})

		expect(status).toBe("failed")
	})

	it("activates one of two families that send it at the same time", async () => {
		const fixtures = await createTwoFamilies()
		const order = buildBillingOrder()
		acceptReceipt(server, order)

		await Promise.allSettled(
			fixtures.map(({ parent }) => server.callFunction(parent, "verifySubscription", order)),
		)

		expect(await server.listWhere(subscriptionsCollection, "providerOrderId", order.orderId)).toMatchObject([
			{ status: "active" },
		])
	})

	it("fails a family's pending order once another family has activated it", async () => {
		const [first, second] = await createTwoFamilies()
		const order = buildBillingOrder()
		server.receiptVerifier.setResult(order.receipt, { status: "pending" })
		await server.callFunction(second.parent, "verifySubscription", order)
		acceptReceipt(server, order)
		await server.callFunction(first.parent, "verifySubscription", order)

		await Promise.allSettled([server.callFunction(second.parent, "verifySubscription", order)])

		expect(await getCurrentSubscription(server, second)).toMatchObject({ status: "failed" })
	})

	it("can be restored in a new account after the first is deleted", async () => {
		const [first, second] = await createTwoFamilies()
		const order = await activatePlus(server, first)
		await runLifecycleHooks("onFamilyDelete", server, first.family.id)

		const { status } = await server.callFunction(second.parent, "verifySubscription", order)

		expect(status).toBe("active")
	})
})

describe("setAllowance", () => {
	const fields = { amountMinor: 2500, schedule: { frequency: "weekly", weekday: 0 } } as const

	it("needs Najma Plus", async () => {
		const { parent, child } = await createTestFamily(server)

		await expect(
			server.callFunction(parent, "setAllowance", { ...fields, childId: child.id }),
		).rejects.toMatchObject({ code: "plus-required" })
	})

	it("rejects another family's child", async () => {
		const [first, second] = await createTwoFamilies()
		await activatePlus(server, first)

		await expect(
			server.callFunction(first.parent, "setAllowance", { ...fields, childId: second.child.id }),
		).rejects.toMatchObject({ code: "not-found" })
	})

	it("rejects a day that some months lack", async () => {
		const { parent, child } = await createTestFamily(server)
		const input = { ...fields, childId: child.id, schedule: { frequency: "monthly", monthDay: 31 } } as const

		await expect(server.callFunction(parent, "setAllowance", input)).rejects.toMatchObject({
			code: "invalid-input",
		})
	})
})
