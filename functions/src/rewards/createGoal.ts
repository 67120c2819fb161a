import {
	AppError,
	getRequestDocumentId,
	type Goal,
	goalsCollection,
	type HandlerInput,
	MAX_OPEN_GOALS,
	type OperationOutput,
	queryOpenGoals,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { requireTargetAboveBalance } from "./goalGuards"
import { notifyGoalSet } from "./goalNotifications"
import { updateNextGoalStars } from "./goalProgress"
import { reserveGoalReward } from "./goalRewards"

export async function createGoal(
	{ requestId, ...fields }: HandlerInput<"createGoal">,
	{ database, caller }: FamilyContext,
): Promise<OperationOutput<"createGoal">> {
	const goalId = getRequestDocumentId(caller.id, requestId)
	await database.runTransaction(async (transaction) => {
		const [existingGoal, child, openGoals] = await Promise.all([
			transaction.find(goalsCollection, goalId),
			getFamilyChild(transaction, caller, fields.childId),
			transaction.list(queryOpenGoals(caller.familyId, fields.childId)),
		])
		if (existingGoal) {
			// The saved reward also holds its currency or gift name.
			const reward = fields.reward && { ...existingGoal.reward, ...fields.reward }
			return requireSameRequest<typeof fields>(existingGoal, { ...fields, reward })
		}
		if (openGoals.length >= MAX_OPEN_GOALS) {
			throw new AppError("too-many-goals", `childId=${child.id} has ${MAX_OPEN_GOALS} open goals`, {
				limit: MAX_OPEN_GOALS,
			})
		}
		requireTargetAboveBalance(child, fields.targetStars)

		const goal: Goal = {
			...fields,
			id: goalId,
			familyId: caller.familyId,
			reward: await reserveGoalReward(transaction, child, fields.reward),
			status: "active",
			reachedAt: null,
			createdAt: transaction.now.toISOString(),
		}
		transaction.set(goalsCollection, goal)
		updateNextGoalStars(transaction, child.id, [...openGoals, goal])
		notifyGoalSet(transaction, goal)
	})
	return { goalId }
}
