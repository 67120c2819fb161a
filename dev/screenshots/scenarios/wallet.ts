import type { Collection, CurrencyCode, User } from "@najma/domain"
import type { Page } from "playwright-core"
import { SEED_ACCOUNTS } from "../../seed/accounts"
import { type Scenario, tapButton } from "../scenario"

async function submitAmount(
	page: Page,
	openLabel: string | RegExp,
	amountText: string,
	submitLabel: string | RegExp,
): Promise<void> {
	await tapButton(page, openLabel)
	await page.getByLabel("Amount").fill(amountText)
	await tapButton(page, submitLabel)
}

async function openLowBalanceSheet(page: Page): Promise<void> {
	await submitAmount(page, "Send money to Layla", "2000", /^Send money$/)
	await page.getByText("Balance too low").waitFor()
}

async function disableCardPayments(page: Page): Promise<void> {
	await page.evaluate(() => (najmaPreview.services.paymentGateway.isAvailable = false))
}

function setGuardianCurrency(page: Page, currency: CurrencyCode | null): Promise<void> {
	return page.evaluate(
		({ userId, fields }) =>
			najmaPreview.services.backend.updateDocument({ name: "users" } as Collection<User>, userId, fields),
		{ userId: SEED_ACCOUNTS.guardian.id, fields: { currency } },
	)
}

export const scenarios: Scenario[] = [
	{
		name: "parent",
		account: "parent",
		path: "wallet",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{ name: "no-children", account: "newParent", path: "wallet" },
	{
		name: "top-up",
		account: "parent",
		path: "wallet",
		runSteps: (page) => tapButton(page, "Top up"),
		variants: ["narrow", "stress"],
	},
	{
		name: "top-up-checkout",
		account: "parent",
		path: "wallet",
		async runSteps(page) {
			await submitAmount(page, "Top up", "50", "Continue to payment")
			await page.getByText("Approve payment").waitFor()
		},
	},
	{
		name: "top-up-cancelled",
		account: "parent",
		path: "wallet",
		async runSteps(page) {
			await submitAmount(page, "Top up", "50", "Continue to payment")
			await tapButton(page, "Cancel payment")
			await page.getByText("You cancelled").waitFor()
		},
	},
	{
		name: "top-up-unavailable",
		account: "parent",
		path: "wallet",
		runSteps: (page) => disableCardPayments(page).then(() => tapButton(page, "Top up")),
	},
	{ name: "withdraw", account: "parent", path: "wallet", runSteps: (page) => tapButton(page, "Withdraw") },
	{
		name: "transfer",
		account: "parent",
		path: "wallet",
		runSteps: (page) => tapButton(page, "Send money to Layla"),
	},
	{
		name: "low-balance",
		account: "parent",
		path: "wallet",
		runSteps: openLowBalanceSheet,
		variants: ["narrow", "stress"],
	},
	{
		name: "low-balance-unavailable",
		account: "parent",
		path: "wallet",
		runSteps: (page) => disableCardPayments(page).then(() => openLowBalanceSheet(page)),
	},
	{
		name: "low-child-balance",
		account: "parent",
		path: "wallet/child",
		async runSteps(page) {
			await submitAmount(page, /^Save$/, "400", "Put into savings")
			await page.getByText("Balance too low").waitFor()
		},
	},
	{
		name: "display-currency",
		account: "guardian",
		path: "wallet",
		runSteps: (page) => setGuardianCurrency(page, "KWD"),
		revertSteps: (page) => setGuardianCurrency(page, null),
		variants: ["narrow", "stress"],
	},
	{ name: "child-for-owner", account: "parent", path: "wallet/child", variants: ["narrow", "stress"] },
	{ name: "child-for-guardian", account: "guardian", path: "wallet" },
	{
		name: "child",
		account: "layla",
		path: "wallet",
		variants: ["loading", "empty", "error", "narrow", "stress"],
	},
	{ name: "savings-move", account: "layla", path: "wallet", runSteps: (page) => tapButton(page, /^Save$/) },
	{
		name: "savings-menu",
		account: "layla",
		path: "wallet",
		runSteps: (page) => tapButton(page, /Roller skates/),
	},
	{
		name: "savings-end",
		account: "layla",
		path: "wallet",
		runSteps: (page) => tapButton(page, /Roller skates/).then(() => tapButton(page, "End this goal")),
	},
	{ name: "savings-new", account: "omar", path: "wallet/savings-goal" },
	{ name: "currency", account: "parent", path: "currency", variants: ["tall"] },
	{ name: "office", account: "admin", path: "office", variants: ["empty"] },
	{
		name: "office-history",
		account: "admin",
		path: "office",
		runSteps: (page) => page.getByRole("tab", { name: "History" }).click(),
		variants: ["narrow", "stress"],
	},
	{
		name: "office-payout",
		account: "admin",
		path: "office",
		runSteps: (page) => tapButton(page, /Requested/),
	},
	{ name: "office-students", account: "admin", path: "office/deposit" },
	{
		name: "office-deposit",
		account: "admin",
		path: "office/deposit",
		runSteps: (page) => tapButton(page, /Layla Haddad/),
	},
]
