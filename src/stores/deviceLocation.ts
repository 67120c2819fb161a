import type { DevicePosition } from "@najma/domain"
import { create } from "zustand"
import type { LocationErrorCode } from "../services/dismissal"

type DeviceLocation = {
	position: (DevicePosition & { updatedAt: string }) | null
	errorCode: LocationErrorCode | null
}

/** This phone's position. It is empty unless the user is the picker of an open group. */
export const useDeviceLocationStore = create<DeviceLocation>(() => ({ position: null, errorCode: null }))

export function clearDeviceLocation(): void {
	useDeviceLocationStore.setState(useDeviceLocationStore.getInitialState())
}
