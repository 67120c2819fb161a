import path from "node:path"
import { AppError, type Certificate, requireUploadableSize, type UploadedFile } from "@najma/domain"
import type { UserContext } from "../core/context"
import { chargeUploadQuota } from "../media/chargeUploadQuota"
import { getContentType } from "../media/contentType"
import type { SaveFile } from "./fileSession"

// JPEG and PNG are interchangeable, because phones often give one the other's extension.
const CONTENT_TYPE_PREFIXES_BY_EXTENSION: Record<string, string> = {
	".pdf": "application/pdf",
	".jpg": "image/",
	".jpeg": "image/",
	".png": "image/",
}

/** Checks a school's own file and stores it with a preview. Both languages get the same file. */
export async function saveUploadedFile(
	context: UserContext,
	file: UploadedFile,
	saveFile: SaveFile,
): Promise<Certificate["files"]> {
	const bytes = Buffer.from(file.base64, "base64")
	requireUploadableSize(bytes.length)

	const contentType = getContentType(bytes)
	const extension = path.extname(file.name).toLowerCase()
	const expectedPrefix = CONTENT_TYPE_PREFIXES_BY_EXTENSION[extension]
	if (expectedPrefix && !contentType?.startsWith(expectedPrefix)) {
		throw new AppError(
			"file-mislabelled",
			`extension=${extension}: expected ${expectedPrefix} content, got ${contentType}`,
		)
	}
	if (!contentType) throw new AppError("file-type-unsupported", "expected JPEG, PNG or PDF content")

	const { renderUploadPreview } = await import("./drawing/renderUploadPreview")
	const preview = await renderUploadPreview(bytes, contentType)
	await chargeUploadQuota(context, bytes.length + preview.length)
	const storedFile = { contentType, fileUrl: await saveFile(bytes), previewUrl: await saveFile(preview) }
	return { en: storedFile, ar: storedFile }
}
