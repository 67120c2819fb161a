import {
	getGeofenceStatus,
	isPickupStatusAfter,
	type PickupGroup,
	pickupPositionsCollection,
	POSITION_INTERVAL_MS,
} from "@najma/domain"
import { useEffect, useEffectEvent } from "react"
import { useDeviceLocationStore } from "../../stores/deviceLocation"
import { useSchool } from "../school/useSchool"
import { useCallFunction } from "../useCallFunction"
import { useIsOffline } from "../useIsOffline"
import { useServices } from "../useServices"

/** Sends the picker's position every POSITION_INTERVAL_MS, and a new status as soon as they enter a geofence. */
export function usePickupReporting(group: PickupGroup): void {
	const { backend } = useServices()
	const callFunction = useCallFunction()
	const isOffline = useIsOffline()
	const { data: school } = useSchool(group.schoolId)
	const position = useDeviceLocationStore((state) => state.position)

	const geofenceStatus = position && school ? getGeofenceStatus(position, school.location) : "started"
	const unsentStatus =
		geofenceStatus !== "started" && isPickupStatusAfter(geofenceStatus, group.status) ? geofenceStatus : null
	// Offline, Firestore would queue every position and replay the whole route on reconnecting.
	const canReport = position !== null && !isOffline

	// A failure is only logged, because the next report repeats both writes.
	const sendReport = useEffectEvent(() => {
		if (!position) return
		const { latitude: lastLat, longitude: lastLng, updatedAt } = position
		backend
			.updateDocument(pickupPositionsCollection, group.id, { lastLat, lastLng, updatedAt })
			.catch(console.warn)
		if (unsentStatus)
			callFunction("advancePickup", { groupId: group.id, status: unsentStatus }).catch(console.warn)
	})

	useEffect(() => {
		if (!canReport) return
		sendReport()
		const timer = setInterval(() => sendReport(), POSITION_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [canReport, unsentStatus])
}
