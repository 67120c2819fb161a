import type { Page } from "playwright-core"
import { SEED_ACCOUNTS } from "../../seed/accounts"
import { type Scenario, tapButton } from "../scenario"
import { createScenarioPickup } from "../scenarioPickup"

const parentPickup = createScenarioPickup(SEED_ACCOUNTS.parent)
const guardianPickup = createScenarioPickup(SEED_ACCOUNTS.guardian)

/** Starts `pickup` before the scenario's own steps, and deletes it after the capture. */
function addPickup(scenario: Scenario, pickup = parentPickup): Scenario {
	return {
		...scenario,
		async runSteps(page) {
			await pickup.startPickup(page)
			await scenario.runSteps?.(page)
		},
		revertSteps: pickup.deletePickup,
	}
}

function waitForCode(page: Page): Promise<void> {
	return page.getByText("Show this at the gate").waitFor()
}

function scanCode(page: Page): Promise<void> {
	return page.evaluate(() => najmaPreview.services.dismissalSimulator.scanLatestPickup())
}

const PICKUP_SCREEN = { account: "parent", path: "pickup" } as const
const SCANNER_SCREEN = { account: "officer", path: "dismissal/scan" } as const

export const scenarios: Scenario[] = [
	{ name: "start", ...PICKUP_SCREEN, variants: ["loading", "error", "offline", "narrow", "stress"] },
	{ name: "start-unconfirmed", account: "pendingParent", path: "pickup" },
	addPickup({ name: "active", ...PICKUP_SCREEN, runSteps: waitForCode, variants: ["narrow", "stress"] }),
	addPickup({
		name: "active-offline",
		...PICKUP_SCREEN,
		async runSteps(page) {
			await waitForCode(page)
			await page.evaluate(() => najmaPreview.services.networkMonitor.setConnected(false))
		},
	}),
	addPickup({
		name: "active-no-location",
		...PICKUP_SCREEN,
		runSteps: (page) =>
			page.evaluate(() => {
				najmaPreview.services.locationProvider.setErrorCode("location-denied")
				najmaPreview.services.dismissalSimulator.setFaults({ isMapFailing: true })
			}),
	}),
	addPickup({ name: "active-locked", ...PICKUP_SCREEN, runSteps: parentPickup.lockCode }),
	addPickup({ name: "add-sibling", ...PICKUP_SCREEN, runSteps: (page) => tapButton(page, "Add sibling") }),
	addPickup({ name: "large-code", ...PICKUP_SCREEN, runSteps: (page) => tapButton(page, /^Handover code/) }),
	addPickup({ name: "cancel", ...PICKUP_SCREEN, runSteps: (page) => tapButton(page, /^Cancel$/) }),
	addPickup({ name: "following-owner", ...PICKUP_SCREEN, runSteps: waitForCode }, guardianPickup),
	addPickup({ name: "following-guardian", account: "guardian", path: "pickup" }),
	{ name: "history", account: "parent", path: "pickups", variants: ["empty", "narrow", "stress"] },
	{ name: "receipt", account: "parent", path: "pickups/sara_pickup0", variants: ["narrow", "stress"] },
	{ name: "receipt-cancelled", account: "parent", path: "pickups/sara_pickup3" },
	addPickup({
		name: "queue",
		account: "officer",
		path: "dismissal",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	}),
	{
		name: "handover-log",
		account: "officer",
		path: "dismissal",
		runSteps: (page) => page.getByRole("tab", { name: "Handed over" }).click(),
	},
	{ name: "scanner", ...SCANNER_SCREEN, variants: ["narrow", "stress"] },
	{
		name: "scanner-denied",
		...SCANNER_SCREEN,
		runSteps: (page) =>
			page.evaluate(() => najmaPreview.services.dismissalSimulator.setFaults({ isCameraDenied: true })),
	},
	addPickup({ name: "handover", ...SCANNER_SCREEN, runSteps: scanCode, variants: ["narrow", "stress"] }),
	addPickup({
		name: "handover-wrong-code",
		...SCANNER_SCREEN,
		async runSteps(page) {
			await scanCode(page)
			await page.getByLabel("Handover code").fill("000000")
			await tapButton(page, "Confirm handover")
		},
	}),
	addPickup({
		name: "handover-locked",
		...SCANNER_SCREEN,
		async runSteps(page) {
			await scanCode(page)
			await parentPickup.lockCode()
		},
	}),
	addPickup({
		name: "handover-done",
		...SCANNER_SCREEN,
		async runSteps(page) {
			await scanCode(page)
			await tapButton(page, "Confirm handover")
		},
	}),
	{ name: "handover-repeated", account: "officer", path: "handovers/sara_pickup0" },
]
