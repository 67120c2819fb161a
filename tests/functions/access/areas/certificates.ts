import { getRequestDocumentId } from "@najma/domain"
import { ONE_PIXEL_PNG_BASE64 } from "../../../../dev/fakes/samplePhoto"
import { abandonCertificateJob } from "../../../../functions/src/certificates/runCertificateJob"
import { getRenderJob } from "../../../support/certificates"
import { buildQuizInput } from "../../../support/school"
import type { TestServer } from "../../../support/server"
import {
	defineAreaAccess,
	FAMILY_MEMBERS,
	FAMILY_RECORD,
	GRADE_RECORD,
	GRADE_STAFF,
	GRADE_STAFF_RULE,
} from "../accessRow"
import type { Accounts } from "../accounts"

const DRAFT = {
	emblem: "trophy",
	title: { en: "Star of the week", ar: "نجم الأسبوع" },
	citation: { en: "For kindness", ar: "للطف" },
} as const
const UPLOAD = { title: "Swimming", file: { name: "swimming.png", base64: ONE_PIXEL_PNG_BASE64 } }
const NEW_BATCH = { grade: "4B", requestId: "new" }

async function createRecords(server: TestServer, { teacher, childId, subjectId, termId }: Accounts) {
	function getReference(requestId: string) {
		return { certificateId: `${getRequestDocumentId(teacher.id, requestId)}_${childId}`, revision: 1 }
	}

	const newCertificate = { ...DRAFT, childIds: [childId] }
	const newReport = { termId, childIds: [childId], commentsByChildId: { [childId]: "A good term" } }
	const newUpload = { ...UPLOAD, childId, kind: "certificate" as const }
	await server.callFunction(teacher, "saveAssessment", { ...buildQuizInput(childId, 9), subjectId, termId })
	await server.callFunction(teacher, "issueCertificates", {
		...newCertificate,
		grade: "4B",
		requestId: "drawn",
	})
	await server.callFunction(teacher, "issueReportCards", { ...newReport, grade: "4B", requestId: "report" })
	await server.callFunction(teacher, "uploadCertificate", { ...newUpload, grade: "4B", requestId: "upload" })
	const failedCertificate = getReference("drawn")
	await abandonCertificateJob(server, await getRenderJob(server, failedCertificate.certificateId))
	return {
		newCertificate,
		newReport,
		newUpload,
		failedCertificate,
		report: getReference("report"),
		upload: getReference("upload"),
	}
}

export const certificatesAccess = defineAreaAccess("certificates", createRecords, {
	previewCertificate: {
		...GRADE_STAFF_RULE,
		isReadOnly: true,
		buildInput: ({ newCertificate }) => newCertificate,
	},
	issueCertificates: {
		...GRADE_STAFF_RULE,
		buildInput: ({ newCertificate }) => ({ ...newCertificate, ...NEW_BATCH }),
	},
	correctCertificate: {
		...GRADE_STAFF_RULE,
		buildInput: ({ failedCertificate }) => ({ ...failedCertificate, ...DRAFT }),
	},
	checkReportCards: {
		...GRADE_STAFF_RULE,
		isReadOnly: true,
		buildInput: ({ termId }) => ({ grade: "4B", termId }),
	},
	previewReportCard: { ...GRADE_STAFF_RULE, isReadOnly: true, buildInput: ({ newReport }) => newReport },
	issueReportCards: { ...GRADE_STAFF_RULE, buildInput: ({ newReport }) => ({ ...newReport, ...NEW_BATCH }) },
	correctReportCard: {
		...GRADE_STAFF_RULE,
		buildInput: ({ report }) => ({ ...report, comment: "A great term" }),
	},
	uploadCertificate: { ...GRADE_STAFF_RULE, buildInput: ({ newUpload }) => ({ ...newUpload, ...NEW_BATCH }) },
	correctUploadedCertificate: { ...GRADE_STAFF_RULE, buildInput: ({ upload }) => ({ ...upload, ...UPLOAD }) },
	revokeCertificates: {
		roles: GRADE_STAFF,
		// An id that the caller's school does not hold is skipped, so that a retry succeeds.
		outsiders: { ...GRADE_RECORD, otherSchool: "succeeded" },
		buildInput: ({ upload }) => ({ certificateIds: [upload.certificateId] }),
	},
	retryCertificate: {
		roles: [...GRADE_STAFF, ...FAMILY_MEMBERS],
		outsiders: { ...GRADE_RECORD, ...FAMILY_RECORD },
		buildInput: ({ failedCertificate }) => ({ certificateId: failedCertificate.certificateId }),
	},
	markCertificateOpened: {
		roles: FAMILY_MEMBERS,
		outsiders: FAMILY_RECORD,
		buildInput: ({ upload }) => upload,
	},
})
