import { loginCodesCollection } from "@najma/domain"
import type { Page } from "playwright-core"
import { createLocalContext } from "../../emulators/localServer"
import { getSeedJoinCode } from "../../seed/school"
import { type Scenario, tapButton } from "../scenario"

const LAYLA_PATH = "children/sara_layla"

async function enterJoinCode(page: Page): Promise<void> {
	await page.getByLabel("School join code").fill(await getSeedJoinCode(createLocalContext()))
	await page.getByRole("radio", { name: "4B" }).click()
}

export const scenarios: Scenario[] = [
	{
		name: "settings",
		account: "parent",
		path: "settings",
		variants: ["tall", "narrow", "stress", "offline"],
	},
	{ name: "settings-guardian", account: "guardian", path: "settings" },
	{ name: "settings-admin", account: "admin", path: "settings" },
	{ name: "settings-not-enrolled", account: "pendingParent", path: "settings" },
	{ name: "me", account: "layla", path: "me", variants: ["narrow", "stress"] },
	{ name: "add-child", account: "newParent", path: "add-child", variants: ["narrow", "stress"] },
	{ name: "add-child-school", account: "newParent", path: "add-child", runSteps: enterJoinCode },
	{ name: "child", account: "parent", path: LAYLA_PATH, variants: ["loading", "error"] },
	{
		name: "child-code",
		account: "parent",
		path: "children/sara_noor",
		runSteps: (page) => tapButton(page, "Get a sign-in code"),
		revertSteps: () => createLocalContext().database.deleteWhere(loginCodesCollection, "id", "sara_noor"),
		variants: ["narrow", "stress"],
	},
	{ name: "child-pending", account: "pendingParent", path: "children/lina_hana" },
	{ name: "child-declined", account: "pendingParent", path: "children/lina_sami" },
	{ name: "correct-request", account: "pendingParent", path: "children/lina_sami/edit" },
	{ name: "edit-child", account: "parent", path: `${LAYLA_PATH}/edit` },
	{ name: "change-school", account: "parent", path: `${LAYLA_PATH}/school` },
	{
		name: "revoke-sessions",
		account: "parent",
		path: LAYLA_PATH,
		runSteps: (page) => tapButton(page, "Sign out everywhere"),
	},
	{
		name: "remove-child",
		account: "parent",
		path: LAYLA_PATH,
		runSteps: (page) => tapButton(page, "Remove Layla"),
	},
	{ name: "guardians", account: "parent", path: "guardians", variants: ["loading", "empty", "error"] },
	{
		name: "invite-guardian",
		account: "parent",
		path: "guardians",
		runSteps: (page) => tapButton(page, "Invite a guardian"),
	},
	{
		name: "invitation",
		account: "parent",
		path: "guardians",
		runSteps: (page) => tapButton(page, "dina@najma.test"),
		variants: ["narrow", "stress"],
	},
	{
		name: "remove-guardian",
		account: "parent",
		path: "guardians",
		runSteps: (page) => tapButton(page, "Remove Karim"),
	},
	{
		name: "leave-family",
		account: "guardian",
		path: "settings",
		runSteps: (page) => tapButton(page, /Leave/),
	},
	{ name: "join-family", account: "newParent", path: "join-family" },
]
