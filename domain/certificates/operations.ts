import * as z from "zod"
import {
	childIdsSchema,
	gradeNameSchema,
	idSchema,
	localizedTextSchema,
	MAX_CHILDREN_PER_CALL,
	noteSchema,
	requestIdSchema,
	titleSchema,
} from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { uploadDetailsSchema, uploadedFileSchema } from "./files"
import { certificateDraftSchema } from "./templates"

const ISSUERS = ["teacher", "admin"] as const
const FAMILY_MEMBERS = ["parent", "guardian", "child"] as const

export const newCertificateSchema = certificateDraftSchema.extend({ childIds: childIdsSchema })
export const newUploadSchema = uploadDetailsSchema.extend({ childId: idSchema, file: uploadedFileSchema })
export const reportCommentsSchema = z.object({
	commentsByChildId: z
		.record(idSchema, noteSchema)
		.refine(
			(comments) => Object.keys(comments).length <= MAX_CHILDREN_PER_CALL,
			`common.validation.tooMany:${MAX_CHILDREN_PER_CALL}`,
		),
})
export type ReportComments = z.infer<typeof reportCommentsSchema>
export const reportCorrectionSchema = z.object({ comment: noteSchema })
/** A null `file` keeps the current one. */
export const uploadCorrectionSchema = z.object({ title: titleSchema, file: uploadedFileSchema.nullable() })

const newReportCardsSchema = reportCommentsSchema.extend({ termId: idSchema, childIds: childIdsSchema })
const batchFields = { requestId: requestIdSchema, grade: gradeNameSchema }
/** Names the revision that the caller saw, so that a late retry changes nothing. */
const revisionFields = { certificateId: idSchema, revision: z.int() }

const previewSchema = z.object({ childName: z.string(), jpegBase64: localizedTextSchema })
const reportCardCheckSchema = z.object({
	/** The subjects in which nobody in the grade has a mark. */
	unmarkedSubjectIds: z.array(z.string()),
	students: z.array(
		z.object({
			id: z.string(),
			name: z.string(),
			photoUrl: z.string().nullable(),
			meanPercent: z.number().nullable(),
			incompleteSubjectIds: z.array(z.string()),
		}),
	),
})

export const certificatesOperations = {
	previewCertificate: { access: ISSUERS, input: newCertificateSchema, output: previewSchema },
	issueCertificates: { access: ISSUERS, input: newCertificateSchema.extend(batchFields) },
	correctCertificate: { access: ISSUERS, input: certificateDraftSchema.extend(revisionFields) },
	checkReportCards: {
		access: ISSUERS,
		input: z.object({ grade: gradeNameSchema, termId: idSchema }),
		output: reportCardCheckSchema,
	},
	previewReportCard: { access: ISSUERS, input: newReportCardsSchema, output: previewSchema },
	issueReportCards: { access: ISSUERS, input: newReportCardsSchema.extend(batchFields) },
	correctReportCard: { access: ISSUERS, input: reportCorrectionSchema.extend(revisionFields) },
	uploadCertificate: { access: ISSUERS, input: newUploadSchema.extend(batchFields) },
	correctUploadedCertificate: { access: ISSUERS, input: uploadCorrectionSchema.extend(revisionFields) },
	revokeCertificates: {
		access: ISSUERS,
		input: z.object({ certificateIds: z.array(idSchema).min(1).max(MAX_CHILDREN_PER_CALL) }),
	},
	retryCertificate: { access: [...ISSUERS, ...FAMILY_MEMBERS], input: z.object({ certificateId: idSchema }) },
	markCertificateOpened: { access: FAMILY_MEMBERS, input: z.object(revisionFields) },
} as const satisfies OperationContracts
