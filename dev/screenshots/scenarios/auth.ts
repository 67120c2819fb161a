import { DEEP_LINK_PREFIX, loginCodesCollection } from "@najma/domain"
import type { Page } from "playwright-core"
import { getSeedEmail, SEED_ACCOUNTS, SEED_PASSWORD } from "../../seed/accounts"
import { createSeedContext } from "../../seed/seedContext"
import { type Scenario, tapButton } from "../scenario"

const { parent, pendingParent, omar } = SEED_ACCOUNTS
const INTERRUPTED_USER_ID = "interrupted"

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

/** Signs in as a new Auth user who has no profile. */
async function resumeSignUp(page: Page): Promise<void> {
	const email = getSeedEmail(INTERRUPTED_USER_ID)
	await createSeedContext().auth.createUser({ uid: INTERRUPTED_USER_ID, email, password: SEED_PASSWORD })
	await fillField(page, "Email", email)
	await fillField(page, "Password", SEED_PASSWORD)
	await tapButton(page, "Sign in")
	await page.getByLabel("Full name").waitFor()
}

/** Returns a code of Omar's that needs the owner's approval. */
async function issueAwaitingCode(): Promise<string> {
	const { callFunction, database } = createSeedContext()
	const { loginCode } = await callFunction(parent, "issueLoginCode", { childId: omar.id })
	await database.updateWhere(loginCodesCollection, "id", omar.id, { status: "awaitingOwner" })
	return loginCode
}

function deleteAwaitingCode(): Promise<void> {
	return createSeedContext().database.deleteWhere(loginCodesCollection, "id", omar.id)
}

/** The app reads `emailVerified` at sign-in, so this scenario changes it first and then signs in itself. */
function buildUnverifiedScenario(name: string, path: string): Scenario {
	return {
		name,
		async runSteps(page) {
			await createSeedContext().auth.updateUser(pendingParent.id, { emailVerified: false })
			await page.evaluate((link) => najmaPreview.services.pushGateway.tapPush(link), DEEP_LINK_PREFIX + path)
			await page.evaluate((userId) => najmaPreview.switchAccount(userId), pendingParent.id)
			await page
				.getByText(/Open the link we sent/)
				.filter({ visible: true })
				.waitFor()
		},
		revertSteps: () => createSeedContext().auth.updateUser(pendingParent.id, { emailVerified: true }),
	}
}

export const scenarios: Scenario[] = [
	{ name: "welcome", variants: ["narrow", "stress"] },
	{ name: "sign-up-errors", runSteps: submitInvalidSignUp, variants: ["narrow", "stress"] },
	{ name: "staff-sign-up", runSteps: (page) => tapButton(page, "I work at a school") },
	{
		name: "sign-up-resumed",
		path: "sign-in",
		runSteps: resumeSignUp,
		revertSteps: () => createSeedContext().auth.deleteUser(INTERRUPTED_USER_ID),
	},
	buildUnverifiedScenario("verify-email", "settings"),
	buildUnverifiedScenario("verify-email-child", "children/lina_hana"),
	{ name: "sign-in", path: "sign-in", variants: ["offline"] },
	{ name: "reset-password", path: "sign-in", runSteps: (page) => tapButton(page, "Forgot your password?") },
	{ name: "reset-link-sent", path: "sign-in", runSteps: requestPasswordReset },
	{
		name: "child-sign-in",
		path: "child-sign-in",
		runSteps: (page) => fillField(page, "Six-digit code", "0482"),
		variants: ["narrow", "stress"],
	},
	{
		name: "child-sign-in-waiting",
		path: "child-sign-in",
		async runSteps(page) {
			await fillField(page, "Six-digit code", await issueAwaitingCode())
			await page.getByText("Waiting for your parent").waitFor()
		},
		revertSteps: deleteAwaitingCode,
	},
	{
		name: "child-sign-in-approval",
		account: "parent",
		path: `children/${omar.id}`,
		async runSteps(page) {
			await issueAwaitingCode()
			await page.getByRole("button", { name: "Allow", exact: true }).waitFor()
		},
		revertSteps: deleteAwaitingCode,
		variants: ["stress"],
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
