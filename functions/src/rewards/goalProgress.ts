import {
	type Child,
	childrenCollection,
	familiesCollection,
	findNextGoal,
	getAdultIds,
	type Goal,
	goalsCollection,
	localizeText,
	queryOpenGoals,
} from "@najma/domain"
import { awardAchievement } from "../certificates/awardAchievement"
import type { Transaction } from "../core/transaction"
import { enqueueApproval } from "../tasks/approvalQueue"
import { notifyGoalReached } from "./goalNotifications"

/** Stores the child's lowest active target. `goals` must hold every active goal of the child. */
export function updateNextGoalStars(transaction: Transaction, childId: string, goals: Goal[]): void {
	transaction.update(childrenCollection, childId, { nextGoalStars: findNextGoal(goals)?.targetStars ?? null })
}

async function markGoalReached(transaction: Transaction, goal: Goal): Promise<void> {
	const { reward } = goal
	transaction.update(goalsCollection, goal.id, {
		status: reward ? "awaiting" : "completed",
		reachedAt: transaction.now.toISOString(),
	})
	if (!reward) return

	await enqueueApproval(transaction, {
		kind: "goal",
		refId: goal.id,
		revision: 0,
		familyId: goal.familyId,
		childId: goal.childId,
		title: localizeText(() => goal.title),
		illustration: goal.illustration,
		starCount: reward.type === "points" ? reward.starCount : 0,
		amountMinor: reward.type === "wallet" ? reward.amountMinor : 0,
		giftName: reward.type === "gift" ? reward.giftName : null,
		expiresAt: null,
	})
}

/** Reaches every active goal that `child.starBalance` meets. Below `child.nextGoalStars` it reads nothing. */
export async function markReachedGoals(transaction: Transaction, child: Child): Promise<void> {
	if (child.nextGoalStars === null || child.starBalance < child.nextGoalStars) return

	const [storedGoals, family] = await Promise.all([
		transaction.list(queryOpenGoals(child.familyId, child.id)),
		transaction.get(familiesCollection, child.familyId),
	])
	// Unlike `list`, `get` reflects a goal that an earlier credit in this transaction reached.
	const goals = await Promise.all(storedGoals.map(({ id }) => transaction.get(goalsCollection, id)))
	const reachedGoals = goals.filter(
		({ status, targetStars }) => status === "active" && targetStars <= child.starBalance,
	)

	for (const goal of reachedGoals) {
		await markGoalReached(transaction, goal)
		await awardAchievement(transaction, child, {
			type: "goal",
			goalId: goal.id,
			title: goal.title,
			targetStars: goal.targetStars,
		})
		notifyGoalReached(transaction, goal, child, getAdultIds(family))
	}
	updateNextGoalStars(
		transaction,
		child.id,
		goals.filter((goal) => !reachedGoals.includes(goal)),
	)
}
