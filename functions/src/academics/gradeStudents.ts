import { AppError, type StaffUser, type Student, studentsCollection } from "@najma/domain"
import { getSchoolDocument } from "../core/guards"
import type { Transaction } from "../core/transaction"

/** Returns a student of the caller's school, or throws "student-moved" when they are not in `grade`. */
export async function getGradeStudent(
	transaction: Transaction,
	caller: StaffUser,
	grade: string,
	childId: string,
): Promise<Student> {
	const student = await getSchoolDocument(transaction, caller, studentsCollection, childId)
	if (student.grade !== grade) {
		throw new AppError(
			"student-moved",
			`childId=${childId}: expected grade "${grade}", got "${student.grade}"`,
			{
				name: student.name,
			},
		)
	}
	return student
}
