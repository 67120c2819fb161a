import type { SKRSContext2D } from "@napi-rs/canvas"

export type Point = { x: number; y: number }
type Star = Point & { radius: number; pointCount?: number; innerRatio?: number }

/** The inner radius of the eight-pointed star that two overlapping squares form. */
export const OCTAGRAM_INNER_RATIO = 0.765

export function getPolarPoint(center: Point, radius: number, angle: number): Point {
	return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) }
}

export function tracePolygon(context: SKRSContext2D, points: Point[]): void {
	points.forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)))
	context.closePath()
}

export function traceStar(context: SKRSContext2D, star: Star): void {
	const { radius, pointCount = 8, innerRatio = OCTAGRAM_INNER_RATIO } = star
	const vertices = Array.from({ length: 2 * pointCount }, (_, index) =>
		getPolarPoint(star, index % 2 === 0 ? radius : radius * innerRatio, (index * Math.PI) / pointCount),
	)
	tracePolygon(context, vertices)
}

export function fillStar(context: SKRSContext2D, star: Star, fillStyle: SKRSContext2D["fillStyle"]): void {
	context.fillStyle = fillStyle
	context.beginPath()
	traceStar(context, star)
	context.fill()
}

export function fillCircle(context: SKRSContext2D, { x, y }: Point, radius: number, color: string): void {
	context.fillStyle = color
	context.beginPath()
	context.arc(x, y, radius, 0, 2 * Math.PI)
	context.fill()
}
