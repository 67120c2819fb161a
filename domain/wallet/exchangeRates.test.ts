import { convertMoney, formatDisplayMoney } from "./exchangeRates"

describe("convertMoney", () => {
	it.each([
		[3750, "SAR", "USD", 1000],
		[3750, "SAR", "BHD", 3760],
		[709, "JOD", "SAR", 375],
		[2750, "KWD", "KWD", 2750],
		[2, "USD", "SAR", 8],
		[-2, "USD", "SAR", -8],
	] as const)(
		"converts %i minor units of %s to %s",
		(amountMinor, fromCurrency, toCurrency, expectedMinor) => {
			expect(convertMoney(amountMinor, fromCurrency, toCurrency)).toBe(expectedMinor)
		},
	)
})

describe("formatDisplayMoney", () => {
	it("shows the settlement currency exactly", () => {
		expect(formatDisplayMoney(3750, "SAR", "SAR", "en")).toBe("SAR 37.50")
	})

	it("marks another currency as approximate", () => {
		expect(formatDisplayMoney(3750, "SAR", "USD", "en")).toBe("≈ USD 10.00")
	})
})
