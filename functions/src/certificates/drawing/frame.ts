import { CENTER_X, COLORS, type Page, PAGE_HEIGHT, PAGE_WIDTH } from "./page"
import { fillCircle, fillStar, OCTAGRAM_INNER_RATIO, type Point, traceStar } from "./shapes"

// Home printers leave up to 6 mm (17 points) of each edge blank.
const BAND_OUTER_INSET = 22
const BAND_INNER_INSET = 40
const BAND_CENTER_INSET = (BAND_OUTER_INSET + BAND_INNER_INSET) / 2
const BAND_STAR_SPACING = 19
const LATTICE_SPACING = 36
const WATERMARK_CENTER_Y = 480
const WATERMARK_RADIUS = 228
const HEADER_SIDE_BOTTOM = 138
const HEADER_CURVE_CONTROL_Y = 222

function getInsetRectangle(inset: number): [x: number, y: number, width: number, height: number] {
	return [inset, inset, PAGE_WIDTH - 2 * inset, PAGE_HEIGHT - 2 * inset]
}

function drawHeaderField({ context, palette }: Page): void {
	const [left, right] = [BAND_INNER_INSET, PAGE_WIDTH - BAND_INNER_INSET]
	context.save()
	context.beginPath()
	context.moveTo(left, BAND_INNER_INSET)
	context.lineTo(right, BAND_INNER_INSET)
	context.lineTo(right, HEADER_SIDE_BOTTOM)
	context.quadraticCurveTo(CENTER_X, HEADER_CURVE_CONTROL_Y, left, HEADER_SIDE_BOTTOM)
	context.closePath()
	context.fillStyle = palette.tint
	context.fill()
	context.strokeStyle = COLORS.gold
	context.lineWidth = 1.2
	context.stroke()
	context.clip()

	context.strokeStyle = COLORS.white
	context.globalAlpha = 0.7
	context.lineWidth = 0.9
	for (let y = BAND_INNER_INSET; y < HEADER_CURVE_CONTROL_Y; y += LATTICE_SPACING) {
		for (let x = CENTER_X % LATTICE_SPACING; x < PAGE_WIDTH; x += LATTICE_SPACING) {
			context.beginPath()
			traceStar(context, { x, y, radius: LATTICE_SPACING / 2 })
			context.stroke()
		}
	}
	context.restore()
}

/** Draws alternating stars and dots along one side of the band. */
function drawStarChain({ context }: Page, from: Point, to: Point): void {
	const stepCount = 2 * Math.round(Math.hypot(to.x - from.x, to.y - from.y) / BAND_STAR_SPACING)
	for (let index = 1; index < stepCount; index += 1) {
		const ratio = index / stepCount
		const point = { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio }
		if (index % 2 === 0) fillStar(context, { ...point, radius: 4.6, innerRatio: 0.58 }, COLORS.goldLight)
		else fillCircle(context, point, 0.9, COLORS.goldLight)
	}
}

/** Draws the paper, the tinted header and the border of eight-pointed stars. */
export function drawFrame(page: Page): void {
	const { context, palette } = page
	context.fillStyle = COLORS.white
	context.fillRect(...getInsetRectangle(0))
	context.fillStyle = palette.frame
	context.fillRect(...getInsetRectangle(BAND_OUTER_INSET))
	context.fillStyle = COLORS.paper
	context.fillRect(...getInsetRectangle(BAND_INNER_INSET))
	drawHeaderField(page)

	context.strokeStyle = COLORS.gold
	context.lineWidth = 1.8
	context.strokeRect(...getInsetRectangle(BAND_OUTER_INSET))
	context.strokeRect(...getInsetRectangle(BAND_INNER_INSET))

	const [left, top, width, height] = getInsetRectangle(BAND_CENTER_INSET)
	const [right, bottom] = [left + width, top + height]
	for (const y of [top, bottom]) drawStarChain(page, { x: left, y }, { x: right, y })
	for (const x of [left, right]) {
		drawStarChain(page, { x, y: top }, { x, y: bottom })
		for (const y of [top, bottom]) {
			fillStar(context, { x, y, radius: 15 }, COLORS.gold)
			fillStar(context, { x, y, radius: 12.5 }, palette.frame)
			fillStar(context, { x, y, radius: 7.5, innerRatio: 0.58 }, COLORS.goldLight)
		}
	}
}

/** Draws faint nested stars, each touching the inner corners of the one around it. */
export function drawWatermark({ context, palette }: Page): void {
	context.save()
	context.translate(CENTER_X, WATERMARK_CENTER_Y)
	context.strokeStyle = palette.tint
	context.lineWidth = 1.1
	for (let radius = WATERMARK_RADIUS; radius > WATERMARK_RADIUS / 2; radius *= OCTAGRAM_INNER_RATIO) {
		context.beginPath()
		traceStar(context, { x: 0, y: 0, radius })
		traceStar(context, { x: 0, y: 0, radius: radius - 6 })
		context.stroke()
		context.rotate(Math.PI / 8)
	}
	context.restore()
}
