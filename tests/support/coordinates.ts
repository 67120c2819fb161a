import type { Coordinates } from "@najma/domain"

const METERS_PER_LATITUDE_DEGREE = (6_371_000 * Math.PI) / 180

export function getPointNorthOf({ latitude, longitude }: Coordinates, distanceMeters: number): Coordinates {
	return { latitude: latitude + distanceMeters / METERS_PER_LATITUDE_DEGREE, longitude }
}
