import {
	AppError,
	type Certificate,
	certificateBatchesCollection,
	type CertificateContent,
	certificatesCollection,
	type CertificateWording,
	getChildScope,
	getLocalDate,
	getRequestDocumentId,
	localizeText,
	schoolsCollection,
	type StaffUser,
	type Student,
	studentsCollection,
} from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"
import { getSchoolDocument, requireGradeAccess } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import type { Transaction } from "../core/transaction"
import { addCertificate } from "./certificateRecords"

type NewBatch = {
	requestId: string
	grade: string
	termId?: string
	documents: { childId: string; wording: CertificateWording }[]
}

/** Returns a student of a grade that the caller manages, and of `grade` when one is given. */
export async function getRecipient(
	reader: DocumentReader,
	caller: StaffUser,
	childId: string,
	grade?: string,
): Promise<Student> {
	const student = await getSchoolDocument(reader, caller, studentsCollection, childId)
	requireGradeAccess(caller, student.grade)
	if (grade !== undefined && student.grade !== grade) {
		throw new AppError("not-found", `childId=${childId}: expected grade=${grade}, got ${student.grade}`)
	}
	return student
}

/** Completes `wording` with the school's, the student's and the caller's current names. */
export async function buildSchoolContent(
	reader: DocumentReader,
	caller: StaffUser,
	student: Student,
	wording: CertificateWording,
	now: Date,
): Promise<CertificateContent> {
	const school = await reader.get(schoolsCollection, caller.schoolId)
	const { grade } = student
	const role = caller.grades.includes(grade) ? "teacherRole" : "adminRole"
	return {
		...wording,
		heading: school.name,
		childName: student.name,
		issuerName: localizeText(() => caller.name),
		issuerRole: localizeText((t) => t(`certificates.page.${role}`, { grade })),
		issuedDate: getLocalDate(now, school.timeZone),
	}
}

/** Adds a batch and its documents, with no files yet. Returns null when the request has already added them. */
export async function addBatch(
	transaction: Transaction,
	caller: StaffUser,
	batch: NewBatch,
): Promise<Certificate[] | null> {
	const { requestId, grade, termId = null, documents } = batch
	const batchId = getRequestDocumentId(caller.id, requestId)
	const [firstDocument] = documents
	if (!firstDocument) throw new Error(`batchId=${batchId}: expected at least one document`)
	const { kind, emblem, title } = firstDocument.wording
	const summary = { grade, kind, emblem, title, termId, certificateCount: documents.length }
	const existingBatch = await transaction.find(certificateBatchesCollection, batchId)
	if (existingBatch) {
		requireSameRequest(existingBatch, summary)
		await Promise.all(
			documents.map(async ({ childId, wording }) => {
				const certificate = await transaction.find(certificatesCollection, `${batchId}_${childId}`)
				requireSameRequest(certificate ?? {}, wording)
			}),
		)
		return null
	}

	transaction.set(certificateBatchesCollection, {
		...summary,
		id: batchId,
		schoolId: caller.schoolId,
		issuedAt: transaction.now.toISOString(),
		openedCount: 0,
	})
	return Promise.all(
		documents.map(async ({ childId, wording }) => {
			const student = await getRecipient(transaction, caller, childId, grade)
			return addCertificate(transaction, {
				...(await buildSchoolContent(transaction, caller, student, wording, transaction.now)),
				...getChildScope(student),
				id: `${batchId}_${student.id}`,
				batchId,
				issuerId: caller.id,
				issuerPhotoUrl: caller.photoUrl,
			})
		}),
	)
}

/** Returns a document that the caller's school issued to a grade that the caller manages. */
export async function getManagedCertificate(
	reader: DocumentReader,
	caller: StaffUser,
	certificateId: string,
): Promise<Certificate & { batchId: string }> {
	const certificate = await getSchoolDocument(reader, caller, certificatesCollection, certificateId)
	const { grade, batchId } = certificate
	if (grade === null || batchId === null)
		throw new Error(`certificateId=${certificateId} has a schoolId but no batch`)
	requireGradeAccess(caller, grade)
	return { ...certificate, batchId }
}
