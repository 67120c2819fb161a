import { randomUUID } from "node:crypto"
import type { Locator, Page } from "playwright-core"

type Role = Parameters<Page["getByRole"]>[0]

/** Excludes the navigation stack's earlier screens, which stay mounted. */
export function getVisibleByRole(page: Page, role: Role, name: string | RegExp): Locator {
	return page.getByRole(role, { name, exact: true }).filter({ visible: true })
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
	return getVisibleByRole(page, "button", name).click()
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await getVisibleByRole(page, "textbox", label).fill(value)
	}
}

async function submitSignUp(page: Page, name: string): Promise<void> {
	await fillFields(page, {
		"Full name": name,
		Email: `${randomUUID()}@example.com`,
		Phone: "+966 50 123 4567",
		Password: "correct horse battery",
	})
	await getVisibleByRole(page, "checkbox", "I accept the terms and privacy policy").click()
	await pressButton(page, "Create account")
}

export async function registerSchool(page: Page): Promise<void> {
	await pressButton(page, "I work at a school")
	await submitSignUp(page, "Huda Salem")
	await pressButton(page, "Register my school")
	await fillFields(page, { "Name in English": "Al Noor School", "Name in Arabic": "مدرسة النور" })
	await pressButton(page, "Next")
	await fillFields(page, { Latitude: "24.7136", Longitude: "46.6753" })
	await pressButton(page, "Next")
	await pressButton(page, "Register school")
}

export async function readJoinCode(page: Page): Promise<string> {
	await pressButton(page, /^School settings/)
	return page
		.getByText(/^\W?[A-Z\d]{4}\s[A-Z\d]{4}\W?$/)
		.filter({ visible: true })
		.innerText()
}

export async function signUpParent(page: Page): Promise<void> {
	await pressButton(page, "Create an account")
	await submitSignUp(page, "Sara Nasser")
}

export async function addChild(page: Page, name: string, joinCode: string): Promise<void> {
	await pressButton(page, "Add a child")
	await fillFields(page, { "Child’s full name": name, "School join code": joinCode })
	await pressButton(page, /^Birth date/)
	await fillFields(page, { "Picker value": `${new Date().getFullYear() - 9}-03-14` })
	await pressButton(page, "Done")
	await getVisibleByRole(page, "radio", /^4/).first().click()
	await pressButton(page, "Add child")
}

export async function issueLoginCode(page: Page, childName: string): Promise<string> {
	await getVisibleByRole(page, "tab", "Settings").click()
	await pressButton(page, new RegExp(`^${childName}`))
	await pressButton(page, "Get a sign-in code")
	const loginCode = await page.getByLabel(/^Sign-in code:/).innerText()
	await pressButton(page, "Back")
	return loginCode.replace(/\s/g, "")
}

export async function signInChild(page: Page, loginCode: string): Promise<void> {
	await pressButton(page, "I’m a child with a code")
	await fillFields(page, { "Six-digit code": loginCode })
}

export async function createTask(page: Page, title: string, starCount: number): Promise<void> {
	await getVisibleByRole(page, "tab", "Tasks").click()
	await pressButton(page, "Add a task")
	await fillFields(page, { Title: title, "Number of stars": String(starCount) })
	await pressButton(page, "Create task")
}

export function markTaskDone(page: Page, title: string): Promise<void> {
	return pressButton(page, `Mark done: ${title}`)
}

export async function approveTask(page: Page, title: string): Promise<void> {
	await getVisibleByRole(page, "tab", "Home").click()
	await pressButton(page, `Approve: ${title}`)
}

export function dismissCelebration(page: Page): Promise<void> {
	return pressButton(page, "Yay!")
}
