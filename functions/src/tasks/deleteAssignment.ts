import { assignmentsCollection, type HandlerInput, isTaskOpen } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getManagedAssignment, unlinkAssignment } from "./assignmentTasks"
import { notifyAboutTask } from "./taskNotifications"
import { deleteTaskProofs } from "./taskProofs"
import { removeTask, saveTask } from "./taskStore"

/** Deletes the assignment and its open tasks. Work that is already done stays with the family. */
export async function deleteAssignment(
	{ assignmentId }: HandlerInput<"deleteAssignment">,
	context: StaffContext,
): Promise<void> {
	const removedTasks = await context.database.runTransaction(async (transaction) => {
		const { tasks } = await getManagedAssignment(transaction, context.caller, assignmentId)
		transaction.delete(assignmentsCollection, assignmentId)
		await Promise.all(
			tasks.map((task) =>
				isTaskOpen(task) ? removeTask(transaction, task) : saveTask(transaction, unlinkAssignment(task)),
			),
		)

		const openTasks = tasks.filter(isTaskOpen)
		for (const task of openTasks)
			notifyAboutTask(transaction, [task.childId], { kind: "taskRemoved", task, namedUser: context.caller })
		return openTasks
	})
	await deleteTaskProofs(context, removedTasks)
}
