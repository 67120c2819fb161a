import {
	type Assignment,
	assignmentsCollection,
	buildTask,
	childrenCollection,
	getLocalDate,
	isTaskOpen,
	NO_REWARD,
	queryGradeStudents,
	queryUpcomingAssignments,
	schoolsCollection,
	type Student,
	taskContentSchema,
	tasksCollection,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { getAssignmentTaskId, listAssignmentTasks } from "./assignmentTasks"
import { getFamilyAdultIds, notifyAboutTask } from "./taskNotifications"
import { saveTask } from "./taskStore"

/** A student who left the school and returned keeps the attempt that became their family's own task. */
async function createStudentTask(
	transaction: Transaction,
	assignment: Assignment,
	student: Student,
): Promise<void> {
	const id = getAssignmentTaskId(assignment.id, student.id)
	const [existingTask, child, adultIds] = await Promise.all([
		transaction.find(tasksCollection, id),
		transaction.get(childrenCollection, student.id),
		getFamilyAdultIds(transaction, student.familyId),
	])
	if (existingTask) return

	const task = buildTask({
		id,
		familyId: child.familyId,
		childId: child.id,
		...taskContentSchema.parse(assignment),
		dueDate: assignment.dueDate,
		...NO_REWARD,
		currency: child.currency,
		schoolId: assignment.schoolId,
		source: "school",
		assignmentId: assignment.id,
		createdAt: transaction.now.toISOString(),
	})
	await saveTask(transaction, task)
	notifyAboutTask(transaction, [child.id, ...adultIds], { kind: "assignmentPosted", task, namedUser: child })
}

/** Gives a task to each of `students` who has none for `assignment`. */
export async function addAssignmentStudents(
	transaction: Transaction,
	assignment: Assignment,
	students: Student[],
): Promise<void> {
	const newStudents = students.filter(({ id }) => !assignment.childIds.includes(id))
	if (newStudents.length === 0) return
	await Promise.all(newStudents.map((student) => createStudentTask(transaction, assignment, student)))

	const childIds = [...assignment.childIds, ...newStudents.map(({ id }) => id)]
	const tasks = await listAssignmentTasks(transaction, assignment.id, childIds)
	transaction.update(assignmentsCollection, assignment.id, {
		childIds: tasks.map(({ childId }) => childId),
		doneChildIds: tasks.filter((task) => !isTaskOpen(task)).map(({ childId }) => childId),
	})
}

/** Gives a grade's new students its assignments that are due today or later. Safe to run again. */
export async function syncGradeAssignments(
	{ clock, database }: ServerContext,
	schoolId: string,
	grade: string,
): Promise<void> {
	const { timeZone } = await database.get(schoolsCollection, schoolId)
	const today = getLocalDate(clock.getNow(), timeZone)

	for await (const page of database.listPages(queryUpcomingAssignments(schoolId, grade, today))) {
		for (const { id } of page) {
			await database.runTransaction(async (transaction) => {
				const [assignment, students] = await Promise.all([
					transaction.find(assignmentsCollection, id),
					transaction.list(queryGradeStudents(schoolId, grade)),
				])
				if (assignment) await addAssignmentStudents(transaction, assignment, students)
			})
		}
	}
}
