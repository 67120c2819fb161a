import * as z from "zod"
import { formatWeekday } from "../common/dateFormats"
import { addDays, getMonthRange, getWeekday } from "../common/dates"
import type { Language } from "../common/text"
import { getTranslate } from "../locales/translator"

/** How a task repeats, as an adult chooses it. */
export const taskRepeatSchema = z.discriminatedUnion("frequency", [
	z.object({ frequency: z.literal("daily") }),
	/** 0 is Sunday. */
	z.object({
		frequency: z.literal("weekly"),
		weekdays: z
			.array(z.int().min(0).max(6))
			.min(1)
			.max(7)
			.overwrite((weekdays) => [...new Set(weekdays)].sort()),
	}),
	z.object({ frequency: z.literal("monthly") }),
])

/** A monthly schedule takes its day of the month from `startDate`. */
export const taskScheduleSchema = z.object({ repeat: taskRepeatSchema, startDate: z.string() })
export type TaskSchedule = z.infer<typeof taskScheduleSchema>

function getDayOfMonth(localDate: string): number {
	return Number(localDate.slice(8))
}

/** A month that is too short for a monthly schedule's day uses its last day. */
export function isScheduledDate({ repeat, startDate }: TaskSchedule, localDate: string): boolean {
	if (localDate < startDate) return false
	if (repeat.frequency === "daily") return true
	if (repeat.frequency === "weekly") return repeat.weekdays.includes(getWeekday(localDate))
	const { lastDate } = getMonthRange(localDate.slice(0, 7))
	return getDayOfMonth(localDate) === Math.min(getDayOfMonth(startDate), getDayOfMonth(lastDate))
}

/** Returns the first scheduled date on or after `fromDate`. */
export function getNextScheduledDate(schedule: TaskSchedule, fromDate: string): string {
	let localDate = fromDate > schedule.startDate ? fromDate : schedule.startDate
	while (!isScheduledDate(schedule, localDate)) localDate = addDays(localDate, 1)
	return localDate
}

/** Returns "Every day", "Every Tuesday", "Sun, Tue, Thu" or "Monthly on day 31". */
export function formatTaskSchedule({ repeat, startDate }: TaskSchedule, language: Language): string {
	const t = getTranslate(language)
	if (repeat.frequency === "monthly") return t("tasks.schedule.monthlyOn", { day: getDayOfMonth(startDate) })
	if (repeat.frequency === "daily" || repeat.weekdays.length === 7) return t("tasks.schedule.daily")

	const isSingleDay = repeat.weekdays.length === 1
	const weekdays = repeat.weekdays
		.map((weekday) => formatWeekday(weekday, language, isSingleDay ? "weekday" : "shortWeekday"))
		.join(t("common.listSeparator"))
	return isSingleDay ? t("tasks.schedule.weeklyOn", { weekday: weekdays }) : weekdays
}
