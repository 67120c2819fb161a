import { AppError, childrenCollection, goalsCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { dequeueApproval } from "../tasks/approvalQueue"
import { notifyGoalRewardDecided } from "./goalNotifications"
import { payGoalReward, releaseGoalReward } from "./goalRewards"

export function decideGoalReward(
	{ goalId, isApproved }: HandlerInput<"decideGoalReward">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const goal = await getFamilyDocument(transaction, caller, goalsCollection, goalId)
		const isRepeatedCall = goal.status === "completed" && isApproved === (goal.reward !== null)
		if (isRepeatedCall) return
		if (goal.status !== "awaiting") {
			throw new AppError(
				"goal-reward-not-waiting",
				`goalId=${goalId}: expected status "awaiting", got "${goal.status}"`,
			)
		}

		const child = await transaction.get(childrenCollection, goal.childId)
		const grantedReward = isApproved ? goal.reward : null
		transaction.update(goalsCollection, goalId, { status: "completed", reward: grantedReward })
		await dequeueApproval(transaction, { kind: "goal", refId: goalId, childId: child.id })
		if (isApproved) await payGoalReward(transaction, child, goal)
		else await releaseGoalReward(transaction, goal)
		notifyGoalRewardDecided(transaction, goal, grantedReward)
	})
}
