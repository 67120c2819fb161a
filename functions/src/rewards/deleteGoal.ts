import { goalsCollection, type HandlerInput, queryOpenGoals } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { requireActiveGoal } from "./goalGuards"
import { updateNextGoalStars } from "./goalProgress"
import { releaseGoalReward } from "./goalRewards"

export function deleteGoal(
	{ goalId }: HandlerInput<"deleteGoal">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const goal = await getFamilyDocument(transaction, caller, goalsCollection, goalId)
		requireActiveGoal(goal)
		const openGoals = await transaction.list(queryOpenGoals(goal.familyId, goal.childId))

		await releaseGoalReward(transaction, goal)
		transaction.delete(goalsCollection, goalId)
		updateNextGoalStars(
			transaction,
			goal.childId,
			openGoals.filter(({ id }) => id !== goalId),
		)
	})
}
