import { screen } from "@testing-library/react-native"
import { renderComponent } from "../../../tests/support/renderComponent"
import { StarPill } from "./Pill"

describe("StarPill without the built-in Intl.PluralRules", () => {
	it.each([
		[0, "لا نجوم"],
		[1, "نجمة واحدة"],
		[2, "نجمتان"],
		[3, "3 نجوم"],
		[11, "11 نجمةً"],
		[100, "100 نجمة"],
	])("reads %i stars in Arabic as %s", (count, expected) => {
		renderComponent(<StarPill count={count} />, "ar")

		expect(screen.getByLabelText(expected)).toBeOnTheScreen()
	})
})
