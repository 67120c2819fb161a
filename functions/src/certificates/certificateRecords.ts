// The only code that adds or removes a document, so that each counter follows in the same transaction.
import {
	buildEmptyCertificateSummary,
	type Certificate,
	certificateBatchesCollection,
	type CertificateContent,
	certificatesCollection,
	certificateSummariesCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"

type NewCertificate = CertificateContent &
	Pick<Certificate, "id" | "familyId" | "childId"> &
	Partial<Certificate>

async function changeKindCount(
	transaction: Transaction,
	{ familyId, childId, kind }: Certificate,
	delta: number,
): Promise<void> {
	const summary =
		(await transaction.find(certificateSummariesCollection, childId)) ??
		buildEmptyCertificateSummary(familyId, childId)
	transaction.set(certificateSummariesCollection, {
		...summary,
		counts: { ...summary.counts, [kind]: summary.counts[kind] + delta },
	})
}

/** Adds a document that has no files yet. Calls for one child must not overlap. */
export async function addCertificate(transaction: Transaction, fields: NewCertificate): Promise<Certificate> {
	const certificate: Certificate = {
		schoolId: null,
		grade: null,
		batchId: null,
		issuerId: null,
		issuerPhotoUrl: null,
		issuedAt: transaction.now.toISOString(),
		revision: 1,
		status: "preparing",
		jobId: null,
		files: null,
		isFamilyNotified: false,
		openedByIds: [],
		openedAt: null,
		...fields,
	}
	transaction.set(certificatesCollection, certificate)
	await changeKindCount(transaction, certificate, 1)
	return certificate
}

/** Removes a document, and its batch when it is the last one there. The caller deletes its files. */
export async function removeCertificate(transaction: Transaction, certificate: Certificate): Promise<void> {
	const [batch] = await Promise.all([
		certificate.batchId ? transaction.get(certificateBatchesCollection, certificate.batchId) : null,
		changeKindCount(transaction, certificate, -1),
	])
	transaction.delete(certificatesCollection, certificate.id)
	if (!batch) return

	if (batch.certificateCount === 1) {
		transaction.delete(certificateBatchesCollection, batch.id)
	} else {
		transaction.update(certificateBatchesCollection, batch.id, {
			certificateCount: batch.certificateCount - 1,
			openedCount: batch.openedCount - (certificate.openedAt ? 1 : 0),
		})
	}
}
