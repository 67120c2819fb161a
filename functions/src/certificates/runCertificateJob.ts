import {
	type Certificate,
	type CertificateFile,
	type CertificateJob,
	certificateJobsCollection,
	certificatesCollection,
	type Language,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { DocumentReader } from "../core/documentReader"
import { getSha256Hex } from "../core/getSha256Hex"
import { deleteMedia } from "../media/mediaFiles"
import { runFileSession, type SaveFile } from "./fileSession"
import { publishCertificate } from "./publishCertificate"

// One document is drawn while the others wait on storage. Each holds an 8 MB canvas.
const WORKER_COUNT = 3

/** Returns the number printed under the date, such as "2027-4F9A2C", with "/2" after one correction. */
function getReference({ id, issuedDate, revision }: Certificate): string {
	const digest = getSha256Hex(id).slice(0, 6).toUpperCase()
	return `${issuedDate.slice(0, 4)}-${digest}${revision > 1 ? `/${revision}` : ""}`
}

/** Returns null for a document that was finished, corrected or revoked since the job was enqueued. */
async function findJobCertificate(
	reader: DocumentReader,
	jobId: string,
	certificateId: string,
): Promise<Certificate | null> {
	const certificate = await reader.find(certificatesCollection, certificateId)
	return certificate?.jobId === jobId ? certificate : null
}

async function renderFile(
	certificate: Certificate,
	language: Language,
	saveFile: SaveFile,
): Promise<CertificateFile> {
	const { renderPdf, renderPreview } = await import("./drawing/renderFiles")
	const content = { ...certificate, reference: getReference(certificate) }
	return {
		contentType: "application/pdf",
		fileUrl: await saveFile(await renderPdf(content, language)),
		previewUrl: await saveFile(await renderPreview(content, language)),
	}
}

async function renderCertificate(
	context: ServerContext,
	jobId: string,
	certificateId: string,
): Promise<void> {
	const certificate = await findJobCertificate(context.database, jobId, certificateId)
	if (!certificate) return

	await runFileSession(context, certificate, async (saveFile) => {
		const files = {
			en: await renderFile(certificate, "en", saveFile),
			ar: await renderFile(certificate, "ar", saveFile),
		}
		return context.database.runTransaction(async (transaction) => {
			if (!(await findJobCertificate(transaction, jobId, certificateId))) return false
			await publishCertificate(transaction, certificate, files)
			return true
		})
	})
}

function markRenderFailed({ database }: ServerContext, jobId: string, certificateId: string): Promise<void> {
	return database.runTransaction(async (transaction) => {
		if (!(await findJobCertificate(transaction, jobId, certificateId))) return
		transaction.update(certificatesCollection, certificateId, { status: "failed", jobId: null })
	})
}

/** Deletes a job's obsolete files and draws its documents. Safe to run more than once, and at the same time. */
export async function runCertificateJob(context: ServerContext, job: CertificateJob): Promise<void> {
	await Promise.all(job.obsoleteUrls.map((url) => deleteMedia(context, url)))

	// The workers share one iterator, so each id is taken once.
	const certificateIds = job.certificateIds.values()
	async function runWorker(): Promise<void> {
		for (const certificateId of certificateIds) {
			try {
				await renderCertificate(context, job.id, certificateId)
			} catch (error) {
				console.error(`certificateId=${certificateId}: rendering failed`, error)
				await markRenderFailed(context, job.id, certificateId)
			}
		}
	}
	await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker))
	await context.database.runTransaction((transaction) =>
		transaction.delete(certificateJobsCollection, job.id),
	)
}

/** Finishes a job without drawing: its documents become "failed", which offers their readers a retry. */
export async function abandonCertificateJob(context: ServerContext, job: CertificateJob): Promise<void> {
	await Promise.all(
		job.certificateIds.map((certificateId) => markRenderFailed(context, job.id, certificateId)),
	)
	await runCertificateJob(context, { ...job, certificateIds: [] })
}
