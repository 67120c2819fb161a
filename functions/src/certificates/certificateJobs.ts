import { randomUUID } from "node:crypto"
import { type Certificate, certificateJobsCollection, certificatesCollection } from "@najma/domain"
import type { Transaction } from "../core/transaction"

export function getFileUrls({ files }: Certificate): string[] {
	const urls = Object.values(files ?? {}).flatMap(({ fileUrl, previewUrl }) => [fileUrl, previewUrl])
	return [...new Set(urls)]
}

function enqueueJob(transaction: Transaction, certificateIds: string[], obsoleteUrls: string[]): string {
	const id = randomUUID()
	transaction.set(certificateJobsCollection, {
		id,
		certificateIds,
		obsoleteUrls,
		createdAt: transaction.now.toISOString(),
	})
	return id
}

/** Marks documents as preparing and replaces their files after the commit, so that drawing cannot fail the caller. */
export function enqueueRendering(transaction: Transaction, certificates: Certificate[]): void {
	const certificateIds = certificates.map(({ id }) => id)
	const jobId = enqueueJob(transaction, certificateIds, certificates.flatMap(getFileUrls))
	for (const id of certificateIds) {
		transaction.update(certificatesCollection, id, { status: "preparing", jobId, files: null })
	}
}

/** Deletes the files of documents after the commit. */
export function enqueueFileDeletion(transaction: Transaction, certificates: Certificate[]): void {
	const obsoleteUrls = certificates.flatMap(getFileUrls)
	if (obsoleteUrls.length > 0) enqueueJob(transaction, [], obsoleteUrls)
}
