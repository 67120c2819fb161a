import {
	absenceNotesCollection,
	assessmentsCollection,
	attendanceCollection,
	behaviourNotesCollection,
	getChildScope,
	type Mark,
	marksCollection,
	queryAssessmentMarks,
	queryChildAbsenceNotes,
	summarizeMarks,
	WRITE_PAGE_SIZE,
} from "@najma/domain"
import type { Database } from "../core/database"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import type { Transaction } from "../core/transaction"

async function deleteMark(
	transaction: Transaction,
	{ id, schoolId, grade, assessmentId }: Mark,
): Promise<void> {
	const marks = await transaction.list(queryAssessmentMarks(schoolId, grade, assessmentId))
	transaction.delete(marksCollection, id)
	transaction.update(
		assessmentsCollection,
		assessmentId,
		summarizeMarks(marks.filter((mark) => mark.id !== id)),
	)
}

async function deleteChildMarks(database: Database, childId: string): Promise<void> {
	for await (const marks of database.listPagesWhere(marksCollection, "childId", childId)) {
		await database.runTransaction((transaction) =>
			Promise.all(marks.map((mark) => deleteMark(transaction, mark))),
		)
	}
}

export const academicsLifecycle: LifecycleHooks = {
	// Absence notes follow a child to a new grade, so that the new teacher sees them on the roster.
	onChildUpdate: ({ database }, child) =>
		database.updateMatches(
			{ ...queryChildAbsenceNotes(getChildScope(child)), limit: WRITE_PAGE_SIZE },
			() => ({ grade: child.grade }),
		),

	async onChildDelete({ database }, child) {
		await Promise.all([
			database.deleteWhere(absenceNotesCollection, "childId", child.id),
			database.deleteWhere(attendanceCollection, "childId", child.id),
			database.deleteWhere(behaviourNotesCollection, "childId", child.id),
			deleteChildMarks(database, child.id),
		])
	},

	async onUserDelete({ database }, user) {
		await Promise.all([
			database.deleteWhere(absenceNotesCollection, "authorId", user.id),
			database.updateWhere(behaviourNotesCollection, "staffId", user.id, { staffName: null, text: "" }),
		])
	},
}
