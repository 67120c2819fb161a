// Import this module lazily: it loads a native library and fonts that no other function needs.
import type { Language } from "@najma/domain"
import { type Canvas, createCanvas, PDFDocument, type SKRSContext2D } from "@napi-rs/canvas"
import { drawPage, type PageContent } from "./drawPage"
import { loadEmblem } from "./emblems"
import { PAGE_HEIGHT, PAGE_WIDTH } from "./page"

const PREVIEW_PIXELS_PER_POINT = 2
const PREVIEW_JPEG_QUALITY = 86
export const PREVIEW_HEIGHT_PIXELS = PAGE_HEIGHT * PREVIEW_PIXELS_PER_POINT

export function encodePreview(canvas: Canvas): Promise<Buffer> {
	return canvas.encode("jpeg", PREVIEW_JPEG_QUALITY)
}

export async function renderPdf(content: PageContent, language: Language): Promise<Buffer> {
	const emblem = await loadEmblem(content.emblem)
	const document = new PDFDocument({ title: content.title[language], creator: "Najma" })
	// A page's context is the same class as a canvas's, though its declared type omits `drawImage`.
	drawPage(document.beginPage(PAGE_WIDTH, PAGE_HEIGHT) as SKRSContext2D, content, language, emblem)
	document.endPage()
	return document.close()
}

export async function renderPreview(content: PageContent, language: Language): Promise<Buffer> {
	const emblem = await loadEmblem(content.emblem)
	const canvas = createCanvas(PAGE_WIDTH * PREVIEW_PIXELS_PER_POINT, PREVIEW_HEIGHT_PIXELS)
	const context = canvas.getContext("2d")
	context.scale(PREVIEW_PIXELS_PER_POINT, PREVIEW_PIXELS_PER_POINT)
	drawPage(context, content, language, emblem)
	return encodePreview(canvas)
}
