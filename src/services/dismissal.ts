import type { Coordinates, DevicePosition } from "@najma/domain"
import type { ComponentType, ReactNode } from "react"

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

/** A map that fills its parent and shows the school, both geofences and the picker. */
export type PickupMapProps = {
	schoolLocation: Coordinates
	pickerLocation: Coordinates | null
	/** Covers a map that fails to load. */
	fallback: ReactNode
}

/** A camera view that fills its parent. */
export type QrScannerProps = {
	/** Called for every frame that holds a QR code. */
	onScan: (text: string) => void
	/** Replaces the camera when it is denied or fails to start. */
	fallback: ReactNode
	/** Drawn over the camera. */
	children: ReactNode
}

export type DismissalServices = {
	locationProvider: LocationProvider
	PickupMap: ComponentType<PickupMapProps>
	QrScanner: ComponentType<QrScannerProps>
}
