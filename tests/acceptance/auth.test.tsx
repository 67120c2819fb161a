import { randomUUID } from "node:crypto"
import { screen } from "@testing-library/react-native"
import { submitSignUpForm } from "../support/authInteractions"
import { TEST_PASSWORD } from "../support/builders"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const INVALID_CREDENTIALS = { email: "sara@example", password: "1234" }

describe("acceptance check 1: signing up with an invalid email and a 4-character password", () => {
	it("shows each field its own error", async () => {
		await renderApp()
		await pressButton("Create an account")

		await submitSignUpForm(INVALID_CREDENTIALS)

		expect(await screen.findByText("Enter an email like name@example.com")).toBeVisible()
		expect(screen.getByText("Password needs 8+ characters")).toBeVisible()
		expect(screen.getAllByRole("alert")).toHaveLength(2)
	})

	it("creates no account", async () => {
		await renderApp()
		await pressButton("Create an account")

		await submitSignUpForm(INVALID_CREDENTIALS)

		await screen.findAllByRole("alert")
		await expect(connectAppServer().auth.getUserByEmail("sara@example")).rejects.toMatchObject({
			code: "auth/user-not-found",
		})
	})
})

describe("acceptance check 2: a parent with no children", () => {
	it("sees “Add your first child” on the dashboard after signing up", async () => {
		await renderApp()
		await pressButton("Create an account")

		await submitSignUpForm({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD })

		expect(await screen.findByRole("heading", { name: "Add your first child" })).toBeVisible()
		expect(screen.getByRole("tab", { name: "Home" })).toBeSelected()
	})
})
