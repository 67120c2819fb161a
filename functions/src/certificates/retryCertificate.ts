import { type Certificate, certificatesCollection, type HandlerInput, type User } from "@najma/domain"
import type { UserContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { enqueueRendering } from "./certificateJobs"
import { getManagedCertificate } from "./schoolDocuments"

function getReadableCertificate(
	transaction: Transaction,
	caller: User,
	certificateId: string,
): Promise<Certificate> {
	const { familyId, schoolId } = caller
	if (familyId !== null)
		return getFamilyDocument(transaction, { ...caller, familyId }, certificatesCollection, certificateId)
	if (schoolId !== null) return getManagedCertificate(transaction, { ...caller, schoolId }, certificateId)
	throw new Error(`userId=${caller.id} has neither familyId nor schoolId`)
}

export function retryCertificate(
	{ certificateId }: HandlerInput<"retryCertificate">,
	{ database, caller }: UserContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const certificate = await getReadableCertificate(transaction, caller, certificateId)
		if (certificate.status === "failed") enqueueRendering(transaction, [certificate])
	})
}
