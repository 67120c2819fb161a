import fc from "fast-check"
import {
	createMoneyTextSchema,
	CURRENCY_CODES,
	formatAmount,
	formatMoney,
	MAX_AMOUNT_MINOR,
	parseMoney,
} from "./money"

const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR })
const currencyArbitrary = fc.constantFrom(...CURRENCY_CODES)
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 }

function convertToArabicDigits(text: string) {
	return text
		.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩".charAt(Number(digit)))
		.replace(".", "٫")
		.replaceAll(",", "٬")
}

describe("parseMoney", () => {
	it.each([
		["2.750", "KWD", 2750],
		["1.005", "KWD", 1005],
		["2.75", "SAR", 275],
		["١٢٫٥٠", "SAR", 1250],
		["۱۲٫۵", "SAR", 1250],
		["1,250.00", "SAR", 125_000],
		["1 250", "SAR", 125_000],
		["12,50", "SAR", 1250],
		[" \u200f20 ", "SAR", 2000],
		[".5", "SAR", 50],
		["0,250", "KWD", 250],
	] as const)("reads %j %s as %i minor units", (text, currency, expectedMinor) => {
		expect(parseMoney(text, currency)).toBe(expectedMinor)
	})

	it.each([
		["1.005", "SAR"],
		["-5", "SAR"],
		["1e3", "SAR"],
		["", "SAR"],
		["1.2.3", "SAR"],
		["9".repeat(30), "SAR"],
		["1,250", "KWD"],
	] as const)("returns null for %j %s", (text, currency) => {
		expect(parseMoney(text, currency)).toBeNull()
	})

	it("inverts formatAmount for any amount", () => {
		fc.assert(
			fc.property(amountArbitrary, currencyArbitrary, (amountMinor, currency) => {
				expect(parseMoney(formatAmount(amountMinor, currency), currency)).toBe(amountMinor)
			}),
			PROPERTY_OPTIONS,
		)
	})

	it("reads any amount typed in Arabic-Indic digits", () => {
		fc.assert(
			fc.property(amountArbitrary, currencyArbitrary, (amountMinor, currency) => {
				expect(parseMoney(convertToArabicDigits(formatAmount(amountMinor, currency)), currency)).toBe(
					amountMinor,
				)
			}),
			PROPERTY_OPTIONS,
		)
	})

	it("returns null or a non-negative integer for any keypad text", () => {
		const textArbitrary = fc.string({ unit: fc.constantFrom(..."0159٥.,٫٬ -e") })
		fc.assert(
			fc.property(textArbitrary, currencyArbitrary, (text, currency) => {
				expect(String(parseMoney(text, currency))).toMatch(/^(null|\d+)$/)
			}),
			PROPERTY_OPTIONS,
		)
	})
})

describe("formatMoney", () => {
	it.each([
		[4650, "SAR", "en", "SAR 46.50"],
		[5, "KWD", "en", "KWD 0.005"],
		[-125_000, "SAR", "en", "SAR −1,250.00"],
		[4650, "SAR", "ar", "\u206646.50\u2069 ر.س"],
	] as const)("formats %i %s in %s", (amountMinor, currency, language, expectedText) => {
		expect(formatMoney(amountMinor, currency, language)).toBe(expectedText)
	})
})

describe("an amount field", () => {
	it.each([
		["1.005", "common.validation.amount:12.50"],
		["-5", "common.validation.amount:12.50"],
		["1e3", "common.validation.amount:12.50"],
		["0", "common.validation.amountZero"],
		["100000.01", "common.validation.tooLarge:100,000.00"],
	])("rejects %j SAR with %s", (text, expectedMessage) => {
		expect(createMoneyTextSchema("SAR").safeParse(text).error?.issues[0]?.message).toBe(expectedMessage)
	})

	it("accepts zero when allowZero is set", () => {
		expect(createMoneyTextSchema("SAR", { allowZero: true }).parse("0")).toBe(0)
	})
})
