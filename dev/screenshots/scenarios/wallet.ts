import {
	cashTransactionsCollection,
	childrenCollection,
	getParentWalletId,
	parentWalletsCollection,
	savingsGoalsCollection,
	schoolsCollection,
	usersCollection,
} from "@najma/domain"
import type { Page } from "playwright-core"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "../../seed/accounts"
import { createSeedContext } from "../../seed/seedContext"
import { type Scenario, tapButton } from "../scenario"
import { addTemporaryDocument, overrideDocument, restoreSeed } from "../seedOverride"

const { parent, guardian, layla, noor } = SEED_ACCOUNTS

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

async function approveUnfundedTask(page: Page): Promise<void> {
	const { familyId } = await createSeedContext().database.get(childrenCollection, layla.id)
	await overrideDocument(parentWalletsCollection, getParentWalletId(familyId, SEED_SCHOOL_ID), {
		balanceMinor: 500,
	})
	await tapButton(page, "Approve: Help wash the car")
	await page.getByText("Balance too low").waitFor()
}

async function reachSavingsGoal(page: Page): Promise<void> {
	const { savingsMinor } = await createSeedContext().database.get(childrenCollection, layla.id)
	await overrideDocument(savingsGoalsCollection, layla.id, { targetMinor: savingsMinor })
	await page.getByRole("button", { name: "Collect" }).waitFor()
}

async function addSecondSchool(page: Page): Promise<void> {
	const seededSchool = await createSeedContext().database.get(schoolsCollection, SEED_SCHOOL_ID)
	const school = { ...seededSchool, id: "second_school", name: { en: "Al Rowad School", ar: "مدرسة الرواد" } }
	await addTemporaryDocument(schoolsCollection, school)
	await overrideDocument(childrenCollection, noor.id, { schoolId: school.id })
	await page.getByRole("radio", { name: school.name.en }).waitFor()
}

async function addPayoutRequest(page: Page): Promise<void> {
	const { familyId } = await createSeedContext().database.get(childrenCollection, layla.id)
	await addTemporaryDocument(cashTransactionsCollection, {
		id: "screenshot",
		familyId,
		schoolId: SEED_SCHOOL_ID,
		ownerId: parent.id,
		ownerName: parent.name,
		kind: "payout",
		status: "requested",
		amountMinor: 7500,
		currency: "SAR",
		staffId: null,
		updatedAt: new Date().toISOString(),
	})
	await page.getByText("set aside for you").waitFor()
}

export const scenarios: Scenario[] = [
	{
		name: "parent",
		account: "parent",
		path: "wallet",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{
		name: "two-schools",
		account: "parent",
		path: "wallet",
		runSteps: addSecondSchool,
		revertSteps: restoreSeed,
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
		name: "withdraw-requested",
		account: "parent",
		path: "wallet",
		runSteps: addPayoutRequest,
		revertSteps: restoreSeed,
	},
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
		name: "low-balance-guardian",
		account: "guardian",
		path: "approvals",
		runSteps: approveUnfundedTask,
		revertSteps: restoreSeed,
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
		async runSteps(page) {
			await overrideDocument(usersCollection, guardian.id, { currency: "KWD" })
			await page.getByText("KWD", { exact: true }).waitFor()
		},
		revertSteps: restoreSeed,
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
	{
		name: "savings-reached",
		account: "layla",
		path: "wallet",
		runSteps: reachSavingsGoal,
		revertSteps: restoreSeed,
	},
	{
		name: "savings-collect",
		account: "layla",
		path: "wallet",
		runSteps: (page) => reachSavingsGoal(page).then(() => tapButton(page, "Collect")),
		revertSteps: restoreSeed,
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
