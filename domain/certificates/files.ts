import * as z from "zod"
import { titleSchema } from "../common/fields"
import type { ContentType } from "../common/media"
import { localizeText } from "../locales/translator"
import { certificateKindSchema, type CertificateWording } from "./content"

const FILE_EXTENSIONS: Record<ContentType, string> = {
	"application/pdf": "pdf",
	"image/jpeg": "jpg",
	"image/png": "png",
}

// A file name holds 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60

export const uploadDetailsSchema = z.object({
	kind: certificateKindSchema.exclude(["achievement"]),
	title: titleSchema,
})
type UploadDetails = z.infer<typeof uploadDetailsSchema>

export const uploadedFileSchema = z.object(
	{ name: z.string().max(1000), base64: z.string() },
	"certificates.upload.fileRequired",
)
export type UploadedFile = z.infer<typeof uploadedFileSchema>

export function buildUploadWording({ kind, title }: UploadDetails): CertificateWording {
	return {
		kind,
		emblem: kind === "report" ? "graduationCap" : "sportsMedal",
		label: localizeText((t) => t(`certificates.kinds.${kind}`)),
		title: { en: title, ar: title },
		body: null,
	}
}

/** Returns a name that every file system accepts, such as "Layla Haddad - Term 1 Report.pdf". */
export function getDownloadFileName(childName: string, title: string, contentType: ContentType): string {
	const [safeName, safeTitle] = [childName, title].map((text) =>
		text.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim(),
	)
	const baseName = [...`${safeName} - ${safeTitle}`].slice(0, MAX_FILE_NAME_LENGTH).join("").trim()
	return `${baseName}.${FILE_EXTENSIONS[contentType]}`
}
