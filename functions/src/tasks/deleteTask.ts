import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getEditableTask, requireParentSource } from "./taskGuards"
import { notifyAboutTask } from "./taskNotifications"
import { deleteTaskProofs } from "./taskProofs"
import { removeTask } from "./taskStore"

export async function deleteTask(
	{ taskId }: HandlerInput<"deleteTask">,
	context: FamilyContext,
): Promise<void> {
	const removedTask = await context.database.runTransaction(async (transaction) => {
		const { task } = await getEditableTask(transaction, context.caller, taskId)
		requireParentSource(task)
		await removeTask(transaction, task)
		notifyAboutTask(transaction, [task.childId], { kind: "taskRemoved", task, namedUser: context.caller })
		return task
	})
	await deleteTaskProofs(context, [removedTask])
}
