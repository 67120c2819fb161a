import {
	certificatesCollection,
	type CertificateWording,
	type Child,
	getLocalDate,
	localizeText,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { enqueueRendering } from "./certificateJobs"
import { addCertificate } from "./certificateRecords"

/** Issues a document that only the family can read, at most once for each child and `key`. */
export async function issueFamilyDocument(
	transaction: Transaction,
	child: Child,
	key: string,
	wording: CertificateWording,
): Promise<void> {
	const id = `${child.id}_${key}`
	if (await transaction.find(certificatesCollection, id)) return

	const certificate = await addCertificate(transaction, {
		...wording,
		id,
		familyId: child.familyId,
		childId: child.id,
		childName: child.name,
		heading: localizeText((t) => t("certificates.page.familyHeading")),
		issuerName: localizeText((t) => t("common.appName")),
		issuerRole: localizeText((t) => t("certificates.page.familyRole")),
		issuedDate: getLocalDate(transaction.now, child.timeZone),
	})
	enqueueRendering(transaction, [certificate])
}
