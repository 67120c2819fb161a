import * as z from "zod"
import { defineCollection } from "./collections"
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

export const mediaOperations = {
	uploadMedia: {
		access: ["parent", "guardian", "child", "staff"],
		input: z.object({ kind: mediaKindSchema, base64: z.string().min(1) }),
		output: z.object({ url: z.string() }),
	},
	removeMedia: {
		access: ["parent", "guardian", "child", "staff"],
		input: z.object({ url: z.string().min(1).max(500) }),
	},
} as const satisfies OperationContracts
