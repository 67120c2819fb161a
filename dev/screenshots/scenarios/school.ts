import { childrenCollection, enrollmentsCollection, getEnrollmentChild } from "@najma/domain"
import type { Page } from "playwright-core"
import { createLocalContext } from "../../emulators/localServer"
import { SEED_ACCOUNTS } from "../../seed/accounts"
import { getSeedJoinCode } from "../../seed/school"
import { type Scenario, tapButton } from "../scenario"
import { overrideDocument, restoreSeed } from "../seedOverride"

async function openLocationStep(page: Page): Promise<void> {
	await page.getByLabel("Name in English").fill("Al Rawabi School")
	await page.getByLabel("Name in Arabic").fill("مدرسة الروابي")
	await tapButton(page, "Next")
}

async function openYearStep(page: Page): Promise<void> {
	await openLocationStep(page)
	await page.getByLabel("Latitude").fill("24.7")
	await page.getByLabel("Longitude").fill("46.6")
	await tapButton(page, "Next")
}

async function submitJoinCode(page: Page): Promise<void> {
	await page.getByLabel("School join code").fill(await getSeedJoinCode(createLocalContext()))
	await tapButton(page, "Find school")
}

/** Gives the pending request an enrolled student's details and an unverified email. */
async function overrideEnrollment(page: Page): Promise<void> {
	const student = await createLocalContext().database.get(childrenCollection, SEED_ACCOUNTS.layla.id)
	await overrideDocument(enrollmentsCollection, "lina_hana", {
		child: getEnrollmentChild(student),
		parent: { name: SEED_ACCOUNTS.pendingParent.name, email: "unverified@najma.test", phone: null },
	})
	await page.getByText(student.name).filter({ visible: true }).nth(1).waitFor()
}

function tapButtons(...names: RegExp[]): Scenario["runSteps"] {
	return async (page) => {
		for (const name of names) await tapButton(page, name)
	}
}

const SETTINGS = { account: "admin", path: "school/settings" } as const
const REGISTRATION = { account: "newStaff", path: "school/register" } as const

export const scenarios: Scenario[] = [
	{ name: "entry-start", account: "newStaff", variants: ["narrow", "stress"] },
	{ name: "entry-join", account: "newStaff", path: "school/join" },
	{ name: "entry-join-confirm", account: "newStaff", path: "school/join", runSteps: submitJoinCode },
	{ name: "entry-waiting", account: "pendingStaff" },
	{ name: "entry-register", ...REGISTRATION, variants: ["tall"] },
	{ name: "entry-register-location", ...REGISTRATION, runSteps: openLocationStep },
	{ name: "entry-register-year", ...REGISTRATION, runSteps: openYearStep },

	{
		name: "class",
		account: "teacher",
		path: "class?grade=4B",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{ name: "student", account: "teacher", path: "students/sara_layla", variants: ["narrow", "stress"] },
	{
		name: "student-behaviour",
		account: "teacher",
		path: "students/sara_layla",
		runSteps: (page) => page.getByRole("tab", { name: "Behaviour" }).click(),
	},
	{
		name: "student-menu",
		account: "admin",
		path: "students/sara_layla",
		runSteps: tapButtons(/Move or withdraw/),
	},
	{
		name: "student-withdraw",
		account: "admin",
		path: "students/sara_layla",
		runSteps: tapButtons(/Move or withdraw/, /Withdraw from/),
	},
	{ name: "enrollments", account: "teacher", path: "enrollments", variants: ["empty", "narrow", "stress"] },
	{
		name: "enrollments-warnings",
		account: "teacher",
		path: "enrollments",
		runSteps: overrideEnrollment,
		revertSteps: restoreSeed,
	},
	{ name: "enrollments-decline", account: "teacher", path: "enrollments", runSteps: tapButtons(/^Decline/) },

	{ name: "settings", ...SETTINGS, variants: ["tall", "narrow", "stress"] },
	{ name: "settings-code", ...SETTINGS, runSteps: tapButtons(/^Replace/) },
	{ name: "settings-details", ...SETTINGS, runSteps: tapButtons(/^Name and hours/) },
	{ name: "settings-grades", ...SETTINGS, runSteps: tapButtons(/^Grades/, /^Add grades/) },
	{ name: "settings-location", ...SETTINGS, runSteps: tapButtons(/^Location/) },
	{ name: "settings-subjects", ...SETTINGS, runSteps: tapButtons(/^Subjects/) },
	{ name: "settings-terms", ...SETTINGS, runSteps: tapButtons(/^Terms/, /^Term 2/) },
	{ name: "settings-limit", ...SETTINGS, runSteps: tapButtons(/^Daily spending/) },
	{ name: "admin-staff", account: "admin", path: "staff", variants: ["stress"] },
	{
		name: "admin-staff-request",
		account: "admin",
		path: "staff/reem",
		runSteps: (page) => page.getByRole("checkbox", { name: "Teacher" }).click(),
	},
	{ name: "admin-students", account: "admin", path: "students" },
	{ name: "admin-move", account: "admin", path: "move-students/4B", variants: ["empty"] },
]
