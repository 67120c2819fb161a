import * as z from "zod"
import { getInstant, getLocalDate, getLocalTime } from "../common/dates"
import { localDateSchema, localTimeSchema } from "../common/fields"

/** The fields that virtual classes and events share. */
export const timeSlotSchema = z.object({
	id: z.string(),
	schoolId: z.string(),
	startsAt: z.string(),
	endsAt: z.string(),
	/** Null once the reminder is sent, or when none is needed. */
	remindAt: z.string().nullable(),
	isCancelled: z.boolean(),
	/** Set by a job after `endsAt`. Lists filter on it, not on the time, so that their saved rows stay valid offline. */
	isPast: z.boolean(),
})
export type TimeSlot = z.infer<typeof timeSlotSchema>

/** A date and two times on the school's clock. */
export const slotTimesSchema = z
	.object({ date: localDateSchema, startTime: localTimeSchema, endTime: localTimeSchema })
	.refine(({ startTime, endTime }) => startTime < endTime, {
		path: ["endTime"],
		error: "events.validation.endTime",
	})
export type SlotTimes = z.infer<typeof slotTimesSchema>

export function getSlotInstants(
	{ date, startTime, endTime }: SlotTimes,
	timeZone: string,
): Pick<TimeSlot, "startsAt" | "endsAt"> {
	return {
		startsAt: getInstant(date, startTime, timeZone).toISOString(),
		endsAt: getInstant(date, endTime, timeZone).toISOString(),
	}
}

export function getSlotTimes({ startsAt, endsAt }: TimeSlot, timeZone: string): SlotTimes {
	return {
		date: getLocalDate(new Date(startsAt), timeZone),
		startTime: getLocalTime(new Date(startsAt), timeZone),
		endTime: getLocalTime(new Date(endsAt), timeZone),
	}
}

export type SlotPhase = "upcoming" | "inProgress" | "ended" | "cancelled"

export function getSlotPhase({ startsAt, endsAt, isCancelled }: TimeSlot, now: Date): SlotPhase {
	if (isCancelled) return "cancelled"
	if (now.toISOString() < startsAt) return "upcoming"
	return now.toISOString() < endsAt ? "inProgress" : "ended"
}

/** True once a class or event is cancelled or has ended. */
export function isSlotClosed({ endsAt, isCancelled }: TimeSlot, now: Date): boolean {
	return isCancelled || endsAt <= now.toISOString()
}
