import { getLocalDate, MINUTE_MS } from "@najma/domain"
import { useEffect, useEffectEvent, useState } from "react"
import { AppState } from "react-native"
import { useServices } from "./useServices"

/** Calls `onTick` every `intervalMs`, and when the app returns to the foreground. */
function useClockTick(intervalMs: number, onTick: (now: Date) => void): void {
	const { clock } = useServices()
	const handleTick = useEffectEvent(() => onTick(clock.getNow()))

	useEffect(() => {
		const timer = setInterval(() => handleTick(), intervalMs)
		const appStateSubscription = AppState.addEventListener("change", () => handleTick())
		return () => {
			clearInterval(timer)
			appStateSubscription.remove()
		}
	}, [intervalMs])
}

/** Returns the current time and renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): Date {
	const [now, setNow] = useState(useServices().clock.getNow)
	useClockTick(intervalMs, setNow)
	return now
}

/** Returns the current date in `timeZone` and renders again when it changes. */
export function useToday(timeZone: string): string {
	const [now, setNow] = useState(useServices().clock.getNow)
	const today = getLocalDate(now, timeZone)
	useClockTick(MINUTE_MS, (nextNow) => {
		if (getLocalDate(nextNow, timeZone) !== today) setNow(nextNow)
	})
	return today
}
