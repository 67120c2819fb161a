import "intl-pluralrules"
import { getTranslate } from "@najma/domain"
import { formatCountdown } from "./countdown"

const NOW = new Date("2027-03-09T19:00:00.000Z")

describe("formatCountdown at 22:00 in Riyadh", () => {
	it.each([
		["2027-03-09T19:04:05.000Z", "en", "Starts in 5 min"],
		["2027-03-09T19:02:00.000Z", "ar", "تبدأ بعد دقيقتين"],
		["2027-03-09T22:20:00.000Z", "en", "In 3 h 20 min"],
		["2027-03-10T19:00:00.000Z", "en", "In 1 day"],
		["2027-03-11T05:00:00.000Z", "en", "In 2 days"],
		["2027-03-11T05:00:00.000Z", "ar", "بعد يومين"],
	] as const)("formats %s in %s as %s", (startsAt, language, expectedText) => {
		expect(formatCountdown(startsAt, NOW, "Asia/Riyadh", getTranslate(language))).toBe(expectedText)
	})
})
