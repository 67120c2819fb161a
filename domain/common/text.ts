export const LANGUAGES = ["en", "ar"] as const
export type Language = (typeof LANGUAGES)[number]
export type LocalizedText = Record<Language, string>
export type Direction = "ltr" | "rtl"

const ARABIC_INDIC_ZERO = 0x0660
const PERSIAN_ZERO = 0x06f0
const BIDI_CONTROLS = /[\u200b\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/g

/** Removes the invisible direction marks that text pasted from a right-to-left app carries. */
export function stripBidiControls(text: string): string {
	return text.replace(BIDI_CONTROLS, "")
}

/** Removes direction marks, and collapses white space to single spaces. */
export function normalizeLine(text: string): string {
	return stripBidiControls(text).replace(/\s+/g, " ").trim()
}

/** Converts Arabic-Indic and Persian digits to 0-9. */
export function normalizeDigits(text: string): string {
	return text
		.replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
		.replace(/[\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO))
}

/** Returns the canonical form of a typed code: digits 0-9, upper case, no spaces or hyphens. */
export function normalizeCode(text: string): string {
	return normalizeDigits(stripBidiControls(text)).replace(/[\s-]/g, "").toUpperCase()
}

/** Folds case, diacritics, tatweel, punctuation and the Arabic letters that writers interchange. */
export function normalizeSearchText(text: string): string {
	return normalizeDigits(stripBidiControls(text))
		.normalize("NFKD")
		.replace(/\p{M}|[\u0640'’]/gu, "")
		.replace(/ٱ/g, "ا")
		.replace(/ة/g, "ه")
		.replace(/[ىی]/g, "ي")
		.replace(/ک/g, "ك")
		.toLowerCase()
		.replace(/[^\p{L}\p{N}]+/gu, " ")
		.trim()
}

/** True when `text` contains every word of `searchText`, in any order. */
export function matchesSearchText(text: string, searchText: string): boolean {
	const normalizedText = normalizeSearchText(text)
	return normalizeSearchText(searchText)
		.split(" ")
		.every((word) => normalizedText.includes(word))
}

/** Keeps a code, phone number or signed number in left-to-right order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
	return `\u2066${text}\u2069`
}

/** Splits a code into two groups that stay in left-to-right order: "048 213". */
export function formatCode(code: string): string {
	const middleIndex = Math.ceil(code.length / 2)
	return isolateLeftToRight(`${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`)
}

export function hasArabicLetters(text: string): boolean {
	return /[\u0621-\u064a\u0671-\u06d3]/.test(text)
}

export function getLanguageDirection(language: Language): Direction {
	return language === "ar" ? "rtl" : "ltr"
}

/** Returns the direction of the first letter in `text`, or null when it has no letter. */
export function getTextDirection(text: string): Direction | null {
	const firstLetter = /\p{L}/u.exec(text)?.[0]
	if (!firstLetter) return null
	return hasArabicLetters(firstLetter) ? "rtl" : "ltr"
}

const COMPOUND_NAME_PREFIXES = ["عبد", "أبو", "ابو", "أم", "ام", "abd", "abdul", "abdel", "abu", "umm"]

/** Returns the given name, keeping compounds such as "عبد الله" whole. */
export function getFirstName(fullName: string): string {
	const words = fullName.trim().split(/\s+/)
	const isCompound = COMPOUND_NAME_PREFIXES.includes(words[0]?.toLowerCase() ?? "")
	return words.slice(0, isCompound ? 2 : 1).join(" ")
}

/**
 * Joins the non-empty parts of a line with " · ". When the line has Arabic, each part is isolated; otherwise a number
 * would attach to a neighbouring name in the other script.
 */
export function joinDetails(...details: (string | false | null)[]): string {
	const parts = details.flatMap((detail) => detail || [])
	const needsIsolation = parts.length > 1 && parts.some(hasArabicLetters)
	return parts.map((part) => (needsIsolation ? `\u2068${part}\u2069` : part)).join(" · ")
}
