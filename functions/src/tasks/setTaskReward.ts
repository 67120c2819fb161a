import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getEditableTask } from "./taskGuards"
import { notifyAboutTask } from "./taskNotifications"
import { replaceReward } from "./taskRewards"
import { saveTask } from "./taskStore"

/** Changes only the reward, which is the one part of a school assignment that the family sets. */
export function setTaskReward(
	{ taskId, reward }: HandlerInput<"setTaskReward">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const stored = await getEditableTask(transaction, caller, taskId)
		const task = { ...stored.task, ...(await replaceReward(transaction, caller, stored, reward)) }
		await saveTask(transaction, task)
		notifyAboutTask(transaction, [task.childId], { kind: "taskUpdated", task, namedUser: caller })
	})
}
