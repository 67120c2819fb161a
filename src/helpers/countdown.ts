import { countDaysBetween, DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS, type Translate } from "@najma/domain"

/** Formats the time until `startsAt` in calendar days, then hours and minutes, and in the last hour as "mm:ss". */
export function formatCountdown(startsAt: string, now: Date, timeZone: string, t: Translate): string {
	const remainingMs = Date.parse(startsAt) - now.getTime()
	if (remainingMs >= DAY_MS) {
		const count = countDaysBetween(getLocalDate(now, timeZone), getLocalDate(new Date(startsAt), timeZone))
		return t("events.classes.startsInDays", { count })
	}

	const hours = Math.floor(remainingMs / HOUR_MS)
	const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS)
	if (hours > 0) return t("events.classes.startsInHours", { hours, minutes })

	const seconds = Math.floor((remainingMs % MINUTE_MS) / 1000)
	const time = [minutes, seconds].map((part) => String(part).padStart(2, "0")).join(":")
	return t("events.classes.startsInMinutes", { time })
}
