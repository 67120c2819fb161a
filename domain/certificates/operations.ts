import * as z from "zod"
import {
	childIdsSchema,
	gradeNameSchema,
	idSchema,
	languageSchema,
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

const batchFields = { requestId: requestIdSchema, grade: gradeNameSchema }
/** Names the revision that the caller saw, so that a late retry changes nothing. */
const revisionFields = { certificateId: idSchema, revision: z.int() }
const previewFields = { childId: idSchema, language: languageSchema }
const previewSchema = z.object({ jpegBase64: z.string() })

export const certificatesOperations = {
	previewCertificate: {
		access: ISSUERS,
		input: certificateDraftSchema.extend(previewFields),
		output: previewSchema,
	},
	issueCertificates: {
		access: ISSUERS,
		input: certificateDraftSchema.extend({ ...batchFields, childIds: childIdsSchema }),
	},
	correctCertificate: { access: ISSUERS, input: certificateDraftSchema.extend(revisionFields) },
	checkReportCards: {
		access: ISSUERS,
		input: z.object({ grade: gradeNameSchema, termId: idSchema }),
		output: z.object({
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
		}),
	},
	previewReportCard: {
		access: ISSUERS,
		input: z.object({ ...previewFields, termId: idSchema, comment: noteSchema }),
		output: previewSchema,
	},
	issueReportCards: {
		access: ISSUERS,
		input: z.object({
			...batchFields,
			termId: idSchema,
			childIds: childIdsSchema,
			comments: z.array(z.object({ childId: idSchema, text: noteSchema })).max(MAX_CHILDREN_PER_CALL),
		}),
	},
	correctReportCard: { access: ISSUERS, input: z.object({ ...revisionFields, comment: noteSchema }) },
	uploadCertificate: {
		access: ISSUERS,
		input: uploadDetailsSchema.extend({ ...batchFields, childId: idSchema, file: uploadedFileSchema }),
	},
	correctUploadedCertificate: {
		access: ISSUERS,
		input: z.object({
			...revisionFields,
			title: titleSchema,
			/** Null keeps the current file. */
			file: uploadedFileSchema.nullable(),
		}),
	},
	revokeCertificates: {
		access: ISSUERS,
		input: z.object({ certificateIds: z.array(idSchema).min(1).max(MAX_CHILDREN_PER_CALL) }),
	},
	retryCertificate: { access: [...ISSUERS, ...FAMILY_MEMBERS], input: z.object({ certificateId: idSchema }) },
	markCertificateOpened: { access: FAMILY_MEMBERS, input: z.object(revisionFields) },
} as const satisfies OperationContracts
