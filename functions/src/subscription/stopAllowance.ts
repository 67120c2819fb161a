import { allowancesCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"

export function stopAllowance(
	{ childId }: HandlerInput<"stopAllowance">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		await getFamilyChild(transaction, caller, childId)
		transaction.delete(allowancesCollection, childId)
	})
}
