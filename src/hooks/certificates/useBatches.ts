import {
	type Certificate,
	type CertificateBatch,
	certificateBatchesCollection,
	queryBatchCertificates,
	queryCertificateBatches,
} from "@najma/domain"
import { useStaffUser } from "../useCurrentUser"
import { combineResults, type LiveResult, useLiveDocument, useLiveQuery } from "../useLiveQuery"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"

/** Returns what was issued to a grade, newest first. `termId` keeps only that term's report cards. */
export function useCertificateBatches(
	grade: string,
	termId: string | null = null,
): PagedResult<CertificateBatch> {
	return usePagedQuery(queryCertificateBatches(useStaffUser().schoolId, grade, termId))
}

export function useCertificateBatch(
	batchId: string,
): LiveResult<{ batch: CertificateBatch; certificates: Certificate[] }> {
	const batch = useLiveDocument(certificateBatchesCollection, batchId)
	const certificates = useLiveQuery(
		batch.data ? queryBatchCertificates(batch.data.schoolId, batch.data.grade, batchId) : null,
	)
	return combineResults({ batch, certificates })
}
