import {
	absenceNotesCollection,
	attendanceCollection,
	behaviourNotesCollection,
	getChildScope,
	marksCollection,
	queryChildAbsenceNotes,
	WRITE_PAGE_SIZE,
} from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"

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
			database.deleteWhere(marksCollection, "childId", child.id),
		])
	},

	async onUserDelete({ database }, user) {
		await Promise.all([
			database.deleteWhere(absenceNotesCollection, "authorId", user.id),
			database.updateWhere(behaviourNotesCollection, "staffId", user.id, { staffName: null, text: "" }),
		])
	},
}
