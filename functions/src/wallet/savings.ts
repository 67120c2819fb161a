import {
	childrenCollection,
	isSavingsGoalFunded,
	localizeText,
	type SavingsGoal,
	savingsGoalsCollection,
} from "@najma/domain"
import { awardAchievement } from "../certificates/awardAchievement"
import type { Transaction } from "../core/transaction"
import { postChildWalletEntry } from "./ledger"

/** Moves `amountMinor` from the child's spendable money into savings, or back when it is negative. */
export async function postSavingsEntries(
	transaction: Transaction,
	goal: SavingsGoal,
	amountMinor: number,
	entryId?: string,
): Promise<void> {
	const entry = {
		type: "transfer" as const,
		refId: null,
		title: localizeText(() => goal.title),
		subtitle: localizeText((t) =>
			t(amountMinor > 0 ? "wallet.entries.toSavings" : "wallet.entries.fromSavings"),
		),
		illustration: goal.illustration,
	}
	await postChildWalletEntry(transaction, goal.childId, { ...entry, amountMinor: -amountMinor })
	await postChildWalletEntry(transaction, goal.childId, { ...entry, amountMinor, id: entryId }, "savings")
}

/** Sets `reachedAt` and issues the achievement the first time that the savings meet the target. */
export async function markSavingsGoalIfReached(transaction: Transaction, goal: SavingsGoal): Promise<void> {
	const child = await transaction.get(childrenCollection, goal.childId)
	if (goal.reachedAt !== null || !isSavingsGoalFunded(goal, child)) return

	transaction.update(savingsGoalsCollection, goal.id, { reachedAt: transaction.now.toISOString() })
	// Successive goals of a child share one document id, so createdAt distinguishes them.
	const goalId = String(Date.parse(goal.createdAt))
	await awardAchievement(transaction, child, {
		type: "savings",
		goalId,
		title: goal.title,
		targetMinor: goal.targetMinor,
	})
}

/** Deletes the child's savings goal, if there is one, and makes its money spendable again. */
export async function deleteSavingsGoal(transaction: Transaction, childId: string): Promise<void> {
	const [child, goal] = await Promise.all([
		transaction.get(childrenCollection, childId),
		transaction.find(savingsGoalsCollection, childId),
	])
	if (!goal) return
	if (child.savingsMinor > 0) await postSavingsEntries(transaction, goal, -child.savingsMinor)
	transaction.delete(savingsGoalsCollection, childId)
}
