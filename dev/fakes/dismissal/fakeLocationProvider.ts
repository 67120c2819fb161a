import { AppError, type Coordinates, type DevicePosition } from "@najma/domain"
import type { LocationErrorCode, LocationProvider, PositionObserver } from "../../../src/services/dismissal"
import { createEmitter } from "../createEmitter"

/** About 2 km from the seeded school. */
export const HOME_LOCATION: Coordinates = { latitude: 24.7, longitude: 46.66 }
const GPS_ACCURACY_METERS = 10

export type FakeLocationProvider = LocationProvider & {
	setPosition: (coordinates: Coordinates, accuracyMeters?: number) => void
	/** Makes every request fail with `errorCode`; null restores the position. */
	setErrorCode: (errorCode: LocationErrorCode | null) => void
}

export function createFakeLocationProvider(): FakeLocationProvider {
	const stateChanges = createEmitter<void>()
	let position: DevicePosition = { ...HOME_LOCATION, accuracyMeters: GPS_ACCURACY_METERS }
	let errorCode: LocationErrorCode | null = null

	function reportState(observer: PositionObserver): void {
		if (errorCode) observer.onError(errorCode)
		else observer.onPosition(position)
	}

	return {
		requestPermission: async () => undefined,
		async getCurrentPosition() {
			if (errorCode) throw new AppError(errorCode, "simulated location failure")
			return { latitude: position.latitude, longitude: position.longitude }
		},
		watchPosition(observer) {
			reportState(observer)
			return stateChanges.addListener(() => reportState(observer))
		},
		setPosition(coordinates, accuracyMeters = GPS_ACCURACY_METERS) {
			position = { ...coordinates, accuracyMeters }
			stateChanges.emitValue()
		},
		setErrorCode(nextErrorCode) {
			errorCode = nextErrorCode
			stateChanges.emitValue()
		},
	}
}
