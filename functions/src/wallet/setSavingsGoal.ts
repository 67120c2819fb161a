import {
	familiesCollection,
	getAdultIds,
	getFirstName,
	type HandlerInput,
	type SavingsGoal,
	savingsGoalsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { notifyAboutMoney } from "./notifyAboutMoney"
import { markSavingsGoalIfReached } from "./savings"

/** Creates the child's savings goal, or edits it and keeps its money. */
export function setSavingsGoal(
	{ childId, ...fields }: HandlerInput<"setSavingsGoal">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const [child, family, existingGoal] = await Promise.all([
			getFamilyChild(transaction, caller, childId),
			transaction.get(familiesCollection, caller.familyId),
			transaction.find(savingsGoalsCollection, childId),
		])
		const goal: SavingsGoal = {
			...fields,
			id: childId,
			familyId: family.id,
			childId,
			createdAt: existingGoal?.createdAt ?? transaction.now.toISOString(),
			reachedAt: existingGoal?.reachedAt ?? null,
		}
		transaction.set(savingsGoalsCollection, goal)
		if (existingGoal) return markSavingsGoalIfReached(transaction, goal)

		const notification = {
			amountMinor: goal.targetMinor,
			currency: child.currency,
			actor: { id: caller.id, name: getFirstName(caller.name) },
			childId,
			note: goal.title,
		}
		if (caller.role === "child")
			notifyAboutMoney(transaction, getAdultIds(family), "savingsGoalStarted", notification)
		else notifyAboutMoney(transaction, [childId], "savingsGoalAssigned", notification)
	})
}
