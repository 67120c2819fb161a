import {
	allowancesCollection,
	childrenCollection,
	DEEP_LINK_PREFIX,
	familiesCollection,
	subscriptionsCollection,
	type SubscriptionStatus,
} from "@najma/domain"
import type { Page } from "playwright-core"
import { SEED_ACCOUNTS } from "../../seed/accounts"
import { createSeedContext } from "../../seed/seedContext"
import { type Scenario, tapButton } from "../scenario"
import { overrideDocument, restoreSeed } from "../seedOverride"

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

/** Returns the steps that give the seeded subscription `status`, and wait until the screen shows `expectedText`. */
function buildStatusSteps(
	status: SubscriptionStatus,
	expectedText: string,
): Pick<Scenario, "runSteps" | "revertSteps"> {
	return {
		async runSteps(page) {
			const { database } = createSeedContext()
			const { familyId } = await database.get(childrenCollection, SEED_ACCOUNTS.layla.id)
			const { subscriptionId } = await database.get(familiesCollection, familyId)
			await overrideDocument(subscriptionsCollection, subscriptionId ?? "", { status })
			await page.getByText(expectedText).waitFor()
		},
		revertSteps: restoreSeed,
	}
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
	{
		name: "still-verifying",
		account: "parent",
		path: "subscription",
		...buildStatusSteps("pending", "Still verifying"),
	},
	{
		name: "failed",
		account: "parent",
		path: "subscription",
		...buildStatusSteps("failed", "didn’t go through"),
		variants: ["narrow"],
	},
	{ name: "expired", account: "parent", path: "subscription", ...buildStatusSteps("expired", "has ended") },
	{
		name: "allowance-paused",
		account: "parent",
		path: "allowance",
		...buildStatusSteps("expired", "is paused"),
	},
	{
		name: "allowance-paused-row",
		account: "parent",
		path: "wallet/child",
		...buildStatusSteps("expired", "Paused"),
	},
	{
		name: "allowance-unfunded",
		account: "parent",
		path: "subscription",
		async runSteps(page) {
			await overrideDocument(allowancesCollection, SEED_ACCOUNTS.noor.id, {
				nextReminderAt: new Date().toISOString(),
			})
			await page.getByText("Top up").waitFor()
		},
		revertSteps: restoreSeed,
	},
	{ name: "allowance-offer", account: "pendingParent", path: "allowance" },
	{ name: "allowance", account: "parent", path: "allowance", variants: ["narrow", "stress"] },
	{
		name: "allowance-stop",
		account: "parent",
		path: "allowance",
		runSteps: (page) => tapButton(page, "Stop allowance"),
	},
]
