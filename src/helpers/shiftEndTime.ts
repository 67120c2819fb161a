import type { SlotTimes } from "@najma/domain"

const LAST_MINUTE_OF_DAY = 24 * 60 - 1

function getMinuteOfDay(localTime: string): number {
	return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3))
}

/** Returns the end time that keeps a slot's duration when it starts at `nextStartTime`, but at most "23:59". */
export function shiftEndTime({ startTime, endTime }: Omit<SlotTimes, "date">, nextStartTime: string): string {
	const durationMinutes = getMinuteOfDay(endTime) - getMinuteOfDay(startTime)
	// The user chose an earlier end first, so there is no duration to keep.
	if (durationMinutes <= 0) return endTime

	const endMinute = Math.min(getMinuteOfDay(nextStartTime) + durationMinutes, LAST_MINUTE_OF_DAY)
	return [Math.floor(endMinute / 60), endMinute % 60].map((part) => String(part).padStart(2, "0")).join(":")
}
