import { countDaysBetween, formatDate, formatTime, getLocalDate, getLocalTime } from "@najma/domain"
import { getCalendars } from "expo-localization"
import { useMemo } from "react"
import { useLocale } from "./useLocale"
import { useToday } from "./useNow"

type DateFormat = {
	today: string
	/** Formats a local date as "Today", "Yesterday", "Tomorrow", "12 Jan" or, in another year, in full. */
	formatDay: (localDate: string) => string
	/** Like `formatDay`, for the date on which an instant falls. */
	formatInstantDay: (instant: string) => string
	/** "7:05 am" */
	formatInstantTime: (instant: string) => string
	/** "Today, 7:05 am" */
	formatInstant: (instant: string) => string
}

const deviceTimeZone = getCalendars()[0]?.timeZone ?? "UTC"

/** Pass the school's time zone wherever a child or school is known. */
export function useDateFormat(timeZone = deviceTimeZone): DateFormat {
	const { t, language } = useLocale()
	const today = useToday(timeZone)

	return useMemo(() => {
		function formatDay(localDate: string): string {
			const dayOffset = countDaysBetween(today, localDate)
			if (dayOffset === 0) return t("common.today")
			if (dayOffset === 1) return t("common.tomorrow")
			if (dayOffset === -1) return t("common.yesterday")
			return formatDate(
				localDate,
				language,
				localDate.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "full",
			)
		}
		function formatInstantDay(instant: string): string {
			return formatDay(getLocalDate(new Date(instant), timeZone))
		}
		function formatInstantTime(instant: string): string {
			return formatTime(getLocalTime(new Date(instant), timeZone), language)
		}
		function formatInstant(instant: string): string {
			return t("common.dateAndTime", { date: formatInstantDay(instant), time: formatInstantTime(instant) })
		}
		return { today, formatDay, formatInstantDay, formatInstantTime, formatInstant }
	}, [t, language, today, timeZone])
}
