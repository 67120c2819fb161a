import { childrenCollection, goalsCollection, type HandlerInput, queryOpenGoals } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { requireActiveGoal, requireTargetAboveBalance } from "./goalGuards"
import { updateNextGoalStars } from "./goalProgress"
import { releaseGoalReward, reserveGoalReward } from "./goalRewards"

export function updateGoal(
	{ goalId, ...fields }: HandlerInput<"updateGoal">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const goal = await getFamilyDocument(transaction, caller, goalsCollection, goalId)
		requireActiveGoal(goal)
		const [child, openGoals] = await Promise.all([
			transaction.get(childrenCollection, goal.childId),
			transaction.list(queryOpenGoals(goal.familyId, goal.childId)),
		])
		requireTargetAboveBalance(child, fields.targetStars)

		await releaseGoalReward(transaction, goal)
		const updatedGoal = {
			...goal,
			...fields,
			reward: await reserveGoalReward(transaction, child, fields.reward),
		}
		transaction.set(goalsCollection, updatedGoal)
		updateNextGoalStars(transaction, child.id, [...openGoals.filter(({ id }) => id !== goalId), updatedGoal])
	})
}
