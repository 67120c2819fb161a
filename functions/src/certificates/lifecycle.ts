import {
	certificatesCollection,
	certificateSummariesCollection,
	type Child,
	localizeText,
	type User,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import { deleteMedia } from "../media/mediaFiles"
import { enqueueRendering, getFileUrls } from "./certificateJobs"
import { removeCertificate } from "./certificateRecords"

async function deleteChildCertificates(context: ServerContext, child: Child): Promise<void> {
	const { database } = context
	for await (const page of database.listPagesWhere(certificatesCollection, "childId", child.id)) {
		for (const { id } of page) {
			// Clearing jobId first stops a running job from attaching files after the current ones are deleted.
			const certificate = await database.runTransaction((transaction) => {
				transaction.update(certificatesCollection, id, { jobId: null })
				return transaction.get(certificatesCollection, id)
			})
			await Promise.all(getFileUrls(certificate).map((url) => deleteMedia(context, url)))
			await database.runTransaction((transaction) => removeCertificate(transaction, certificate))
		}
	}
	await database.runTransaction((transaction) => transaction.delete(certificateSummariesCollection, child.id))
}

/** The children keep their documents, which are drawn again over the school's name. */
async function anonymizeIssuer({ database }: ServerContext, user: User): Promise<void> {
	for await (const page of database.listPagesWhere(certificatesCollection, "issuerId", user.id)) {
		for (const { id } of page) {
			await database.runTransaction(async (transaction) => {
				const certificate = await transaction.find(certificatesCollection, id)
				if (certificate?.issuerId !== user.id) return
				transaction.update(certificatesCollection, id, {
					issuerId: null,
					issuerPhotoUrl: null,
					issuerName: certificate.heading,
					issuerRole: localizeText((t) => t("certificates.page.adminRole")),
				})
				if (certificate.body) enqueueRendering(transaction, [certificate])
			})
		}
	}
}

export const certificatesLifecycle: LifecycleHooks = {
	onUserUpdate: ({ database }, user) =>
		database.updateWhere(certificatesCollection, "issuerId", user.id, { issuerPhotoUrl: user.photoUrl }),
	onChildDelete: deleteChildCertificates,
	onUserDelete: anonymizeIssuer,
}
