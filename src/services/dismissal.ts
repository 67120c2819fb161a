import type { Coordinates } from "@najma/domain"

/** `accuracyMeters` is the radius within which the phone really is. */
export type DevicePosition = Coordinates & { accuracyMeters: number }

export type LocationErrorCode = "location-denied" | "location-unavailable"

export type PositionObserver = {
	onPosition: (position: DevicePosition) => void
	onError: (code: LocationErrorCode) => void
}

export type LocationProvider = {
	/** Shows the system's prompt, unless the user has already answered it for good. */
	requestPermission: () => Promise<void>
	/** Requests the permission first. Throws an AppError with a `LocationErrorCode`. */
	getCurrentPosition: () => Promise<Coordinates>
	/** Never prompts. Returns a function that stops watching. */
	watchPosition: (observer: PositionObserver) => () => void
}

export type DismissalServices = { locationProvider: LocationProvider }
