import {
	buildEmptyCertificateSummary,
	type Certificate,
	type CertificateKind,
	certificatesCollection,
	certificateSummariesCollection,
	type CertificateSummary,
	type Child,
	queryChildCertificates,
} from "@najma/domain"
import { type LiveResult, mapResult, useLiveDocument, useOptionalDocument } from "../useLiveQuery"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"

export function useChildCertificates(child: Child, kind: CertificateKind | null): PagedResult<Certificate> {
	return usePagedQuery(queryChildCertificates(child.familyId, child.id, kind))
}

export function useCertificateSummary(child: Child): LiveResult<CertificateSummary> {
	return mapResult(
		useOptionalDocument(certificateSummariesCollection, child.id),
		(summary) => summary ?? buildEmptyCertificateSummary(child.familyId, child.id),
	)
}

/** `listedCertificate` is the list's copy, which shows while the document loads and when it cannot load offline. */
export function useCertificate(
	certificateId: string,
	listedCertificate?: Certificate,
): LiveResult<Certificate> {
	const result = useLiveDocument(certificatesCollection, certificateId)
	const isWaiting = result.isLoading || result.error?.code === "offline"
	if (isWaiting && listedCertificate?.id === certificateId) {
		return { ...result, data: listedCertificate, error: undefined, isLoading: false }
	}
	return result
}
