import {
	AppError,
	getRequestDocumentId,
	type HandlerInput,
	savingsGoalsCollection,
	walletTransactionsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { markSavingsGoalIfReached, postSavingsEntries } from "./savings"

export function moveSavings(
	{ requestId, childId, direction, amountMinor }: HandlerInput<"moveSavings">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	const entryId = getRequestDocumentId(caller.id, requestId)
	const depositMinor = direction === "deposit" ? amountMinor : -amountMinor
	return database.runTransaction(async (transaction) => {
		const [{ savingsMinor, currency }, goal, existingEntry] = await Promise.all([
			getFamilyChild(transaction, caller, childId),
			transaction.find(savingsGoalsCollection, childId),
			transaction.find(walletTransactionsCollection, entryId),
		])
		if (existingEntry) return requireSameRequest(existingEntry, { childId, amountMinor: depositMinor })
		if (!goal) throw new AppError("not-found", `childId=${childId} has no savings goal`)
		if (direction === "withdrawal" && amountMinor > savingsMinor) {
			throw new AppError(
				"insufficient-savings",
				`childId=${childId}: savingsMinor=${savingsMinor} is below amountMinor=${amountMinor}`,
				{ savingsMinor, currency },
			)
		}

		await postSavingsEntries(transaction, goal, depositMinor, entryId)
		await markSavingsGoalIfReached(transaction, goal)
	})
}
