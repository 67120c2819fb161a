import * as z from "zod"

export const coordinatesSchema = z.object({
	latitude: z.number().min(-90).max(90),
	longitude: z.number().min(-180).max(180),
})
export type Coordinates = z.infer<typeof coordinatesSchema>

const EARTH_RADIUS_METERS = 6_371_000
const RADIANS_PER_DEGREE = Math.PI / 180

/** Returns the great-circle (haversine) distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
	const latitudeDelta = (to.latitude - from.latitude) * RADIANS_PER_DEGREE
	const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE
	const haversine =
		Math.sin(latitudeDelta / 2) ** 2 +
		Math.cos(from.latitude * RADIANS_PER_DEGREE) *
			Math.cos(to.latitude * RADIANS_PER_DEGREE) *
			Math.sin(longitudeDelta / 2) ** 2
	return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine))
}
