import { childrenCollection } from "@najma/domain"
import type { Page } from "playwright-core"
import { SEED_ACCOUNTS } from "../../seed/accounts"
import { createSeedContext } from "../../seed/seedContext"
import type { Scenario } from "../scenario"
import { overrideDocument, restoreSeed } from "../seedOverride"

async function showBirthdayCard(page: Page): Promise<void> {
	// 2020 is a leap year, so it has every month and day.
	const birthDate = `2020${createSeedContext().today.slice(4)}`
	await overrideDocument(childrenCollection, SEED_ACCOUNTS.omar.id, { birthDate })
	await page.getByText("Happy birthday").waitFor()
}

export const scenarios: Scenario[] = [
	{
		name: "dashboard",
		account: "parent",
		variants: ["tall", "narrow", "wide", "stress", "loading", "empty", "error", "offline"],
	},
	{ name: "guardian-dashboard", account: "guardian" },
	{ name: "birthday", account: "parent", runSteps: showBirthdayCard, revertSteps: restoreSeed },
	{ name: "birthday-child", account: "omar", runSteps: showBirthdayCard, revertSteps: restoreSeed },
	{ name: "first-run", account: "newParent" },
	{ name: "child-school", account: "layla", path: "school", variants: ["narrow", "stress"] },
	{ name: "admin", account: "admin" },
	{ name: "teacher", account: "teacher", variants: ["narrow", "stress"] },
	{ name: "clerk", account: "clerk" },
	{ name: "librarian", account: "librarian" },
	{ name: "officer", account: "officer" },
]
