import { childrenCollection, type HandlerInput, schoolsCollection, studentsCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { runLifecycleHooks } from "../lifecycle"
import { syncGradeAssignments } from "../tasks/assignmentRoster"
import { requireGradeCapacity, requireSchoolGrade } from "./guards"
import { notifyEnrollmentChange } from "./notifyEnrollmentChange"

export async function moveStudents(
	{ childIds, grade }: HandlerInput<"moveStudents">,
	context: StaffContext,
): Promise<void> {
	const { caller, database } = context
	const children = await database.runTransaction(async (transaction) => {
		const [school, students] = await Promise.all([
			transaction.get(schoolsCollection, caller.schoolId),
			Promise.all(childIds.map((id) => getSchoolDocument(transaction, caller, studentsCollection, id))),
		])
		const movingIds = students.filter((student) => student.grade !== grade).map(({ id }) => id)
		requireSchoolGrade(school, grade)
		await requireGradeCapacity(transaction, school.id, grade, movingIds.length)

		for (const id of movingIds) {
			transaction.update(childrenCollection, id, { grade })
			transaction.update(studentsCollection, id, { grade })
		}
		await Promise.all(movingIds.map((id) => notifyEnrollmentChange(transaction, id, "moved")))
		return Promise.all(childIds.map((id) => transaction.get(childrenCollection, id)))
	})
	// Students already in the grade are included, so that a retry finishes hooks that failed.
	await Promise.all(children.map((child) => runLifecycleHooks("onChildUpdate", context, child)))
	await syncGradeAssignments(context, caller.schoolId, grade)
}
