import { randomUUID } from "node:crypto"
import {
	type CertificateDraft,
	certificateJobsCollection,
	certificatesCollection,
	type Child,
	type OperationInput,
} from "@najma/domain"
import { runCertificateJob } from "../../functions/src/certificates/runCertificateJob"
import { createTestFamily, createTestStaff } from "./builders"
import type { TestServer } from "./server"

export const SCIENCE_FAIR: CertificateDraft = {
	emblem: "microscope",
	title: { en: "Science Fair", ar: "معرض العلوم" },
	citation: { en: "For a solar still.", ar: "تقديرًا لابتكار مقطّر شمسي." },
}

/** Creates Layla's family and her teacher, with shorthands for that teacher's calls in grade 4B. */
export async function createCertificateFixture(server: TestServer) {
	const family = await createTestFamily(server)
	const teacher = await createTestStaff(server, family.school, ["teacher"])
	const { child } = family
	const batchInput = { requestId: "request", grade: "4B", childIds: [child.id] }
	const batchId = `${teacher.id}_request`
	const certificateId = `${batchId}_${child.id}`

	return {
		...family,
		teacher,
		/** The ids that the default request creates. */
		batchId,
		certificateId,
		getCertificate: () => server.database.get(certificatesCollection, certificateId),
		issueCertificates: (fields: Partial<OperationInput<"issueCertificates">> = {}, caller = teacher) =>
			server.callFunction(caller, "issueCertificates", { ...SCIENCE_FAIR, ...batchInput, ...fields }),
		issueReportCards: (fields: Partial<OperationInput<"issueReportCards">> = {}) =>
			server.callFunction(teacher, "issueReportCards", {
				...batchInput,
				termId: "term2",
				commentsByChildId: {},
				...fields,
			}),
		/** Adds an assessment out of 100 in term 2. */
		addMarks: (subjectId: string, scores: [Child, number][]) =>
			server.callFunction(teacher, "saveAssessment", {
				requestId: randomUUID(),
				assessmentId: null,
				grade: "4B",
				termId: "term2",
				subjectId,
				title: "Quiz",
				maxScore: 100,
				scores: scores.map(([{ id }, score]) => ({ childId: id, score })),
			}),
	}
}

export async function getRenderJob({ database }: TestServer, certificateId: string) {
	const { jobId } = await database.get(certificatesCollection, certificateId)
	return database.get(certificateJobsCollection, jobId!)
}

/** Does the trigger's work, and returns the document's files. */
export async function renderCertificateFiles(server: TestServer, certificateId: string) {
	await runCertificateJob(server, await getRenderJob(server, certificateId))
	return (await server.database.get(certificatesCollection, certificateId)).files!
}

/** Returns a one-page PDF that is blue all over. `trailerEntries` joins its trailer dictionary. */
export function buildPdf(trailerEntries = "") {
	return Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 800 400] /Contents 4 0 R>> endobj
4 0 obj <</Length 25>> stream
0 0 1 rg 0 0 800 400 re f
endstream endobj
trailer <</Root 1 0 R ${trailerEntries}>>
%%EOF`)
}

export function buildPasswordProtectedPdf() {
	const hash = `<${"ab".repeat(32)}>`
	return buildPdf(`/ID [<01> <01>] /Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash}>>`)
}
