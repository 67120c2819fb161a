import { countDaysBetween, DAY_MS, getLocalDate, MINUTE_MS, type Translate } from "@najma/domain"

/** Formats the time until `startsAt` in calendar days, then hours and minutes, then minutes, rounded up. */
export function formatCountdown(startsAt: string, now: Date, timeZone: string, t: Translate): string {
	const remainingMs = Date.parse(startsAt) - now.getTime()
	if (remainingMs >= DAY_MS) {
		const count = countDaysBetween(getLocalDate(now, timeZone), getLocalDate(new Date(startsAt), timeZone))
		return t("events.classes.startsInDays", { count })
	}

	const remainingMinutes = Math.ceil(remainingMs / MINUTE_MS)
	if (remainingMinutes < 60) return t("events.classes.startsInMinutes", { count: remainingMinutes })
	return t("events.classes.startsInHours", {
		hours: Math.floor(remainingMinutes / 60),
		minutes: remainingMinutes % 60,
	})
}
