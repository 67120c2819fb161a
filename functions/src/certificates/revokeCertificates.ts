import { certificatesCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { deleteRecordNotifications } from "../notifications/quotedRecords"
import { enqueueFileDeletion } from "./certificateJobs"
import { removeCertificate } from "./certificateRecords"
import { getManagedCertificate } from "./schoolDocuments"

/** Deletes documents and their files. An id that the school no longer holds is skipped, so a retry succeeds. */
export async function revokeCertificates(
	{ certificateIds }: HandlerInput<"revokeCertificates">,
	{ database, caller }: StaffContext,
): Promise<void> {
	const revokedCertificates = await database.runTransaction(async (transaction) => {
		const candidates = await Promise.all(
			[...new Set(certificateIds)].map((id) => transaction.find(certificatesCollection, id)),
		)
		const certificates = await Promise.all(
			candidates.flatMap((candidate) =>
				candidate?.schoolId === caller.schoolId
					? [getManagedCertificate(transaction, caller, candidate.id)]
					: [],
			),
		)
		for (const certificate of certificates) await removeCertificate(transaction, certificate)
		enqueueFileDeletion(transaction, certificates)
		return certificates
	})
	await Promise.all(
		revokedCertificates.map(({ id }) =>
			deleteRecordNotifications(database, { collection: certificatesCollection, id }),
		),
	)
}
