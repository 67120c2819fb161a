import { allowancesCollection, MINUTE_MS } from "@najma/domain"
import { screen } from "@testing-library/react-native"
import { createFakeClock } from "../../dev/fakes/fakeClock"
import { subscriptionAdapters } from "../../src/adapters/subscription"
import { createTestFamily } from "../support/builders"
import { completeCheckout } from "../support/checkout"
import { fillField, findHeading, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { acceptReceipt, activatePlus, buildBillingOrder, getCurrentSubscription } from "../support/wallet"

const server = connectAppServer()

describe("the subscription checkout", () => {
	it("promises a notification after 5 minutes of verifying", async () => {
		const { parent } = await createTestFamily(server)
		const clock = createFakeClock(new Date())
		await renderApp({ user: parent, path: "subscription", clock })
		await completeCheckout("Subscribe", "Delay verification by 6 minutes")
		await findHeading("Verifying…")

		clock.advanceTime(5 * MINUTE_MS)

		expect(await findHeading("Still verifying, we’ll notify you")).toBeVisible()
	})

	it("shows a refusal as a failed subscription", async () => {
		const fixture = await createTestFamily(server)
		await renderApp({ user: fixture.parent, path: "subscription" })

		await completeCheckout("Subscribe", "Refuse payment")

		await screen.findByText(/The payment didn’t go through/)
		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "failed" })
	})

	it("says that nothing was charged after a cancellation", async () => {
		const { parent } = await createTestFamily(server)
		await renderApp({ user: parent, path: "subscription" })

		await completeCheckout("Subscribe", "Cancel payment")

		expect(await screen.findByText("You cancelled the purchase. Nothing was charged.")).toBeVisible()
	})

	it("restores a purchase that the server has never seen", async () => {
		const { parent } = await createTestFamily(server)
		const order = buildBillingOrder()
		acceptReceipt(server, order)
		const { services } = await renderApp({ user: parent, path: "subscription" })
		jest.spyOn(services.billingGateway, "restorePurchase").mockResolvedValue(order)

		await pressButton("Restore purchase")

		expect(await findHeading("Najma Plus is active")).toBeVisible()
	})

	it("offers no purchase with the production gateway", async () => {
		const { parent } = await createTestFamily(server)

		await renderApp({
			user: parent,
			path: "subscription",
			prepareServices: ({ billingGateway }) =>
				Object.assign(billingGateway, subscriptionAdapters.billingGateway),
		})

		expect(await findHeading("Not on sale yet")).toBeVisible()
		expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull()
	})
})

describe("the allowance screen", () => {
	it("closes after stopping an edited allowance", async () => {
		const fixture = await createTestFamily(server)
		await activatePlus(server, fixture)
		await server.callFunction(fixture.parent, "setAllowance", {
			childId: fixture.child.id,
			amountMinor: 2500,
			schedule: { frequency: "weekly", weekday: 0 },
		})
		await renderApp({ user: fixture.parent, path: "allowance" })
		await fillField("Amount", "30")
		await pressButton("Stop allowance")
		await findHeading("Stop Layla’s allowance?")

		await pressButton("Stop allowance")

		expect(await screen.findByRole("tab", { name: "Home" })).toBeVisible()
	})

	it("saves a monthly allowance typed in Arabic-Indic digits", async () => {
		const fixture = await createTestFamily(server)
		await activatePlus(server, fixture)
		await renderApp({ user: fixture.parent, path: "allowance" })
		await fillField("Amount", "١٠٠")
		await pressRole("radio", "Every month")
		await fillField("Day of the month", "٢٧")

		await pressButton("Start allowance")

		await screen.findByText("Allowance saved")
		expect(await server.database.get(allowancesCollection, fixture.child.id)).toMatchObject({
			amountMinor: 10_000,
			schedule: { frequency: "monthly", monthDay: 27 },
		})
	})
})
