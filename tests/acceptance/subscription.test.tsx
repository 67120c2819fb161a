import { getBillingOrder } from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import { createTestFamily } from "../support/builders"
import { completeCheckout } from "../support/checkout"
import { findHeading } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { acceptReceipt, getCurrentSubscription } from "../support/wallet"

const server = connectAppServer()

/** Pays with a delayed verification, and resolves once the checkout has polled a second time. */
async function startDelayedCheckout() {
	const fixture = await createTestFamily(server)
	const { services } = await renderApp({ user: fixture.parent, path: "subscription" })
	const getStatus = jest.spyOn(services.billingGateway, "getStatus")
	await completeCheckout("Subscribe", "Delay verification by 6 minutes")
	await waitFor(() => expect(getStatus.mock.calls.length).toBeGreaterThan(1))
	return fixture
}

describe("acceptance check 8: an approved payment whose verification is delayed", () => {
	it("keeps the page on Verifying… while the subscription is pending", async () => {
		const fixture = await startDelayedCheckout()

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "pending" })
		expect(screen.getByRole("heading", { name: "Verifying…" })).toBeVisible()
	})

	it("leaves Verifying… once the subscription is active", async () => {
		const fixture = await startDelayedCheckout()

		acceptReceipt(server, getBillingOrder(await getCurrentSubscription(server, fixture)))

		expect(await findHeading("Najma Plus is active")).toBeVisible()
		expect(screen.queryByText("Verifying…")).toBeNull()
	})
})
