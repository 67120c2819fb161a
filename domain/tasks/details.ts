import { hasArabicLetters } from "../common/text"

/**
 * Joins the non-empty parts of a line with " · ". When the line has Arabic, each part is isolated; otherwise a number
 * would attach to a neighbouring name in the other script.
 */
export function joinDetails(...details: (string | false | null)[]): string {
	const parts = details.flatMap((detail) => detail || [])
	const needsIsolation = parts.length > 1 && parts.some(hasArabicLetters)
	return parts.map((part) => (needsIsolation ? `\u2068${part}\u2069` : part)).join(" · ")
}
