import { screen } from "@testing-library/react-native"
import { StyleSheet } from "react-native"
import { renderComponent } from "../../../tests/support/renderComponent"
import { AppText } from "./AppText"

it("sets no line height on text that shrinks to fit", () => {
	renderComponent(<AppText adjustsFontSizeToFit>Wallet</AppText>)

	expect(StyleSheet.flatten(screen.getByText("Wallet").props.style).lineHeight).toBeUndefined()
})
