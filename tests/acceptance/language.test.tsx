import { screen } from "@testing-library/react-native"
import { createEmptyTestFamily } from "../support/builders"
import { fillField, pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

describe("acceptance check 9: switching to Arabic", () => {
	it("mirrors the layout at once", async () => {
		await renderApp()

		await pressButton("العربية")

		expect(screen.getByTestId("app-root")).toHaveStyle({ direction: "rtl" })
	})

	it("changes the text at once", async () => {
		const { parent } = await createEmptyTestFamily(connectAppServer())
		await renderApp({ user: parent, path: "settings" })

		await pressButton("العربية")

		expect(screen.getByRole("heading", { name: "الإعدادات" })).toBeVisible()
	})

	it("keeps the input of a half-filled form", async () => {
		await renderApp()
		await pressButton("Create an account")
		await fillField("Full name", "Sara Haddad")

		await pressButton("العربية")

		expect(screen.getByLabelText("الاسم الكامل")).toHaveDisplayValue("Sara Haddad")
	})
})
