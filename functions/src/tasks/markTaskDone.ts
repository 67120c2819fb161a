import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { completeApproval } from "./completeApproval"
import { requireRewardAccess } from "./taskGuards"
import { runTaskTransition } from "./taskTransition"

/** Approves an open task without a submission, as for a child who has no phone. */
export function markTaskDone(
	{ bonusStars, ...input }: HandlerInput<"markTaskDone">,
	context: FamilyContext,
): Promise<void> {
	return runTaskTransition(context, { ...input, type: "markedDone" }, (transaction, { task, child }) => {
		requireRewardAccess(context.caller, task)
		// workDate equals dueDate, so that a call made days later does not end the streak.
		const workDate = task.dueDate
		return completeApproval(transaction, context.caller, { task: { ...task, bonusStars, workDate }, child })
	})
}
