import {
	buildStudent,
	childrenCollection,
	enrollmentsCollection,
	type HandlerInput,
	studentsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { runLifecycleHooks } from "../lifecycle"
import { syncGradeAssignments } from "../tasks/assignmentRoster"
import { syncEnrolledSchoolIds } from "./enrolledSchools"
import {
	getManagedEnrollment,
	requireGradeCapacity,
	requirePendingEnrollment,
	requireVerifiedEmail,
} from "./guards"
import { notifyEnrollmentChange } from "./notifyEnrollmentChange"

export async function confirmEnrollment(
	{ childId }: HandlerInput<"confirmEnrollment">,
	context: StaffContext,
): Promise<void> {
	const { auth, caller, database } = context
	await database.runTransaction(async (transaction) => {
		const enrollment = await getManagedEnrollment(transaction, caller, childId)
		if (enrollment.status === "confirmed") return
		requirePendingEnrollment(enrollment)
		await requireVerifiedEmail(auth, enrollment.parentId, enrollment.parent)
		await requireGradeCapacity(transaction, caller.schoolId, enrollment.grade, 1)

		transaction.update(enrollmentsCollection, childId, { status: "confirmed" })
		transaction.update(childrenCollection, childId, { enrollmentStatus: "confirmed" })
		transaction.set(studentsCollection, buildStudent(await transaction.get(childrenCollection, childId)))
		await Promise.all([
			syncEnrolledSchoolIds(transaction, childId),
			notifyEnrollmentChange(transaction, childId, "confirmed"),
		])
	})

	const child = await database.get(childrenCollection, childId)
	await runLifecycleHooks("onChildUpdate", context, child)
	await syncGradeAssignments(context, child.schoolId, child.grade)
}
