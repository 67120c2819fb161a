import {
	AppError,
	type Certificate,
	certificateBatchesCollection,
	certificatesCollection,
	type CertificateWording,
	type StaffUser,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { buildSchoolContent, getManagedCertificate, getRecipient } from "./schoolDocuments"

/** Replaces a document's content under its next revision, signed by the caller. The caller replaces its files. */
export async function supersedeCertificate(
	transaction: Transaction,
	caller: StaffUser,
	{ certificateId, revision }: { certificateId: string; revision: number },
	wording: CertificateWording,
): Promise<Certificate> {
	const certificate = await getManagedCertificate(transaction, caller, certificateId)
	if (certificate.body?.type !== wording.body?.type) {
		throw new AppError(
			"not-found",
			`certificateId=${certificateId}: expected body type ${wording.body?.type}`,
		)
	}
	if (certificate.revision !== revision) {
		throw new AppError(
			"certificate-superseded",
			`certificateId=${certificateId}: expected revision=${revision}, got ${certificate.revision}`,
		)
	}
	const [student, batch] = await Promise.all([
		getRecipient(transaction, caller, certificate.childId),
		transaction.get(certificateBatchesCollection, certificate.batchId),
	])

	const correctedCertificate = {
		...certificate,
		...(await buildSchoolContent(transaction, caller, student, wording, new Date(certificate.issuedAt))),
		issuerId: caller.id,
		issuerPhotoUrl: caller.photoUrl,
		revision: revision + 1,
		isFamilyNotified: false,
		openedByIds: [],
		openedAt: null,
	}
	transaction.set(certificatesCollection, correctedCertificate)
	transaction.update(certificateBatchesCollection, batch.id, {
		openedCount: batch.openedCount - (certificate.openedAt ? 1 : 0),
	})
	if (batch.certificateCount === 1) {
		transaction.update(certificateBatchesCollection, batch.id, {
			title: wording.title,
			emblem: wording.emblem,
		})
	}
	return correctedCertificate
}
