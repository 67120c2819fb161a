import * as z from "zod"
import { defineCollection } from "../common/collections"
import { addDays, getInstant, getLocalDate, getWeekday } from "../common/dates"
import { amountMinorSchema } from "../common/money"

/** In the school's time zone, so that the money is there before the school day. */
export const ALLOWANCE_PAYMENT_TIME = "07:00"

/** Days 29 to 31 are excluded because some months lack them. */
export const allowanceMonthDaySchema = z.int().min(1).max(28)

const allowanceScheduleSchema = z.discriminatedUnion("frequency", [
	/** Weekday 0 is Sunday. */
	z.object({ frequency: z.literal("weekly"), weekday: z.int().min(0).max(6) }),
	z.object({ frequency: z.literal("monthly"), monthDay: allowanceMonthDaySchema }),
])
type AllowanceSchedule = z.infer<typeof allowanceScheduleSchema>

export const allowanceFieldsSchema = z.object({
	amountMinor: amountMinorSchema,
	schedule: allowanceScheduleSchema,
})

/** A child has at most one, stored under the child's id. */
const allowanceSchema = allowanceFieldsSchema.extend({
	id: z.string(),
	familyId: z.string(),
	nextPaymentAt: z.string(),
	/** Set while a payment waits for a top-up: the owner gets no further notification before this instant. */
	nextReminderAt: z.string().nullable(),
})
export type Allowance = z.infer<typeof allowanceSchema>
export const allowancesCollection = defineCollection("allowances", allowanceSchema)

function isPaymentDate(schedule: AllowanceSchedule, localDate: string): boolean {
	return schedule.frequency === "weekly"
		? getWeekday(localDate) === schedule.weekday
		: Number(localDate.slice(8)) === schedule.monthDay
}

/** Returns the first payment instant that is later than `now`. */
export function getNextAllowanceInstant(schedule: AllowanceSchedule, now: Date, timeZone: string): string {
	const today = getLocalDate(now, timeZone)
	let date = now < getInstant(today, ALLOWANCE_PAYMENT_TIME, timeZone) ? today : addDays(today, 1)
	while (!isPaymentDate(schedule, date)) date = addDays(date, 1)
	return getInstant(date, ALLOWANCE_PAYMENT_TIME, timeZone).toISOString()
}
