import {
	AppError,
	type Assignment,
	assignmentsCollection,
	buildTask,
	childrenCollection,
	getRequestDocumentId,
	type HandlerInput,
	NO_REWARD,
	type OperationOutput,
	queryGradeStudents,
	type Student,
	taskContentSchema,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireGradeAccess } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { getAssignmentTaskId, requireAvailableAssignmentDate } from "./assignmentTasks"
import { getFamilyAdultIds, notifyAboutTask } from "./taskNotifications"
import { saveTask } from "./taskStore"

async function createStudentTask(
	transaction: Transaction,
	assignment: Assignment,
	student: Student,
): Promise<void> {
	const [child, adultIds] = await Promise.all([
		transaction.get(childrenCollection, student.id),
		getFamilyAdultIds(transaction, student.familyId),
	])
	const { dueDate, schoolId, createdAt } = assignment
	const task = buildTask({
		id: getAssignmentTaskId(assignment.id, child.id),
		familyId: child.familyId,
		childId: child.id,
		...taskContentSchema.parse(assignment),
		dueDate,
		...NO_REWARD,
		currency: child.currency,
		schoolId,
		source: "school",
		assignmentId: assignment.id,
		createdAt,
	})
	await saveTask(transaction, task)
	notifyAboutTask(transaction, [child.id, ...adultIds], { kind: "assignmentPosted", task, namedUser: child })
}

export function createAssignment(
	{ requestId, ...fields }: HandlerInput<"createAssignment">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"createAssignment">> {
	const assignmentId = getRequestDocumentId(caller.id, requestId)
	return database.runTransaction(async (transaction) => {
		requireGradeAccess(caller, fields.grade)
		if (await transaction.find(assignmentsCollection, assignmentId)) return { assignmentId }

		const students = await transaction.list(queryGradeStudents(caller.schoolId, fields.grade))
		if (students.length === 0)
			throw new AppError("assignment-no-students", `grade=${fields.grade} has no students`)
		const assignment: Assignment = {
			...fields,
			id: assignmentId,
			schoolId: caller.schoolId,
			childIds: students.map(({ id }) => id),
			doneChildIds: [],
			createdAt: transaction.now.toISOString(),
		}
		await requireAvailableAssignmentDate(transaction, assignment)
		transaction.set(assignmentsCollection, assignment)
		await Promise.all(students.map((student) => createStudentTask(transaction, assignment, student)))
		return { assignmentId }
	})
}
