import { joinDetails } from "./details"

describe("joinDetails", () => {
	it("skips empty parts", () => {
		expect(joinDetails("Layla", "", false, null, "10 stars")).toBe("Layla · 10 stars")
	})

	it("isolates a Latin name from an Arabic amount", () => {
		expect(joinDetails("Layla", "10 نجوم")).toBe("\u2068Layla\u2069 · \u206810 نجوم\u2069")
	})
})
