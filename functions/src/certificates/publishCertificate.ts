import {
	type Certificate,
	certificatesCollection,
	familiesCollection,
	getAdultIds,
	getFirstName,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"

/** Attaches a document's files, and notifies the family once per revision. */
export async function publishCertificate(
	transaction: Transaction,
	certificate: Certificate,
	files: Certificate["files"],
): Promise<void> {
	const { id, kind, childId } = certificate
	transaction.update(certificatesCollection, id, {
		status: "ready",
		jobId: null,
		files,
		isFamilyNotified: true,
	})
	if (certificate.isFamilyNotified) return

	const family = await transaction.get(familiesCollection, certificate.familyId)
	const event = certificate.revision > 1 ? "corrected" : kind
	const name = getFirstName(certificate.childName)
	for (const audience of ["adults", "child"] as const) {
		notifyUsers(transaction, audience === "child" ? [childId] : getAdultIds(family), {
			kind: `${kind}Issued`,
			childId,
			quotedRecord: { collection: certificatesCollection, id },
			linkParams: { certificateId: id },
			renderText: (t, language) => ({
				title: t(`certificates.notifications.${audience}.${event}`, { name }),
				body: certificate.title[language],
			}),
		})
	}
}
