import {
	AppError,
	childrenCollection,
	enrollmentsCollection,
	familiesCollection,
	getEnrollmentChild,
	getEnrollmentParent,
	joinDetails,
	type School,
	studentsCollection,
	usersCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { runLifecycleHooks } from "../lifecycle"
import { notifyUsers } from "../notifications/notifyUsers"
import { syncEnrolledSchoolIds } from "./enrolledSchools"
import { requireSchoolGrade } from "./guards"
import { listGradeStaffIds } from "./recipients"

/** Ends a child's enrollment or request. Open orders are cancelled and the child's money returns to the parent. */
export async function leaveSchool(transaction: Transaction, childId: string): Promise<void> {
	await runLifecycleHooks(
		"onChildLeaveSchool",
		transaction,
		await transaction.get(childrenCollection, childId),
	)
	transaction.update(childrenCollection, childId, { enrollmentStatus: "withdrawn" })
	transaction.delete(studentsCollection, childId)
	transaction.delete(enrollmentsCollection, childId)
	await syncEnrolledSchoolIds(transaction, childId)
}

async function transferToSchool(transaction: Transaction, childId: string, school: School): Promise<void> {
	// A withdrawn child leaves again, because their wallet kept working in the old school's currency.
	await leaveSchool(transaction, childId)
	transaction.update(childrenCollection, childId, {
		schoolId: school.id,
		currency: school.currency,
		timeZone: school.timeZone,
		dailyLimitMinor: school.defaultDailyLimitMinor,
		dailySpending: null,
	})
}

/** Asks `school` to enroll a child, replacing any earlier request. A child of another school leaves it first. */
export async function requestEnrollment(
	transaction: Transaction,
	childId: string,
	school: School,
	grade: string,
): Promise<void> {
	requireSchoolGrade(school, grade)
	const child = await transaction.get(childrenCollection, childId)
	if (child.schoolId !== school.id) await transferToSchool(transaction, childId, school)
	else if (child.enrollmentStatus === "confirmed") {
		throw new AppError("already-enrolled", `childId=${childId} is confirmed at schoolId=${school.id}`)
	}

	const scope = { familyId: child.familyId, childId, schoolId: school.id, grade }
	const [family, { teacherIds, adminIds }] = await Promise.all([
		transaction.get(familiesCollection, child.familyId),
		listGradeStaffIds(transaction, scope),
	])
	const parent = await transaction.get(usersCollection, family.ownerId)

	transaction.update(childrenCollection, childId, { grade, enrollmentStatus: "pending" })
	transaction.set(enrollmentsCollection, {
		...scope,
		id: childId,
		status: "pending",
		child: getEnrollmentChild(child),
		parentId: parent.id,
		parent: getEnrollmentParent(parent),
		declineNote: "",
		requestedAt: transaction.now.toISOString(),
	})
	notifyUsers(transaction, [...teacherIds, ...adminIds], {
		kind: "enrollmentRequested",
		namedIds: [childId],
		renderText: (t) => ({
			title: t("school.notifications.enrollmentRequested"),
			body: joinDetails(child.name, t("common.grade", { grade })),
		}),
	})
}
