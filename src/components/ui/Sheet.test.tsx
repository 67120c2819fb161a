import { screen } from "@testing-library/react-native"
import { BackHandler, Keyboard } from "react-native"
import { renderComponent } from "../../../tests/support/renderComponent"
import { Sheet } from "./Sheet"

function renderSheet(onClose = jest.fn()) {
	renderComponent(<Sheet isVisible title="Top up" onClose={onClose} />)
}

describe("Sheet", () => {
	it("stretches the inner view of Paper's iOS surface", () => {
		renderSheet()

		expect(screen.getByTestId("modal-surface")).toHaveStyle({ flex: 1 })
	})

	it("dismisses the keyboard of the screen under it", () => {
		const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")

		renderSheet()

		expect(dismissKeyboard).toHaveBeenCalledTimes(1)
	})

	it("closes on Android's back button", () => {
		const addBackListener = jest.spyOn(BackHandler, "addEventListener")
		const onClose = jest.fn()
		renderSheet(onClose)

		addBackListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 })

		expect(onClose).toHaveBeenCalledTimes(1)
	})
})
