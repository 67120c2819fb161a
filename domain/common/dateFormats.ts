import dayjs from "dayjs"
import arabicLocale from "dayjs/locale/ar"
import { addDays } from "./dates"
import type { Language, LocalizedText } from "./text"

const DATE_PATTERNS = {
	full: { en: "D MMMM YYYY", ar: "D MMMM YYYY" },
	weekdayDayMonth: { en: "dddd, D MMMM", ar: "dddd، D MMMM" },
	dayMonth: { en: "D MMM", ar: "D MMMM" },
	monthYear: { en: "MMMM YYYY", ar: "MMMM YYYY" },
	shortMonth: { en: "MMM", ar: "MMMM" },
	weekday: { en: "dddd", ar: "dddd" },
	shortWeekday: { en: "ddd", ar: "ddd" },
	day: { en: "D", ar: "D" },
} satisfies Record<string, LocalizedText>

type DateStyle = keyof typeof DATE_PATTERNS

const DAYJS_LOCALES = { en: "en", ar: arabicLocale }

/** Formats a local date in the Gregorian calendar with digits 0-9. */
export function formatDate(localDate: string, language: Language, style: DateStyle = "full"): string {
	return dayjs(localDate).locale(DAYJS_LOCALES[language]).format(DATE_PATTERNS[style][language])
}

const REFERENCE_SUNDAY = "2023-01-01"

/** Formats a weekday number, where 0 is Sunday. */
export function formatWeekday(
	weekday: number,
	language: Language,
	style: "weekday" | "shortWeekday",
): string {
	return formatDate(addDays(REFERENCE_SUNDAY, weekday), language, style)
}

/** Formats "13:30" as "1:30 pm" or "1:30 م". */
export function formatTime(localTime: string, language: Language): string {
	const [hour = 0, minute = 0] = localTime.split(":").map(Number)
	const period = hour < 12 ? { en: "am", ar: "ص" } : { en: "pm", ar: "م" }
	return `${hour % 12 || 12}:${String(minute).padStart(2, "0")} ${period[language]}`
}
