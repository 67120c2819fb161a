import {
	AppError,
	getSlotInstants,
	getSlotPhase,
	isSlotClosed,
	type School,
	type SlotTimes,
	type TimeSlot,
} from "@najma/domain"

type SlotRequest = {
	times: SlotTimes
	school: School
	now: Date
	reminderLeadTimeMs: number
	/** The stored class or event, when it is being edited. */
	currentSlot?: TimeSlot
}

export function requireOpenSlot(slot: TimeSlot, now: Date): void {
	if (isSlotClosed(slot, now)) {
		throw new AppError("time-slot-closed", `id=${slot.id} has phase "${getSlotPhase(slot, now)}"`)
	}
}

/** Returns the stored form of `times`. A new start must lie in the future; an unchanged one keeps its reminder. */
export function buildTimeSlot({
	times,
	school,
	now,
	reminderLeadTimeMs,
	currentSlot,
}: SlotRequest): Omit<TimeSlot, "id"> {
	const { startsAt, endsAt } = getSlotInstants(times, school.timeZone)
	const slot = { schoolId: school.id, startsAt, endsAt, isCancelled: false, isPast: false }
	if (startsAt === currentSlot?.startsAt) return { ...slot, remindAt: currentSlot.remindAt }
	if (startsAt <= now.toISOString()) {
		throw new AppError("start-in-past", `startsAt=${startsAt} is not after now=${now.toISOString()}`)
	}
	const reminderTime = new Date(Date.parse(startsAt) - reminderLeadTimeMs)
	return { ...slot, remindAt: reminderTime > now ? reminderTime.toISOString() : null }
}
