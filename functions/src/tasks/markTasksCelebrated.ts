import { type HandlerInput, tasksCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"

/** Skips a task that was changed or deleted since the child saw it, so that the queued call cannot fail. */
export function markTasksCelebrated(
	{ tasks }: HandlerInput<"markTasksCelebrated">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		await Promise.all(
			tasks.map(async ({ taskId, revision }) => {
				const task = await transaction.find(tasksCollection, taskId)
				if (task?.childId === caller.id && task.revision === revision) {
					transaction.update(tasksCollection, taskId, { isCelebrationPending: false })
				}
			}),
		)
	})
}
