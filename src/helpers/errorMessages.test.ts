import { AppError } from "@najma/domain"
import { getErrorMessage } from "./errorMessages"

describe("getErrorMessage", () => {
	it("shows a shortfall as money", () => {
		const error = new AppError("insufficient-balance", "", { shortfallMinor: 1500, currency: "KWD" })

		expect(getErrorMessage(error, "en")).toBe("Balance too low: need KWD 1.500 more")
	})

	it("names the limit that the server refused", () => {
		const error = new AppError("invalid-input", "", { validationMessage: "common.validation.tooLong:120" })

		expect(getErrorMessage(error, "en")).toBe(
			"Something you entered isn’t valid. Use at most 120 characters.",
		)
	})

	it("keeps translation syntax in a name as text", () => {
		const error = new AppError("enrollment-not-confirmed", "", { name: "$t(common.add) {{name}} <b>" })

		expect(getErrorMessage(error, "en")).toBe("The school hasn’t confirmed $t(common.add) {{name}} <b> yet.")
	})

	it("hides the message of an unexpected error", () => {
		expect(getErrorMessage(new TypeError("row is undefined"), "en")).toBe(
			"Something went wrong. Please try again.",
		)
	})
})
