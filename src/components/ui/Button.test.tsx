import { AppError } from "@najma/domain"
import { fireEvent, screen } from "@testing-library/react-native"
import { renderComponent } from "../../../tests/support/renderComponent"
import { Button } from "./Button"

describe("Button", () => {
	it("ignores a second press while its action is pending", () => {
		const onPress = jest.fn(() => new Promise(jest.fn()))
		renderComponent(<Button label="Approve" onPress={onPress} />)
		fireEvent.press(screen.getByRole("button"))

		fireEvent.press(screen.getByRole("button"))

		expect(onPress).toHaveBeenCalledTimes(1)
	})

	it("shows its action's failure in the user's words", async () => {
		renderComponent(
			<Button label="Approve" onPress={() => Promise.reject(new AppError("owner-only", "role=guardian"))} />,
		)

		fireEvent.press(screen.getByRole("button"))

		expect(await screen.findByText("Only the account owner can do this.")).toBeOnTheScreen()
	})
})
