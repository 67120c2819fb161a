import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { completeApproval } from "./completeApproval"
import { runTaskTransition } from "./taskTransition"

export function approveTask(
	{ bonusStars, ...input }: HandlerInput<"approveTask">,
	context: FamilyContext,
): Promise<void> {
	return runTaskTransition(context, { ...input, type: "approved" }, (transaction, { task, child }) =>
		completeApproval(transaction, context.caller, { task: { ...task, bonusStars }, child }),
	)
}
