import type { Page } from "playwright-core"
import { type Scenario, tapButton } from "../scenario"

function fillField(page: Page, label: string, text: string): Promise<void> {
	return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text)
}

async function submitInvalidSignUp(page: Page): Promise<void> {
	await tapButton(page, "Create an account")
	await fillField(page, "Full name", "Sara Haddad")
	await fillField(page, "Email", "sara@example")
	await fillField(page, "Phone", "+966 50 123 4567")
	await fillField(page, "Password", "1234")
	await page.getByRole("checkbox").click()
	await tapButton(page, "Create account")
}

async function requestPasswordReset(page: Page): Promise<void> {
	await fillField(page, "Email", "sara@example.com")
	await tapButton(page, "Forgot your password?")
	await tapButton(page, "Send the link")
}

export const scenarios: Scenario[] = [
	{ name: "welcome", variants: ["narrow", "stress"] },
	{ name: "sign-up-errors", runSteps: submitInvalidSignUp, variants: ["narrow", "stress"] },
	{ name: "staff-sign-up", runSteps: (page) => tapButton(page, "I work at a school") },
	{ name: "sign-in", path: "sign-in", variants: ["offline"] },
	{ name: "reset-password", path: "sign-in", runSteps: (page) => tapButton(page, "Forgot your password?") },
	{ name: "reset-link-sent", path: "sign-in", runSteps: requestPasswordReset },
	{
		name: "child-sign-in",
		path: "child-sign-in",
		runSteps: (page) => fillField(page, "Six-digit code", "0482"),
		variants: ["narrow", "stress"],
	},
	{ name: "profile", account: "parent", path: "settings/profile" },
	{ name: "change-password", account: "parent", path: "settings/password" },
	{ name: "licences", account: "parent", path: "settings/licences" },
	{
		name: "delete-account",
		account: "parent",
		path: "settings/delete-account",
		variants: ["narrow", "stress"],
	},
	{ name: "sign-out", account: "layla", path: "me", runSteps: (page) => tapButton(page, "Sign out") },
]
