import {
	assessmentsCollection,
	type HandlerInput,
	marksCollection,
	queryAssessmentMarks,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument, requireGradeAccess } from "../core/guards"
import { deleteRecordNotifications } from "../notifications/quotedRecords"

export async function deleteAssessment(
	{ assessmentId }: HandlerInput<"deleteAssessment">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const { schoolId, grade } = await getSchoolDocument(
			transaction,
			caller,
			assessmentsCollection,
			assessmentId,
		)
		requireGradeAccess(caller, grade)
		const marks = await transaction.list(queryAssessmentMarks(schoolId, grade, assessmentId))
		for (const { id } of marks) transaction.delete(marksCollection, id)
		transaction.delete(assessmentsCollection, assessmentId)
	})
	await deleteRecordNotifications(database, { collection: assessmentsCollection, id: assessmentId })
}
