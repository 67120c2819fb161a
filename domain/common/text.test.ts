import { getQueryPrefix, getSearchPrefixes } from "./search"
import {
	formatCode,
	getFirstName,
	getTextDirection,
	joinDetails,
	matchesSearchText,
	normalizeCode,
	normalizeDigits,
	normalizeSearchText,
} from "./text"

describe("normalizeDigits", () => {
	it.each(["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])("converts %s to 0-9", (text) => {
		expect(normalizeDigits(text)).toBe("0123456789")
	})
})

describe("normalizeCode", () => {
	it.each([
		["٠٤٨٢١٣", "048213"],
		["048 213", "048213"],
		[formatCode("048213"), "048213"],
		[" ab3d-ef7h\n", "AB3DEF7H"],
	])("reads %j as %s", (text, expected) => {
		expect(normalizeCode(text)).toBe(expected)
	})
})

describe("normalizeSearchText", () => {
	it.each([
		["أَحْمَد", "احمد"],
		["مكتبة", "مكتبه"],
		["كتـــاب", "كتاب"],
		["ليلى", "ليلي"],
		["Charlotte’s  Web!", "charlottes web"],
		["Émile", "emile"],
	])("folds %s to %s", (text, expected) => {
		expect(normalizeSearchText(text)).toBe(expected)
	})
})

describe("matchesSearchText", () => {
	it.each([
		["had lay", true],
		["", true],
		["layla omar", false],
	])("for %j against Layla Haddad returns %s", (searchText, expected) => {
		expect(matchesSearchText("Layla Haddad", searchText)).toBe(expected)
	})
})

describe("getSearchPrefixes", () => {
	it("indexes a word with and without the Arabic article", () => {
		expect(getSearchPrefixes("البحر")).toEqual(["ا", "ال", "الب", "البح", "البحر", "ب", "بح", "بحر"])
	})
})

describe("getQueryPrefix", () => {
	it.each([
		["the Little prince", "little"],
		[" ? ", null],
	])("for %j returns %j", (searchText, expected) => {
		expect(getQueryPrefix(searchText)).toBe(expected)
	})
})

describe("getTextDirection", () => {
	it.each([
		["Hello مرحبا", "ltr"],
		["5 مرحبا Hello", "rtl"],
		["12:30", null],
	])("for %j returns %j", (text, expected) => {
		expect(getTextDirection(text)).toBe(expected)
	})
})

describe("getFirstName", () => {
	it.each([
		["Layla Haddad", "Layla"],
		["عبد الله الحربي", "عبد الله"],
		["Noor", "Noor"],
	])("of %s is %s", (fullName, expected) => {
		expect(getFirstName(fullName)).toBe(expected)
	})
})

describe("joinDetails", () => {
	it("skips empty parts", () => {
		expect(joinDetails("Layla", "", false, null, "10 stars")).toBe("Layla · 10 stars")
	})

	it("isolates a Latin name from an Arabic amount", () => {
		expect(joinDetails("Layla", "10 نجوم")).toBe("\u2068Layla\u2069 · \u206810 نجوم\u2069")
	})
})
