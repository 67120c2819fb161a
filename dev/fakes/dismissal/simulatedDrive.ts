import type { Coordinates } from "@najma/domain"
import { METERS_PER_LATITUDE_DEGREE } from "../../../src/helpers/mapRegion"

const START_DISTANCE_METERS = 1600
const END_DISTANCE_METERS = 120
const STEP_METERS = 20
const STEP_INTERVAL_MS = 300

/** Returns the point `distanceMeters` south-west of the school, on the route of the simulated drive. */
export function getRoutePoint({ latitude, longitude }: Coordinates, distanceMeters: number): Coordinates {
	const offsetDegrees = distanceMeters / Math.SQRT2 / METERS_PER_LATITUDE_DEGREE
	return {
		latitude: latitude - offsetDegrees,
		longitude: longitude - offsetDegrees / Math.cos((latitude * Math.PI) / 180),
	}
}

/** Reports positions from outside both geofences to the school's gate, over about 20 s. */
export async function simulateDrive(
	schoolLocation: Coordinates,
	onPosition: (position: Coordinates) => void,
): Promise<void> {
	for (
		let distanceMeters = START_DISTANCE_METERS;
		distanceMeters >= END_DISTANCE_METERS;
		distanceMeters -= STEP_METERS
	) {
		onPosition(getRoutePoint(schoolLocation, distanceMeters))
		await new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS))
	}
}
