import { certificateBatchesCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { enqueueRendering } from "./certificateJobs"
import { getSchoolTerm, loadReportCardWording } from "./reportCards"
import { getManagedCertificate } from "./schoolDocuments"
import { supersedeCertificate } from "./supersedeCertificate"

/** Supersedes a report card with the term's current marks and attendance. */
export async function correctReportCard(
	input: HandlerInput<"correctReportCard">,
	{ database, caller }: StaffContext,
): Promise<void> {
	const { batchId, childId, childName } = await getManagedCertificate(database, caller, input.certificateId)
	const { grade, termId } = await database.get(certificateBatchesCollection, batchId)
	const schoolTerm = await getSchoolTerm(database, caller.schoolId, termId)
	const student = { id: childId, name: childName, grade }
	const wording = await loadReportCardWording(database, schoolTerm, student, input.comment)

	await database.runTransaction(async (transaction) => {
		const certificate = await supersedeCertificate(transaction, caller, input, wording)
		enqueueRendering(transaction, [certificate])
	})
}
