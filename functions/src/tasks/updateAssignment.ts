import { assignmentsCollection, type HandlerInput, isTaskOpen } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { syncGradeAssignments } from "./assignmentRoster"
import { getManagedAssignment, requireAvailableAssignmentDate } from "./assignmentTasks"
import { notifyAboutTask } from "./taskNotifications"
import { saveTask } from "./taskStore"

/** Changes the assignment and its open tasks. Work that is already done stays as it was. */
export async function updateAssignment(
	{ assignmentId, ...fields }: HandlerInput<"updateAssignment">,
	context: StaffContext,
): Promise<void> {
	const { database, caller } = context
	const { grade } = await database.runTransaction(async (transaction) => {
		const { assignment, tasks } = await getManagedAssignment(transaction, caller, assignmentId)
		if (fields.dueDate !== assignment.dueDate)
			await requireAvailableAssignmentDate(transaction, { ...assignment, ...fields })

		transaction.update(assignmentsCollection, assignmentId, fields)
		const editedTasks = tasks.filter(isTaskOpen).map((task) => ({ ...task, ...fields }))
		await Promise.all(editedTasks.map((task) => saveTask(transaction, task)))
		for (const task of editedTasks)
			notifyAboutTask(transaction, [task.childId], { kind: "taskUpdated", task, namedUser: caller })
		return assignment
	})
	// Students can have joined the grade while the assignment was overdue.
	await syncGradeAssignments(context, caller.schoolId, grade)
}
