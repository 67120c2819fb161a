import type { Clock } from "@najma/domain"

type FakeClock = Clock & {
	setTime: (instant: string | Date) => void
	advanceTime: (durationMs: number) => void
}

/** Returns a clock that moves only when it is set or advanced. */
export function createFakeClock(initialInstant: string | Date): FakeClock {
	let nowMs = new Date(initialInstant).getTime()
	return {
		getNow: () => new Date(nowMs),
		setTime(instant) {
			nowMs = new Date(instant).getTime()
		},
		advanceTime(durationMs) {
			nowMs += durationMs
		},
	}
}
