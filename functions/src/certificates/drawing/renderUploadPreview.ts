// Import this module lazily: it loads a native library that no other function needs.
import path from "node:path"
import { AppError, type ContentType } from "@najma/domain"
import { type Canvas, createCanvas } from "@napi-rs/canvas"
import { readJpegSize, readPngSize } from "./imageSize"
import { loadUploadedImage } from "./loadUploadedImage"
import { COLORS } from "./page"
import { encodePreview, PREVIEW_HEIGHT_PIXELS } from "./renderFiles"

// A decoded pixel takes 4 bytes, however small the compressed file is.
const MAX_IMAGE_PIXEL_COUNT = 50_000_000

function createPreviewCanvas({ width, height }: { width: number; height: number }): Canvas {
	const scale = PREVIEW_HEIGHT_PIXELS / Math.max(width, height)
	return createCanvas(Math.ceil(width * scale), Math.ceil(height * scale))
}

async function drawImage(bytes: Buffer, contentType: ContentType): Promise<Canvas> {
	const size = contentType === "image/png" ? readPngSize(bytes) : readJpegSize(bytes)
	if (!size)
		throw new AppError("file-corrupt", `contentType=${contentType}: the header or end marker is missing`)
	if (size.width * size.height > MAX_IMAGE_PIXEL_COUNT) {
		throw new AppError(
			"image-too-large",
			`${size.width}x${size.height} exceeds ${MAX_IMAGE_PIXEL_COUNT} pixels`,
		)
	}
	const image = await loadUploadedImage(bytes)
	const canvas = createPreviewCanvas(image)
	const context = canvas.getContext("2d")
	context.fillStyle = COLORS.white
	context.fillRect(0, 0, canvas.width, canvas.height)
	context.drawImage(image, 0, 0, canvas.width, canvas.height)
	return canvas
}

async function drawFirstPdfPage(bytes: Buffer): Promise<Canvas> {
	const { getDocument, VerbosityLevel } = await import("pdfjs-dist/legacy/build/pdf.mjs")
	const packageDirectory = path.dirname(require.resolve("pdfjs-dist/package.json"))
	const loadingTask = getDocument({
		data: new Uint8Array(bytes),
		cMapUrl: `${packageDirectory}/cmaps/`,
		standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
		wasmUrl: `${packageDirectory}/wasm/`,
		isEvalSupported: false,
		maxImageSize: MAX_IMAGE_PIXEL_COUNT,
		verbosity: VerbosityLevel.ERRORS,
	})
	try {
		const page = await (await loadingTask.promise).getPage(1)
		const pageSize = page.getViewport({ scale: 1 })
		const canvas = createPreviewCanvas(pageSize)
		const viewport = page.getViewport({ scale: canvas.width / pageSize.width })
		// pdf.js supports this canvas on Node, but declares only the browser's.
		await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise
		return canvas
	} finally {
		await loadingTask.destroy()
	}
}

/** Returns a JPEG of an uploaded image or of a PDF's first page. Throws the cause when the file cannot be opened. */
export async function renderUploadPreview(bytes: Buffer, contentType: ContentType): Promise<Buffer> {
	try {
		const canvas = await (contentType === "application/pdf"
			? drawFirstPdfPage(bytes)
			: drawImage(bytes, contentType))
		return await encodePreview(canvas)
	} catch (error) {
		if (error instanceof AppError) throw error
		const needsPassword = error instanceof Error && error.name === "PasswordException"
		throw new AppError(
			needsPassword ? "file-password-protected" : "file-corrupt",
			`contentType=${contentType}: ${error}`,
		)
	}
}
