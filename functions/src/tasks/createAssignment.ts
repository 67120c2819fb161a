import {
	AppError,
	type Assignment,
	assignmentsCollection,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
	queryGradeStudents,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireGradeAccess } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { addAssignmentStudents } from "./assignmentRoster"
import { requireAvailableAssignmentDate } from "./assignmentTasks"

export function createAssignment(
	{ requestId, ...fields }: HandlerInput<"createAssignment">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"createAssignment">> {
	const assignmentId = getRequestDocumentId(caller.id, requestId)
	return database.runTransaction(async (transaction) => {
		requireGradeAccess(caller, fields.grade)
		const existingAssignment = await transaction.find(assignmentsCollection, assignmentId)
		if (existingAssignment) {
			requireSameRequest(existingAssignment, fields)
			return { assignmentId }
		}

		const students = await transaction.list(queryGradeStudents(caller.schoolId, fields.grade))
		if (students.length === 0)
			throw new AppError("assignment-no-students", `grade=${fields.grade} has no students`)
		const assignment: Assignment = {
			...fields,
			id: assignmentId,
			schoolId: caller.schoolId,
			childIds: [],
			doneChildIds: [],
			createdAt: transaction.now.toISOString(),
		}
		await requireAvailableAssignmentDate(transaction, assignment)
		transaction.set(assignmentsCollection, assignment)
		await addAssignmentStudents(transaction, assignment, students)
		return { assignmentId }
	})
}
