import { DAY_MS } from "@najma/domain"
import { verifyDueSubscriptions } from "../../../functions/src/subscription/verifyDueSubscriptions"
import { createTestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"
import {
	acceptReceipt,
	buildBillingOrder,
	createPlusFamily,
	getCurrentSubscription,
} from "../../support/wallet"

/** A Tuesday. */
const START_INSTANT = "2025-03-11T07:00:00.000Z"

const server = createTestServer()

beforeEach(() => server.clock.setTime(START_INSTANT))

async function createPendingOrder() {
	const fixture = await createTestFamily(server)
	const order = buildBillingOrder()
	server.receiptVerifier.setResult(order.receipt, { status: "pending" })
	await server.callFunction(fixture.parent, "verifySubscription", order)
	return { ...fixture, order }
}

describe("verifyDueSubscriptions", () => {
	it("activates a pending order once the store accepts it", async () => {
		const fixture = await createPendingOrder()
		acceptReceipt(server, fixture.order)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "active" })
	})

	it("fails an order that is still pending after three days", async () => {
		const fixture = await createPendingOrder()
		server.clock.advanceTime(3 * DAY_MS)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "failed" })
	})

	it("extends a subscription that the store renewed", async () => {
		const fixture = await createPlusFamily(server)
		server.clock.advanceTime(30 * DAY_MS)
		acceptReceipt(server, fixture.order)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({
			status: "active",
			expiresAt: "2025-05-10T07:00:00.000Z",
		})
	})

	it("expires a subscription that the store did not renew", async () => {
		const fixture = await createPlusFamily(server)
		server.clock.advanceTime(30 * DAY_MS)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "expired" })
	})

	it.each([
		["refused", 1, "expired"],
		["unavailable", 30.5, "active"],
		["unavailable", 31, "expired"],
	] as const)(
		"maps the verifier's %s on day %d to the status %s",
		async (verifierStatus, dayCount, expectedStatus) => {
			const fixture = await createPlusFamily(server)
			server.receiptVerifier.setResult(fixture.order.receipt, { status: verifierStatus })
			server.clock.advanceTime(dayCount * DAY_MS)

			await verifyDueSubscriptions(server)

			expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: expectedStatus })
		},
	)

	it("notifies the owner when a pending order is activated", async () => {
		const { parent, order } = await createPendingOrder()
		acceptReceipt(server, order)

		await verifyDueSubscriptions(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["subscriptionActivated"])
	})

	it("notifies the owner when a pending order fails", async () => {
		const { parent } = await createPendingOrder()
		server.clock.advanceTime(3 * DAY_MS)

		await verifyDueSubscriptions(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["subscriptionFailed"])
	})

	it.each([
		["subscriptionRenewed", 30],
		["subscriptionExpired", 0],
	])("sends %s when the store reports %i more days at the period's end", async (expectedKind, dayCount) => {
		const { parent, order } = await createPlusFamily(server)
		server.clock.advanceTime(30 * DAY_MS)
		acceptReceipt(server, order, dayCount)

		await verifyDueSubscriptions(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["subscriptionActivated", expectedKind])
	})
})
