import { getMessagePreview } from "./message"

describe("getMessagePreview", () => {
	it("joins lines with one space", () => {
		expect(getMessagePreview("Good morning.\n\nSee you")).toBe("Good morning. See you")
	})

	it("cuts after 120 code points without splitting a surrogate pair", () => {
		expect(getMessagePreview(`${"a".repeat(119)}🙂🙂`)).toBe(`${"a".repeat(119)}🙂…`)
	})
})
