import { screen } from "@testing-library/react-native"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"

describe("acceptance check 9: switching to Arabic", () => {
	it("mirrors the layout at once", async () => {
		await renderApp()

		await pressButton("العربية")

		expect(screen.getByTestId("app-root")).toHaveStyle({ direction: "rtl" })
	})

	it("changes the text at once", async () => {
		await renderApp()

		await pressButton("العربية")

		expect(screen.getByRole("heading", { name: "نجمة" })).toBeVisible()
	})
})
