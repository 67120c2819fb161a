import { type Child, DEEP_LINK_PREFIX } from "@najma/domain"
import { act, screen, waitFor } from "@testing-library/react-native"
import { walletAdapters } from "../../src/adapters/wallet"
import { createTestFamily, createTestStaff } from "../support/builders"
import { completeCheckout } from "../support/checkout"
import { fillField, findHeading, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { createTaskFixture } from "../support/tasks"
import { getMiddayTimeZone } from "../support/timeZones"
import { buildMoneyRequest, createFundedFamily, createSavingsGoal, getBalances } from "../support/wallet"

const server = connectAppServer()

function waitForBalances(child: Child, expectedBalances: Awaited<ReturnType<typeof getBalances>>) {
	return waitFor(async () => expect(await getBalances(server, child)).toEqual(expectedBalances))
}

/** Opens the top-up sheet of an empty wallet and types `amountText`. */
async function enterTopUp(amountText: string) {
	const { parent } = await createTestFamily(server)
	await renderApp({ user: parent, path: "wallet" })
	await pressButton("Top up")
	await fillField("Amount", amountText)
}

describe("topping up", () => {
	it("shows the new balance once the payment is verified", async () => {
		await enterTopUp("50")

		await completeCheckout("Continue to payment", "Approve payment")

		expect(await screen.findByLabelText("Your wallet: SAR 50.00")).toBeOnTheScreen()
	})

	it.each([
		["Refuse payment", /The payment was refused/],
		["Cancel payment", /You cancelled the payment/],
		["Delay verification by 6 minutes", /Verifying your payment/],
	] as const)("reports the outcome %j in the sheet", async (outcome, expectedText) => {
		await enterTopUp("50")

		await completeCheckout("Continue to payment", outcome)

		expect(await screen.findByText(expectedText)).toBeOnTheScreen()
	})

	it("shows a field error for an over-precise amount", async () => {
		await enterTopUp("1.005")

		await pressButton("Continue to payment")

		expect(await screen.findByText("Enter an amount like 12.50")).toBeOnTheScreen()
	})

	it("points to the school office with the production gateway", async () => {
		const { parent } = await createTestFamily(server)
		await renderApp({
			user: parent,
			path: "wallet",
			prepareServices: ({ paymentGateway }) => Object.assign(paymentGateway, walletAdapters.paymentGateway),
		})

		await pressButton("Top up")

		expect(await screen.findByText(/Card payments aren’t available yet/)).toBeOnTheScreen()
	})
})

describe("the low-balance sheet", () => {
	it("finishes a transfer after a top-up of exactly the shortfall", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 500 })
		await renderApp({ user: parent, path: "wallet" })
		await pressButton("Send money to Layla")
		await fillField("Amount", "20")
		await pressButton("Send money")
		await findHeading("Balance too low: need SAR 15.00 more")

		await completeCheckout("Top up SAR 15.00", "Approve payment")

		await waitForBalances(child, { parentMinor: 0, childMinor: 2000, savingsMinor: 0 })
	})

	it("finishes an action when both the child's and the parent's wallet are short", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 200, childMinor: 300 })
		await createSavingsGoal(server, child)
		await renderApp({ user: parent, path: "wallet/child" })
		await pressButton("Save")
		await fillField("Amount", "10")
		await pressButton("Put into savings")
		await pressButton("Send SAR 7.00")

		await completeCheckout("Top up SAR 5.00", "Approve payment")

		await waitForBalances(child, { parentMinor: 0, childMinor: 0, savingsMinor: 1000 })
	})

	it("lets a guardian ask the owner to top up", async () => {
		const { parent, guardian, createSubmittedTask } = await createTaskFixture(server, getMiddayTimeZone())
		await createSubmittedTask({ reward: { type: "wallet", amountMinor: 2000 } })
		await renderApp({ user: guardian })
		await pressButton(/^Approve/)

		await pressButton("Ask Sara to top up")

		await waitFor(async () =>
			expect(await server.listNotifications(parent)).toContainEqual(
				expect.objectContaining({ kind: "topUpRequested" }),
			),
		)
	})
})

describe("the child's wallet", () => {
	it("shows a savings goal that the child creates", async () => {
		const { child } = await createTestFamily(server)
		await renderApp({ user: child, path: "wallet" })
		await pressButton(/Start a savings goal/)
		await fillField("Saving for", "Roller skates")
		await fillField("How much does it cost?", "150")

		await pressButton("Start saving")

		expect(await screen.findByText("SAR 0.00 of 150.00")).toBeOnTheScreen()
	})

	it("shows a guardian the child's balance with no way to move money", async () => {
		const { guardian, child } = await createFundedFamily(server, { parentMinor: 9900, childMinor: 4650 })
		await createSavingsGoal(server, child)

		await renderApp({ user: guardian, path: "wallet" })

		await screen.findByText("SAR 0.00 of 150.00")
		expect(screen.getByLabelText("Ready to spend: SAR 46.50")).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: /^(Send|Save|Top up)/ })).toBeNull()
	})

	it("switches to the chosen display currency", async () => {
		const { child } = await createFundedFamily(server, { childMinor: 3750 })
		const { services } = await renderApp({ user: child, path: "currency" })

		await pressRole("radio", "US dollar")

		act(() => services.pushGateway.tapPush(`${DEEP_LINK_PREFIX}wallet`))
		expect(await screen.findByLabelText("Ready to spend: ≈ USD 10.00")).toBeOnTheScreen()
	})
})

describe("the school office", () => {
	it("credits cash to the parent of the chosen student", async () => {
		const { school, child } = await createTestFamily(server)
		await renderApp({ user: await createTestStaff(server, school, ["admin"]), path: "office" })
		await pressButton("Record cash top-up")
		await pressButton(/Layla Haddad/)
		await pressButton("100.00")

		await pressButton("Add to their wallet")

		await waitForBalances(child, { parentMinor: 10_000, childMinor: 0, savingsMinor: 0 })
	})

	it("removes a request from the list once it is paid out", async () => {
		const { school, parent, child } = await createFundedFamily(server, { parentMinor: 5000 })
		await server.callFunction(parent, "requestPayout", buildMoneyRequest(child, 3000))
		await renderApp({ user: await createTestStaff(server, school, ["admin"]), path: "office" })
		await pressButton(/Sara Haddad/)

		await pressButton("Mark as paid out")

		expect(await findHeading("Nothing to pay out")).toBeOnTheScreen()
	})
})
