import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { deleteSavingsGoal } from "./savings"

export function closeSavingsGoal(
	{ childId }: HandlerInput<"closeSavingsGoal">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		await getFamilyChild(transaction, caller, childId)
		await deleteSavingsGoal(transaction, childId)
	})
}
