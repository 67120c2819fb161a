import { randomUUID } from "node:crypto"
import { AppError, loginCodesCollection, usersCollection } from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import { openBrowserAsync } from "expo-web-browser"
import { listAuthEmails } from "../../dev/scripts/authEmails"
import { submitSignUpForm } from "../support/authInteractions"
import { createEmptyTestFamily, createTestFamily, TEST_PASSWORD } from "../support/builders"
import { createBareAuthUser } from "../support/familyBuilders"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }))

const server = connectAppServer()

async function submitSignInForm(email: string | null, password: string) {
	await fillField("Email", email!)
	await fillField("Password", password)
	await pressButton("Sign in")
}

function waitForEmail(email: string | null, requestType: string) {
	return waitFor(async () =>
		expect(await listAuthEmails()).toContainEqual(expect.objectContaining({ email, requestType })),
	)
}

describe("sign-up", () => {
	it("opens the terms in the in-app browser, in the app's language", async () => {
		await renderApp({ language: "ar" })
		await pressButton("إنشاء حساب")

		await pressRole("link", "الشروط وسياسة الخصوصية")

		const [url] = jest.mocked(openBrowserAsync).mock.lastCall!
		expect(await (await fetch(url)).text()).toContain("<h1>شروط الاستخدام</h1>")
	})

	it("leads new staff to joining a school", async () => {
		await renderApp()
		await pressButton("I work at a school")

		await submitSignUpForm({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD })

		expect(await screen.findByText("Join my school")).toBeVisible()
	})

	it("sends a verification email", async () => {
		const email = `${randomUUID()}@example.com`
		await renderApp()
		await pressButton("Create an account")

		await submitSignUpForm({ email, password: TEST_PASSWORD })

		await screen.findByText("Add your first child")
		await waitForEmail(email, "VERIFY_EMAIL")
	})

	it("says when the email already has an account", async () => {
		const { email } = await createBareAuthUser(server)
		await renderApp()
		await pressButton("Create an account")

		await submitSignUpForm({ email, password: TEST_PASSWORD })

		expect(await screen.findByText("This email already has an account. Sign in instead.")).toBeVisible()
	})

	it("finishes without a second form when saving the profile is retried", async () => {
		const { services } = await renderApp()
		jest.spyOn(services.backend, "invokeCallable").mockRejectedValueOnce(new AppError("network", "timeout"))
		await pressButton("Create an account")
		await submitSignUpForm({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD })

		await pressButton("Retry")

		expect(await screen.findByText("Add your first child")).toBeVisible()
	})

	it("resumes at the next sign-in after an interruption", async () => {
		const { email } = await createBareAuthUser(server)
		await renderApp({ path: "sign-in" })
		await submitSignInForm(email, TEST_PASSWORD)
		await fillField("Full name", "Sara Haddad")
		await fillField("Phone", "0501234567")

		await pressButton("Finish signing up")

		expect(await screen.findByText("Add your first child")).toBeVisible()
	})
})

describe("sign-in", () => {
	it("shows an inline error for a wrong password", async () => {
		const { email } = await createBareAuthUser(server)
		await renderApp({ path: "sign-in" })

		await submitSignInForm(email, "wrong-password")

		expect(await screen.findByText("That email and password don’t match.")).toBeVisible()
	})

	it("sends a reset link to the email already typed", async () => {
		const { email } = await createBareAuthUser(server)
		await renderApp({ path: "sign-in" })
		await fillField("Email", email)
		await pressButton("Forgot your password?")

		await pressButton("Send the link")

		await screen.findByText("Check your email")
		await waitForEmail(email, "PASSWORD_RESET")
	})
})

describe("child sign-in", () => {
	async function createChildWithCode() {
		const { parent, child } = await createTestFamily(server)
		const { loginCode } = await server.callFunction(parent, "issueLoginCode", { childId: child.id })
		return { parent, child, loginCode }
	}

	it("opens the child's app for a code typed in Arabic-Indic digits", async () => {
		const { loginCode } = await createChildWithCode()
		await renderApp({ path: "child-sign-in" })

		await fillField(
			"Six-digit code",
			loginCode.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩".charAt(Number(digit))),
		)

		expect(await screen.findByRole("tab", { name: "Me" })).toBeVisible()
	})

	it("opens the child's app once the owner allows a waiting sign-in", async () => {
		const { parent, child, loginCode } = await createChildWithCode()
		await server.updateDocument(loginCodesCollection, child.id, { status: "awaitingOwner" })
		await renderApp({ path: "child-sign-in" })
		await fillField("Six-digit code", loginCode)
		await screen.findByText("Waiting for your parent")

		await server.callFunction(parent, "decideChildLogin", { childId: child.id, isAllowed: true })

		expect(await screen.findByRole("tab", { name: "Me" })).toBeVisible()
	})

	it.each([
		["a wrong code", false, /That code didn’t work/],
		["an unreachable server", true, /We couldn’t reach Najma/],
	])("shows an inline error instead of a session for %s", async (_cause, isOffline, expectedMessage) => {
		const { services } = await renderApp({ path: "child-sign-in", isOffline })

		await fillField("Six-digit code", "048 213")

		expect(await screen.findByText(expectedMessage)).toBeVisible()
		expect(services.auth.currentUser).toBeNull()
	})

	it("returns to Welcome with the reason when the owner signs the child out everywhere", async () => {
		const { parent, child } = await createTestFamily(server)
		await renderApp({ user: child, path: "me" })
		await screen.findByText("Layla Haddad")

		await server.callFunction(parent, "revokeChildSessions", { childId: child.id })

		expect(await screen.findByRole("button", { name: "I’m a child with a code" })).toBeVisible()
		expect(screen.getByText(/Your parent signed you out/)).toBeOnTheScreen()
	})
})

describe("account settings", () => {
	it("accepts a changed password at the next sign-in", async () => {
		const { parent } = await createEmptyTestFamily(server)
		await renderApp({ user: parent, path: "settings/password" })
		await fillField("Current password", TEST_PASSWORD)
		await fillField("New password", "new-password-2")
		await pressButton("Save")
		await screen.findByText("Password changed")
		await renderApp()
		await pressButton("Sign in")

		await submitSignInForm(parent.email, "new-password-2")

		expect(await screen.findByText("Add your first child")).toBeVisible()
	})

	it("names the remaining balance before an account is deleted", async () => {
		const { parent } = await createTestFamily(server, { child: { walletMinor: 700, savingsMinor: 300 } })

		await renderApp({ user: parent, path: "settings/delete-account" })

		expect(await screen.findByText(/Your wallets still hold SAR\s10\.00/)).toBeVisible()
	})

	it("refuses to delete the account for a wrong password", async () => {
		const { parent } = await createEmptyTestFamily(server)
		await renderApp({ user: parent, path: "settings/delete-account" })
		await fillField("Password", "wrong-password")

		await pressButton("Delete my account")

		expect(await screen.findByText("That isn’t your password")).toBeVisible()
	})

	it("deletes the account for the right password", async () => {
		const { parent } = await createEmptyTestFamily(server)
		await renderApp({ user: parent, path: "settings/delete-account" })
		await fillField("Password", TEST_PASSWORD)

		await pressButton("Delete my account")

		await screen.findByRole("button", { name: "Create an account" })
		expect(await server.database.find(usersCollection, parent.id)).toBeNull()
	})
})
