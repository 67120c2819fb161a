import { normalizeSearchText } from "./text"

const MAX_PREFIX_LENGTH = 15
const ARABIC_ARTICLE = /^ال(?=..)/

/** Returns each prefix of each word in `text`, with and without the Arabic article, for "array-contains". */
export function getSearchPrefixes(text: string): string[] {
	const words = normalizeSearchText(text)
		.split(" ")
		.flatMap((word) => [word, word.replace(ARABIC_ARTICLE, "")])
	const prefixes = words.flatMap((word) =>
		Array.from({ length: Math.min(word.length, MAX_PREFIX_LENGTH) }, (_, index) => word.slice(0, index + 1)),
	)
	return [...new Set(prefixes)]
}

/**
 * Returns the prefix to query for typed text: its longest word, or null when it has none. Firestore takes one
 * "array-contains" value, so the caller narrows the results by the other words with `matchesSearchText`.
 */
export function getQueryPrefix(searchText: string): string | null {
	const [longestWord] = normalizeSearchText(searchText)
		.split(" ")
		.sort((first, second) => second.length - first.length)
	return longestWord ? longestWord.slice(0, MAX_PREFIX_LENGTH) : null
}

/** Returns one prefix per word of typed text, without the Arabic article, for a query that matches all of them. */
export function getQueryPrefixes(searchText: string): string[] {
	const prefixes = normalizeSearchText(searchText)
		.split(" ")
		.map((word) => word.replace(ARABIC_ARTICLE, "").slice(0, MAX_PREFIX_LENGTH))
	return [...new Set(prefixes)].filter((prefix) => prefix !== "")
}
