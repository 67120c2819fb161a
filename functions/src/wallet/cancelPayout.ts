import { cashTransactionsCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { closePayout, notifySchoolOffice } from "./payouts"

export function cancelPayout(
	{ payoutId }: HandlerInput<"cancelPayout">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const payout = await getFamilyDocument(transaction, caller, cashTransactionsCollection, payoutId)
		if (payout.status === "cancelled") return

		await closePayout(transaction, payout, "cancelled")
		await notifySchoolOffice(transaction, "payoutCancelled", payout, caller)
	})
}
