import { AppError, type HandlerInput, type OperationOutput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { approveTask } from "./approveTask"

/** Approves each task in its own transaction, so that one failure leaves the others approved. */
export async function approveTasks(
	{ tasks }: HandlerInput<"approveTasks">,
	context: FamilyContext,
): Promise<OperationOutput<"approveTasks">> {
	const failures: OperationOutput<"approveTasks">["failures"] = []
	// In sequence, because transactions on one child or wallet would collide and retry.
	for (const reference of tasks) {
		try {
			await context.database.runTransaction((transaction) =>
				approveTask(transaction, { ...reference, note: "", bonusStars: 0 }, context.caller),
			)
		} catch (error) {
			if (!(error instanceof AppError)) throw error
			failures.push({ taskId: reference.taskId, code: error.code, details: error.details })
		}
	}
	return { failures }
}
