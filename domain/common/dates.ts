// A local date is "YYYY-MM-DD", a month "YYYY-MM", a local time "HH:mm" and an instant an ISO 8601 UTC string.

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>()

function getFormatter(timeZone: string): Intl.DateTimeFormat {
	const formatter =
		formattersByTimeZone.get(timeZone) ??
		new Intl.DateTimeFormat("en-US", {
			timeZone,
			hourCycle: "h23",
			year: "numeric",
			month: "2-digit",
			day: "2-digit",
			hour: "2-digit",
			minute: "2-digit",
		})
	formattersByTimeZone.set(timeZone, formatter)
	return formatter
}

/** Returns "YYYY-MM-DDTHH:mm" as a clock in `timeZone` shows `instant`. */
function getLocalDateTime(instant: Date, timeZone: string): string {
	const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/)
	// Hermes on Android formats the hour after midnight as 24, even with hourCycle "h23".
	return `${year}-${month}-${day}T${hour === "24" ? "00" : hour}:${minute}`
}

export function getLocalDate(instant: Date, timeZone: string): string {
	return getLocalDateTime(instant, timeZone).slice(0, 10)
}

export function getLocalTime(instant: Date, timeZone: string): string {
	return getLocalDateTime(instant, timeZone).slice(11)
}

function getUtcOffsetMs(epochMs: number, timeZone: string): number {
	return Date.parse(`${getLocalDateTime(new Date(epochMs), timeZone)}:00Z`) - epochMs
}

/** Returns the instant at which clocks in `timeZone` show `localTime` on `localDate`. */
export function getInstant(localDate: string, localTime: string, timeZone: string): Date {
	const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`)
	// The second pass corrects the estimate when a daylight saving change lies between the two instants.
	const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone)
	return new Date(wallClockMs - getUtcOffsetMs(estimateMs, timeZone))
}

export function addDays(localDate: string, dayCount: number): string {
	return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

export function countDaysBetween(fromDate: string, toDate: string): number {
	return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(localDate: string): number {
	return new Date(localDate).getUTCDay()
}

export function getPreviousMonth(month: string): string {
	return addDays(`${month}-01`, -1).slice(0, 7)
}

export function getNextMonth(month: string): string {
	return addDays(`${month}-01`, 31).slice(0, 7)
}

export function getMonthRange(month: string): { firstDate: string; lastDate: string } {
	return { firstDate: `${month}-01`, lastDate: addDays(`${getNextMonth(month)}-01`, -1) }
}

export function getAge(birthDate: string, today: string): number {
	const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4))
	return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount
}
