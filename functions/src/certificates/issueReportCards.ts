import type { HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { enqueueRendering } from "./certificateJobs"
import { getSchoolTerm, loadReportCardWording } from "./reportCards"
import { addBatch, getRecipient } from "./schoolDocuments"

export async function issueReportCards(
	{ requestId, grade, termId, childIds, commentsByChildId }: HandlerInput<"issueReportCards">,
	{ database, caller }: StaffContext,
): Promise<void> {
	const schoolTerm = await getSchoolTerm(database, caller.schoolId, termId)
	// Read outside the transaction, which would otherwise lock a whole term of marks and attendance.
	const documents = await Promise.all(
		childIds.map(async (childId) => {
			const student = await getRecipient(database, caller, childId, grade)
			const comment = commentsByChildId[childId]
			return { childId, wording: await loadReportCardWording(database, schoolTerm, student, comment) }
		}),
	)

	await database.runTransaction(async (transaction) => {
		const certificates = await addBatch(transaction, caller, { requestId, grade, termId, documents })
		if (certificates) enqueueRendering(transaction, certificates)
	})
}
