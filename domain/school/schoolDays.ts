import { formatDate } from "../common/dateFormats"
import { addDays, countDaysBetween, getWeekday } from "../common/dates"
import type { Language } from "../common/text"
import { isSchoolDay, type School } from "./school"

type DateRange = { startDate: string; endDate: string }

/** Includes both ends. */
export function listDatesInRange({ startDate, endDate }: DateRange): string[] {
	return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
		addDays(startDate, index),
	)
}

/** Formats a range as "12 Jan – 14 Jan", or one day as "12 Jan". */
export function formatDateRange(
	{ startDate, endDate }: DateRange,
	language: Language,
	style: "dayMonth" | "full" = "dayMonth",
): string {
	return [...new Set([startDate, endDate])].map((date) => formatDate(date, language, style)).join(" – ")
}

/** Returns `today`, or on a weekend the last school day before it. */
export function getLatestSchoolDay(school: School, today: string): string {
	return isSchoolDay(school, today) ? today : getLatestSchoolDay(school, addDays(today, -1))
}

/** Returns `date`, or on a weekend the first school day after it. */
export function getUpcomingSchoolDay(school: School, date: string): string {
	return isSchoolDay(school, date) ? date : getUpcomingSchoolDay(school, addDays(date, 1))
}

/** Returns the school days of the current week, or on a weekend those of the week that has just ended. */
export function listSchoolWeekDates(school: School, today: string): string[] {
	const latestSchoolDay = getLatestSchoolDay(school, today)
	const startDate = addDays(latestSchoolDay, -getWeekday(latestSchoolDay))
	return listDatesInRange({ startDate, endDate: addDays(startDate, 6) }).filter((date) =>
		isSchoolDay(school, date),
	)
}
