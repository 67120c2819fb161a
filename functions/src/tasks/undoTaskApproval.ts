import { AppError, canUndoApproval, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { notifyAboutTask } from "./taskNotifications"
import { reverseReward } from "./taskRewards"
import { saveTask } from "./taskStore"
import { runTaskTransition } from "./taskTransition"

export function undoTaskApproval(
	input: HandlerInput<"undoTaskApproval">,
	context: FamilyContext,
): Promise<void> {
	return runTaskTransition(
		context,
		{ ...input, type: "undone" },
		async (transaction, { task, child }, approvedTask) => {
			if (!canUndoApproval(approvedTask, transaction.now)) {
				throw new AppError(
					"task-undo-expired",
					`taskId=${task.id}: decidedAt=${approvedTask.decidedAt} is over an hour ago`,
				)
			}
			await reverseReward(transaction, { task: approvedTask, child })
			await saveTask(transaction, task)
			notifyAboutTask(transaction, [child.id], {
				kind: "taskApprovalUndone",
				task,
				namedUser: context.caller,
			})
		},
	)
}
