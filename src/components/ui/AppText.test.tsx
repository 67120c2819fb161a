import { screen } from "@testing-library/react-native"
import { Platform, StyleSheet } from "react-native"
import { renderComponent } from "../../../tests/support/renderComponent"
import { AppText } from "./AppText"

it("sets no line height on text that shrinks to fit", () => {
	renderComponent(<AppText adjustsFontSizeToFit>Wallet</AppText>)

	expect(StyleSheet.flatten(screen.getByText("Wallet").props.style).lineHeight).toBeUndefined()
})

describe("text direction on Android", () => {
	beforeEach(() => jest.replaceProperty(Platform, "OS", "android"))
	afterEach(() => jest.restoreAllMocks())

	it.each([
		["an Arabic sentence that starts with a Latin name", "ar", "Layla في المدرسة", "\u200fLayla في المدرسة"],
		["an English sentence that starts with an Arabic name", "en", "ليلى is here", "\u200eليلى is here"],
		["a signed number in Arabic", "ar", "+10", "\u200e+10"],
	] as const)("marks %s", (_description, language, text, expectedText) => {
		renderComponent(<AppText>{text}</AppText>, language)

		expect(screen.getByText(expectedText)).toBeOnTheScreen()
	})

	it("adds no mark when the first letter has the styled direction", () => {
		renderComponent(<AppText style={{ writingDirection: "ltr" }}>Thanks يا سارة</AppText>, "ar")

		expect(screen.getByText("Thanks يا سارة")).toBeOnTheScreen()
	})
})
