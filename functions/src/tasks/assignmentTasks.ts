import {
	AppError,
	type Assignment,
	assignmentsCollection,
	getLocalDate,
	MAX_ASSIGNMENTS_PER_DAY,
	queryDayAssignments,
	schoolsCollection,
	type StaffUser,
	type Task,
	tasksCollection,
} from "@najma/domain"
import { getSchoolDocument, requireGradeAccess } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { requireDueDateInRange } from "./taskGuards"

export function getAssignmentTaskId(assignmentId: string, childId: string): string {
	return `${assignmentId}_${childId}`
}

/** Returns the tasks of `childIds` that are still linked to the assignment. */
export async function listAssignmentTasks(
	transaction: Transaction,
	assignmentId: string,
	childIds: string[],
): Promise<Task[]> {
	const tasks = await Promise.all(
		childIds.map((childId) => transaction.find(tasksCollection, getAssignmentTaskId(assignmentId, childId))),
	)
	return tasks.filter((task): task is Task => task?.assignmentId === assignmentId)
}

/** Returns an assignment of a grade that the caller manages, with its tasks. */
export async function getManagedAssignment(
	transaction: Transaction,
	caller: StaffUser,
	assignmentId: string,
): Promise<{ assignment: Assignment; tasks: Task[] }> {
	const assignment = await getSchoolDocument(transaction, caller, assignmentsCollection, assignmentId)
	requireGradeAccess(caller, assignment.grade)
	return { assignment, tasks: await listAssignmentTasks(transaction, assignmentId, assignment.childIds) }
}

/** Checks that a grade may get one more assignment on `dueDate`. */
export async function requireAvailableAssignmentDate(
	transaction: Transaction,
	{ schoolId, grade, dueDate }: Pick<Assignment, "schoolId" | "grade" | "dueDate">,
): Promise<void> {
	const [school, dayAssignments] = await Promise.all([
		transaction.get(schoolsCollection, schoolId),
		transaction.list(queryDayAssignments(schoolId, grade, dueDate)),
	])
	requireDueDateInRange(dueDate, getLocalDate(transaction.now, school.timeZone))
	if (dayAssignments.length >= MAX_ASSIGNMENTS_PER_DAY) {
		throw new AppError(
			"assignment-day-full",
			`grade=${grade} has ${MAX_ASSIGNMENTS_PER_DAY} assignments on ${dueDate}`,
			{ limit: MAX_ASSIGNMENTS_PER_DAY },
		)
	}
}

/** Returns a school task as the family's own, so that they can still edit or delete it without its assignment. */
export function unlinkAssignment(task: Task): Task {
	return { ...task, source: "parent", assignmentId: null }
}
