import * as z from "zod"
import { defineCollection } from "../common/collections"
import { type Coordinates, getDistanceMeters } from "../common/coordinates"

export const NEARBY_RADIUS_METERS = 1000
export const ARRIVED_RADIUS_METERS = 150
export const POSITION_INTERVAL_MS = 10_000

/** `accuracyMeters` is the radius within which the phone really is. */
export type DevicePosition = Coordinates & { accuracyMeters: number }

/** The server creates and deletes it. The picker writes the three nullable fields, which start as null. */
export const pickupPositionsCollection = defineCollection(
	"pickupPositions",
	z.object({
		id: z.string(),
		familyId: z.string(),
		pickerId: z.string(),
		lastLat: z.number().nullable(),
		lastLng: z.number().nullable(),
		updatedAt: z.string().nullable(),
	}),
)

/** A status cannot move back, so a position less accurate than a geofence's radius does not count as inside it. */
export function getGeofenceStatus(
	position: DevicePosition,
	schoolLocation: Coordinates,
): "started" | "nearby" | "arrived" {
	const distanceMeters = Math.round(getDistanceMeters(position, schoolLocation))
	const radiusMeters = Math.max(distanceMeters, position.accuracyMeters)
	if (radiusMeters <= ARRIVED_RADIUS_METERS) return "arrived"
	return radiusMeters <= NEARBY_RADIUS_METERS ? "nearby" : "started"
}
