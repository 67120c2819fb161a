import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getEditableTask, requireAvailableDueDate, requireParentSource } from "./taskGuards"
import { notifyAboutTask } from "./taskNotifications"
import { replaceReward } from "./taskRewards"
import { saveTask } from "./taskStore"

export function updateTask(
	{ taskId, reward, ...fields }: HandlerInput<"updateTask">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const stored = await getEditableTask(transaction, caller, taskId)
		requireParentSource(stored.task)
		if (fields.dueDate !== stored.task.dueDate)
			await requireAvailableDueDate(transaction, stored.child, fields.dueDate)

		const task = { ...stored.task, ...fields, ...(await replaceReward(transaction, caller, stored, reward)) }
		await saveTask(transaction, task)
		notifyAboutTask(transaction, [task.childId], { kind: "taskUpdated", task, namedUser: caller })
	})
}
