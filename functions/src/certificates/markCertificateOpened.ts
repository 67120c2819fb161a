import { certificateBatchesCollection, certificatesCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"

export function markCertificateOpened(
	{ certificateId, revision }: HandlerInput<"markCertificateOpened">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const certificate = await getFamilyDocument(transaction, caller, certificatesCollection, certificateId)
		const { openedByIds, openedAt, batchId } = certificate
		if (certificate.revision !== revision || openedByIds.includes(caller.id)) return
		transaction.update(certificatesCollection, certificateId, { openedByIds: [...openedByIds, caller.id] })

		// Staff read openedAt and openedCount, which only an adult's first opening sets.
		if (caller.role === "child" || openedAt !== null) return
		transaction.update(certificatesCollection, certificateId, { openedAt: transaction.now.toISOString() })
		if (batchId === null) return
		const { openedCount } = await transaction.get(certificateBatchesCollection, batchId)
		transaction.update(certificateBatchesCollection, batchId, { openedCount: openedCount + 1 })
	})
}
