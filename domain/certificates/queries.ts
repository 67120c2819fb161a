import { LIST_PAGE_SIZE, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { MAX_CHILDREN_PER_CALL } from "../common/fields"
import {
	type Certificate,
	type CertificateBatch,
	certificateBatchesCollection,
	type CertificateJob,
	certificateJobsCollection,
	certificatesCollection,
} from "./certificate"
import type { CertificateKind } from "./content"

export function queryChildCertificates(
	familyId: string,
	childId: string,
	kind: CertificateKind | null,
): Query<Certificate> {
	return {
		collection: certificatesCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
		],
		optionalWhere: [["kind", "==", kind]],
		orderBy: [["issuedAt", "desc"]],
		limit: 12,
	}
}

export function queryBatchCertificates(schoolId: string, grade: string, batchId: string): Query<Certificate> {
	return {
		collection: certificatesCollection,
		where: [
			["schoolId", "==", schoolId],
			["grade", "==", grade],
			["batchId", "==", batchId],
		],
		orderBy: [["childName", "asc"]],
		limit: MAX_CHILDREN_PER_CALL,
	}
}

export function queryCertificateBatches(
	schoolId: string,
	grade: string,
	termId: string | null,
): Query<CertificateBatch> {
	return {
		collection: certificateBatchesCollection,
		where: [
			["schoolId", "==", schoolId],
			["grade", "==", grade],
		],
		optionalWhere: [["termId", "==", termId]],
		orderBy: [["issuedAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryCertificateJobs(latestCreatedAt: string): Query<CertificateJob> {
	return {
		collection: certificateJobsCollection,
		where: [["createdAt", "<=", latestCreatedAt]],
		orderBy: [["createdAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}
