import * as z from "zod"
import { defineCollection } from "../common/collections"
import { localizedTextSchema } from "../common/fields"
import { contentTypeSchema } from "../common/media"
import { certificateContentSchema, certificateKindSchema, emblemSchema } from "./content"

const certificateFileSchema = z.object({
	fileUrl: z.string(),
	contentType: contentTypeSchema,
	previewUrl: z.string(),
})
export type CertificateFile = z.infer<typeof certificateFileSchema>

const certificateSchema = certificateContentSchema.extend({
	id: z.string(),
	familyId: z.string(),
	childId: z.string(),
	/** The next five fields are null on achievements and monthly reports, which no staff member can read. */
	schoolId: z.string().nullable(),
	grade: z.string().nullable(),
	batchId: z.string().nullable(),
	issuerId: z.string().nullable(),
	issuerPhotoUrl: z.string().nullable(),
	issuedAt: z.string(),
	/** 1 at issue. Each correction supersedes the content under the next revision. */
	revision: z.int(),
	status: z.enum(["preparing", "ready", "failed"]),
	/** The only job that may attach files. Null unless `status` is "preparing". */
	jobId: z.string().nullable(),
	/** Null unless `status` is "ready". */
	files: z.object({ en: certificateFileSchema, ar: certificateFileSchema }).nullable(),
	isFamilyNotified: z.boolean(),
	/** The family members who have opened this revision. */
	openedByIds: z.array(z.string()),
	/** When an adult first opened this revision. */
	openedAt: z.string().nullable(),
})
export type Certificate = z.infer<typeof certificateSchema>
export const certificatesCollection = defineCollection("certificates", certificateSchema)

/** One per child, under the child's id. It is created with the child's first document. */
const certificateSummarySchema = z.object({
	id: z.string(),
	familyId: z.string(),
	childId: z.string(),
	counts: z.record(certificateKindSchema, z.int()),
	/** The highest milestone of each type that has been awarded, or 0. */
	milestones: z.object({ tasks: z.int(), streak: z.int() }),
})
export type CertificateSummary = z.infer<typeof certificateSummarySchema>
export const certificateSummariesCollection = defineCollection(
	"certificateSummaries",
	certificateSummarySchema,
)

export function buildEmptyCertificateSummary(familyId: string, childId: string): CertificateSummary {
	return {
		id: childId,
		familyId,
		childId,
		counts: { certificate: 0, report: 0, achievement: 0 },
		milestones: { tasks: 0, streak: 0 },
	}
}

/** The documents that one staff action issued to one grade. */
const certificateBatchSchema = z.object({
	id: z.string(),
	schoolId: z.string(),
	grade: z.string(),
	kind: certificateKindSchema,
	emblem: emblemSchema,
	title: localizedTextSchema,
	/** The term whose marks the report cards show; null for any other batch. */
	termId: z.string().nullable(),
	issuedAt: z.string(),
	certificateCount: z.int(),
	openedCount: z.int(),
})
export type CertificateBatch = z.infer<typeof certificateBatchSchema>
export const certificateBatchesCollection = defineCollection("certificateBatches", certificateBatchSchema)

/** File work that follows a committed transaction. Server only; it is deleted when it is done. */
const certificateJobSchema = z.object({
	id: z.string(),
	/** The documents to draw. */
	certificateIds: z.array(z.string()),
	/** The files to delete. */
	obsoleteUrls: z.array(z.string()),
	createdAt: z.string(),
})
export type CertificateJob = z.infer<typeof certificateJobSchema>
export const certificateJobsCollection = defineCollection("certificateJobs", certificateJobSchema)
