import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas"

const WIDTH = 960
const HEIGHT = 600
const PIE_RADIUS = 72
const FRACTIONS = [
	[1, 2],
	[3, 4],
	[2, 3],
	[5, 8],
	[1, 6],
	[2, 5],
] as const

function drawRuledPaper(context: SKRSContext2D): void {
	context.fillStyle = "#d9b98f"
	context.fillRect(0, 0, WIDTH, HEIGHT)
	context.rotate(-0.03)
	context.fillStyle = "#fffdf6"
	context.fillRect(50, 55, WIDTH - 120, HEIGHT)
	context.fillStyle = "#cfe0ff"
	for (let y = 105; y < HEIGHT + 40; y += 44) context.fillRect(50, y, WIDTH - 120, 2)
	context.fillStyle = "#ffb3c7"
	context.fillRect(110, 55, 2, HEIGHT)
}

function drawFraction(
	context: SKRSContext2D,
	x: number,
	y: number,
	[numerator, denominator]: readonly [number, number],
): void {
	const sliceRadians = (2 * Math.PI) / denominator
	for (let sliceIndex = 0; sliceIndex < denominator; sliceIndex += 1) {
		context.beginPath()
		context.moveTo(x, y)
		context.arc(x, y, PIE_RADIUS, sliceIndex * sliceRadians, (sliceIndex + 1) * sliceRadians)
		context.closePath()
		if (sliceIndex < numerator) context.fill()
		context.stroke()
	}
}

/** Draws a page of coloured-in fractions as a PNG, for a sample photo proof. */
export function drawWorksheetPhoto(): Promise<Buffer> {
	const canvas = createCanvas(WIDTH, HEIGHT)
	const context = canvas.getContext("2d")
	drawRuledPaper(context)
	context.strokeStyle = "#4a4f6b"
	context.lineWidth = 4
	FRACTIONS.forEach((fraction, index) => {
		context.fillStyle = `hsl(${index * 60}, 85%, 75%)`
		drawFraction(context, 250 + (index % 3) * 245, 205 + Math.floor(index / 3) * 240, fraction)
	})
	return canvas.encode("png")
}
