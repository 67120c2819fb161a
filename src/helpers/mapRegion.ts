import { type Coordinates, getDistanceMeters, NEARBY_RADIUS_METERS } from "@najma/domain"

export const METERS_PER_LATITUDE_DEGREE = 111_195

const MIN_SPAN_METERS = 600
const SPAN_TO_DISTANCE_RATIO = 1.7
const GEOFENCE_SPAN_METERS = 2.2 * NEARBY_RADIUS_METERS

type MapRegion = Coordinates & { latitudeDelta: number; longitudeDelta: number }

/** Returns a square region around the school and the picker, or around the outer geofence with no picker. */
export function getMapRegion(schoolLocation: Coordinates, pickerLocation: Coordinates | null): MapRegion {
	const otherLocation = pickerLocation ?? schoolLocation
	const spanMeters = pickerLocation
		? Math.max(getDistanceMeters(schoolLocation, pickerLocation) * SPAN_TO_DISTANCE_RATIO, MIN_SPAN_METERS)
		: GEOFENCE_SPAN_METERS
	const latitude = (schoolLocation.latitude + otherLocation.latitude) / 2
	const latitudeDelta = spanMeters / METERS_PER_LATITUDE_DEGREE
	return {
		latitude,
		longitude: (schoolLocation.longitude + otherLocation.longitude) / 2,
		latitudeDelta,
		longitudeDelta: latitudeDelta / Math.cos((latitude * Math.PI) / 180),
	}
}
