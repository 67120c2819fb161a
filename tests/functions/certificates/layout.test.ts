import { emblemSchema, type Language, LANGUAGES } from "@najma/domain"
import { createCanvas } from "@napi-rs/canvas"
import { drawPage, type PageContent } from "../../../functions/src/certificates/drawing/drawPage"
import { loadEmblem } from "../../../functions/src/certificates/drawing/emblems"
import { PALETTES } from "../../../functions/src/certificates/drawing/page"
import { renderPdf } from "../../../functions/src/certificates/drawing/renderFiles"
import { createTextBlock } from "../../../functions/src/certificates/drawing/text"
import { SAMPLE_PAGES } from "../../support/certificatePages"

type Line = { text: string; left: number; right: number; top: number; bottom: number }

/** Draws a page and returns the box that each line of text covers. */
async function listDrawnLines(content: PageContent, language: Language) {
	const context = createCanvas(595, 842).getContext("2d")
	const lines: Line[] = []
	context.fillText = (text, x, y) => {
		const { width, actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(text)
		const left = x - width * { left: 0, center: 0.5, right: 1, start: NaN, end: NaN }[context.textAlign]
		lines.push({
			text,
			left,
			right: left + width,
			top: y - actualBoundingBoxAscent,
			bottom: y + actualBoundingBoxDescent,
		})
	}
	drawPage(context, content, language, await loadEmblem(content.emblem))
	return lines
}

function isOverlapping(first: Line, second: Line) {
	return (
		first.left < second.right &&
		second.left < first.right &&
		first.top < second.bottom &&
		second.top < first.bottom
	)
}

function removeSpaces(text: string) {
	return text.replace(/\s/g, "")
}

/** Draws one line and returns the width of each run of pixel columns that has ink, from left to right. */
function measureInkRuns(text: string, language: Language) {
	const context = createCanvas(2380, 240).getContext("2d")
	context.scale(4, 4)
	createTextBlock({ context, language, palette: PALETTES.report }, text, { size: 36 }).drawAt(0)
	const { data } = context.getImageData(0, 0, 2380, 240)
	const columns = Array<string>(2380).fill(" ")
	for (let pixelIndex = 0; pixelIndex < data.length / 4; pixelIndex += 1) {
		if (data[pixelIndex * 4 + 3]! > 127) columns[pixelIndex % 2380] = "#"
	}
	return columns
		.join("")
		.match(/#+/g)!
		.map((run) => run.length)
}

const PAGE_CASES = Object.entries<PageContent>(SAMPLE_PAGES).flatMap(([name, content]) =>
	LANGUAGES.map((language) => ({ name, content, language })),
)

describe.each(PAGE_CASES)("$name in $language", ({ content, language }) => {
	let lines: Line[]
	beforeAll(async () => {
		lines = await listDrawnLines(content, language)
	})

	it("keeps every line inside the border", () => {
		expect(
			lines.filter(({ left, right, top, bottom }) => !(left > 60 && right < 535 && top > 45 && bottom < 797)),
		).toEqual([])
	})

	it("draws no line over another", () => {
		expect(
			lines.filter((line) => lines.some((other) => other !== line && isOverlapping(line, other))),
		).toEqual([])
	})

	it.each([
		["name", content.childName],
		["title", content.title[language]],
	])("prints the whole %s", (_, expectedText) => {
		expect(removeSpaces(lines.map(({ text }) => text).join(""))).toContain(removeSpaces(expectedText))
	})
})

describe("mixed scripts", () => {
	it.each(LANGUAGES)("joins the four letters of ليلى on a page in %s", (language) => {
		expect(measureInkRuns("ليلى", language)).toHaveLength(1)
	})

	it.each(LANGUAGES)("keeps Grade 5B in order beside ليلى عبد الله on a page in %s", (language) => {
		const expectedRuns = measureInkRuns("Grade 5B", language)

		const runs = measureInkRuns("ليلى عبد الله Grade 5B", language)

		// The sub-pixel position moves an edge by up to one pixel.
		const differences = expectedRuns.map((width, index) => Math.abs(width - runs[index]!))
		expect(Math.max(...differences)).toBeLessThanOrEqual(1)
	})

	it("leaves out an emoji, which the fonts cannot print", async () => {
		const lines = await listDrawnLines(SAMPLE_PAGES.report, "en")

		expect(lines.map(({ text }) => text)).toContain("A curious, kind classmate who asks the best questions")
	})
})

describe("files", () => {
	it("draws one A4 page", async () => {
		const pdf = await renderPdf(SAMPLE_PAGES.longestReport, "ar")

		expect(pdf.toString("latin1").match(/\/MediaBox \[.*?\]/g)).toEqual(["/MediaBox [0 0 595 842]"])
	})

	it.each(emblemSchema.options)("loads the emblem %s", async (emblem) => {
		expect((await loadEmblem(emblem)).width).toBe(320)
	})
})
