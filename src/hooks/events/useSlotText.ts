import { countDaysBetween, formatDate, formatTime, getSlotTimes, type TimeSlot } from "@najma/domain"
import { useDateFormat } from "../useDateFormat"
import { useLocale } from "../useLocale"

/** Returns "Today, 4:00 pm – 4:45 pm" or "Sun 10 Jan, 4:00 pm – 4:45 pm". */
export function useSlotText(slot: TimeSlot, timeZone: string): string {
	const { t, language } = useLocale()
	const { today, formatDay } = useDateFormat(timeZone)
	const { date, startTime, endTime } = getSlotTimes(slot, timeZone)
	const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1
	return t("events.timeRange", {
		day: hasRelativeName
			? formatDay(date)
			: `${formatDate(date, language, language === "ar" ? "weekday" : "shortWeekday")} ${formatDay(date)}`,
		start: formatTime(startTime, language),
		end: formatTime(endTime, language),
	})
}
