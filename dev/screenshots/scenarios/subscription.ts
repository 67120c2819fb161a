import { DEEP_LINK_PREFIX } from "@najma/domain"
import type { Page } from "playwright-core"
import { type Scenario, tapButton } from "../scenario"

/** Pays in the fake store while the verification request hangs, so the seeded family gets no subscription. */
async function startVerification(page: Page): Promise<void> {
	await page.route("**/handleSubscriptionRequest", () => {})
	await tapButton(page, "Subscribe")
	await tapButton(page, "Approve payment")
	await page.getByText("Verifying…").waitFor()
}

async function openWithoutBilling(page: Page): Promise<void> {
	await page.evaluate((link) => {
		const { billingGateway, pushGateway } = najmaPreview.services
		billingGateway.getProducts = () => Promise.reject({ code: "billing-unavailable" })
		pushGateway.tapPush(link)
	}, `${DEEP_LINK_PREFIX}subscription`)
}

export const scenarios: Scenario[] = [
	{ name: "plans", account: "newParent", path: "subscription", variants: ["offline", "narrow", "stress"] },
	{
		name: "cancelled",
		account: "newParent",
		path: "subscription",
		runSteps: (page) => tapButton(page, "Subscribe").then(() => tapButton(page, "Cancel payment")),
	},
	{ name: "verifying", account: "newParent", path: "subscription", runSteps: startVerification },
	{ name: "unavailable", account: "newParent", runSteps: openWithoutBilling },
	{
		name: "active",
		account: "parent",
		path: "subscription",
		variants: ["loading", "error", "narrow", "stress"],
	},
	{ name: "allowance", account: "parent", path: "allowance", variants: ["narrow", "stress"] },
	{
		name: "allowance-stop",
		account: "parent",
		path: "allowance",
		runSteps: (page) => tapButton(page, "Stop allowance"),
	},
]
