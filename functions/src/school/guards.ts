import {
	AppError,
	type Enrollment,
	enrollmentsCollection,
	MAX_STUDENTS_PER_GRADE,
	queryGradeStudents,
	type School,
	type StaffUser,
	type User,
} from "@najma/domain"
import type { Auth } from "firebase-admin/auth"
import { findAuthUser } from "../auth/findAuthUser"
import type { DocumentReader } from "../core/documentReader"
import { getSchoolDocument, requireGradeAccess } from "../core/guards"
import type { Transaction } from "../core/transaction"

export function requireSchoolGrade(school: School, grade: string): void {
	if (!school.grades.includes(grade)) {
		throw new AppError("grade-unknown", `schoolId=${school.id} has no grade=${grade}`)
	}
}

/** Throws "grade-full" unless `addedCount` more students fit, so that a roster query returns the whole grade. */
export async function requireGradeCapacity(
	transaction: Transaction,
	schoolId: string,
	grade: string,
	addedCount: number,
): Promise<void> {
	const students = await transaction.list(queryGradeStudents(schoolId, grade))
	if (students.length + addedCount > MAX_STUDENTS_PER_GRADE) {
		throw new AppError(
			"grade-full",
			`grade=${grade} has ${students.length} students, addedCount=${addedCount}`,
			{
				grade,
				limit: MAX_STUDENTS_PER_GRADE,
			},
		)
	}
}

type Requester = Pick<User, "name" | "email">

/** A user can change their Auth email, so the verified address must be the one that staff are shown. */
export async function hasVerifiedEmail(auth: Auth, userId: string, { email }: Requester): Promise<boolean> {
	const authUser = await findAuthUser(auth, userId)
	return authUser !== null && authUser.emailVerified && authUser.email?.toLowerCase() === email?.toLowerCase()
}

export async function requireVerifiedEmail(auth: Auth, userId: string, requester: Requester): Promise<void> {
	if (await hasVerifiedEmail(auth, userId, requester)) return
	throw new AppError("requester-email-unverified", `userId=${userId} has an unverified email`, {
		name: requester.name,
	})
}

/** Returns an enrollment in a grade that the caller manages. */
export async function getManagedEnrollment(
	reader: DocumentReader,
	caller: StaffUser,
	childId: string,
): Promise<Enrollment> {
	const enrollment = await getSchoolDocument(reader, caller, enrollmentsCollection, childId)
	requireGradeAccess(caller, enrollment.grade)
	return enrollment
}

export function requirePendingEnrollment({ id, status }: Enrollment): void {
	if (status !== "pending") {
		throw new AppError("enrollment-decided", `childId=${id}: expected status "pending", got "${status}"`)
	}
}
