import { ar } from "./ar"
import { en } from "./en"

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function flattenTexts(texts: object, prefix = ""): [key: string, text: string][] {
	return Object.entries(texts).flatMap(([name, value]) =>
		typeof value === "string" ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
	)
}

/** Returns each key, without its plural suffix, with the parameters other than `count` that its texts use. */
function getParametersByKey(texts: object) {
	const parametersByKey: Record<string, Set<string>> = {}
	for (const [key, text] of flattenTexts(texts)) {
		const parameters = (parametersByKey[key.replace(PLURAL_SUFFIX, "")] ??= new Set())
		for (const [parameter] of text.matchAll(/{{(?!count}})\w+}}/g)) parameters.add(parameter)
	}
	return parametersByKey
}

describe("translations", () => {
	it("have the same keys and parameters in both languages", () => {
		expect(getParametersByKey(ar)).toEqual(getParametersByKey(en))
	})

	it("have all six Arabic forms of each plural", () => {
		const arabicKeys = flattenTexts(ar).map(([key]) => key)
		const expectedKeys = flattenTexts(en)
			.filter(([key]) => key.endsWith("_other"))
			.flatMap(([key]) =>
				["zero", "one", "two", "few", "many", "other"].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
			)

		expect(expectedKeys.filter((key) => !arabicKeys.includes(key))).toEqual([])
	})

	it("use no Arabic-Indic digit or system emoji", () => {
		expect(flattenTexts({ en, ar }).filter(([, text]) => /[٠-٩]|\p{Emoji_Presentation}/u.test(text))).toEqual(
			[],
		)
	})
})
