import { useEffect, useReducer } from "react"
import { clearDeviceLocation, useDeviceLocationStore } from "../../stores/deviceLocation"
import { useServices } from "../useServices"

// The system sends no event when the user turns location on or grants the permission in Settings.
const RETRY_DELAY_MS = 3000

/** Asks for the permission once, then keeps the device location store current while mounted. */
export function useLocationWatch(): void {
	const { locationProvider, clock } = useServices()
	const [attemptCount, startAttempt] = useReducer((count: number) => count + 1, 0)

	useEffect(() => {
		void locationProvider.requestPermission().catch(console.warn).then(startAttempt)
		return clearDeviceLocation
	}, [locationProvider])

	useEffect(() => {
		if (attemptCount === 0) return
		let retryTimer: ReturnType<typeof setTimeout> | undefined
		const stopWatching = locationProvider.watchPosition({
			onPosition(position) {
				const updatedAt = clock.getNow().toISOString()
				useDeviceLocationStore.setState({ position: { ...position, updatedAt }, errorCode: null })
			},
			onError(errorCode) {
				useDeviceLocationStore.setState({ position: null, errorCode })
				retryTimer ??= setTimeout(startAttempt, RETRY_DELAY_MS)
			},
		})
		return () => {
			clearTimeout(retryTimer)
			stopWatching()
		}
	}, [attemptCount, locationProvider, clock])
}
