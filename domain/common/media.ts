import * as z from "zod"
import { AppError } from "./appError"
import { defineCollection } from "./collections"
import { mediaUrlSchema } from "./fields"
import type { OperationContracts } from "./operation"

export const MAX_FILE_BYTES = 5 * 1024 * 1024

/** What the app uploads. Only the certificate operations store the fourth kind, "certificate". */
export const mediaKindSchema = z.enum(["childPhoto", "profilePhoto", "taskProof"])
export type MediaKind = z.infer<typeof mediaKindSchema>

export const contentTypeSchema = z.enum(["image/jpeg", "image/png", "application/pdf"])
export type ContentType = z.infer<typeof contentTypeSchema>

/** Records who stored a file, so that nobody can attach or delete another user's URL. Server only. */
const mediaRecordSchema = z.object({
	id: z.string(),
	url: z.string(),
	kind: z.enum([...mediaKindSchema.options, "certificate"]),
	contentType: contentTypeSchema,
	ownerId: z.string(),
	familyId: z.string().nullable(),
	createdAt: z.string(),
})
export type MediaRecord = z.infer<typeof mediaRecordSchema>
export const mediaRecordsCollection = defineCollection("mediaRecords", mediaRecordSchema)

/** The bytes that one account has uploaded in its current 24-hour window. It has the account's id. Server only. */
export const uploadCountersCollection = defineCollection(
	"uploadCounters",
	z.object({ id: z.string(), byteCount: z.int(), expiresAt: z.string() }),
)

export function requireUploadableSize(byteCount: number): void {
	if (byteCount > MAX_FILE_BYTES)
		throw new AppError("file-too-large", `byteCount=${byteCount} exceeds ${MAX_FILE_BYTES}`)
	if (byteCount === 0) throw new AppError("file-empty", "byteCount=0")
}

export const mediaOperations = {
	uploadMedia: {
		access: ["parent", "guardian", "child", "staff"],
		input: z.object({ kind: mediaKindSchema, base64: z.string().min(1) }),
		output: z.object({ url: z.string() }),
	},
	removeMedia: {
		access: ["parent", "guardian", "child", "staff"],
		input: z.object({ url: mediaUrlSchema }),
	},
} as const satisfies OperationContracts
