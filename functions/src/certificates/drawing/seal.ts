import type { Image } from "@napi-rs/canvas"
import { CENTER_X, COLORS, type Page } from "./page"
import { fillCircle, fillStar, getPolarPoint, type Point, tracePolygon } from "./shapes"

const SEAL_CENTER_Y = 162
const SEAL_RADIUS = 50
const EMBLEM_SIZE = 48
const LAUREL_RADIUS = 67
const LAUREL_LEAF_PAIR_COUNT = 8
// In radians, clockwise from the top of the seal.
const LAUREL_BASE_ANGLE = 2.42
const LAUREL_STEP_ANGLE = 0.185

// The parts below are drawn around the origin, for the right side; `drawSeal` moves and mirrors them.
const ORIGIN = { x: 0, y: 0 }
const RIBBON_OUTLINE = [
	{ x: 0, y: 36 },
	{ x: 20, y: 28 },
	{ x: 36, y: 68 },
	{ x: 23, y: 64 },
	{ x: 16, y: 76 },
]

function drawLeaf({ context }: Page, base: Point, angle: number, color: string): void {
	context.save()
	context.translate(base.x, base.y)
	context.rotate(angle)
	context.fillStyle = color
	context.beginPath()
	context.moveTo(0, 0)
	context.quadraticCurveTo(6.5, -8, 0, -18)
	context.quadraticCurveTo(-6.5, -8, 0, 0)
	context.fill()
	context.restore()
}

function drawLaurel(page: Page): void {
	for (let index = 0; index < LAUREL_LEAF_PAIR_COUNT; index += 1) {
		const angle = LAUREL_BASE_ANGLE - index * LAUREL_STEP_ANGLE
		const base = getPolarPoint(ORIGIN, LAUREL_RADIUS, angle)
		const tangentAngle = angle - Math.PI / 2
		drawLeaf(page, base, tangentAngle + 0.45, COLORS.goldDark)
		drawLeaf(page, base, tangentAngle - 0.6, COLORS.gold)
	}
}

function drawRibbon({ context, palette }: Page): void {
	context.fillStyle = palette.frame
	context.beginPath()
	tracePolygon(context, RIBBON_OUTLINE)
	context.fill()
}

/** Draws the emblem on a gold rosette, between two laurels. */
export function drawSeal(page: Page, emblem: Image): void {
	const { context, palette } = page
	context.save()
	context.translate(CENTER_X, SEAL_CENTER_Y)
	for (const scaleX of [1, -1]) {
		context.save()
		context.scale(scaleX, 1)
		drawLaurel(page)
		drawRibbon(page)
		context.restore()
	}

	const gradient = context.createLinearGradient(-SEAL_RADIUS, -SEAL_RADIUS, SEAL_RADIUS, SEAL_RADIUS)
	gradient.addColorStop(0, COLORS.goldLight)
	gradient.addColorStop(0.35, COLORS.gold)
	gradient.addColorStop(1, COLORS.goldDark)
	fillStar(context, { ...ORIGIN, radius: SEAL_RADIUS, pointCount: 32, innerRatio: 0.91 }, gradient)
	fillCircle(context, ORIGIN, 41.5, COLORS.goldLight)
	fillCircle(context, ORIGIN, 40.3, palette.frame)
	fillCircle(context, ORIGIN, 37.5, COLORS.white)
	context.imageSmoothingQuality = "high"
	context.drawImage(emblem, -EMBLEM_SIZE / 2, -EMBLEM_SIZE / 2, EMBLEM_SIZE, EMBLEM_SIZE)
	context.restore()
}
