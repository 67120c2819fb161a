import { cashTransactionsCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { notifyAboutMoney } from "./notifyAboutMoney"
import { closePayout } from "./payouts"

export function decidePayout(
	{ payoutId, isPaid }: HandlerInput<"decidePayout">,
	{ caller, database }: StaffContext,
): Promise<void> {
	const status = isPaid ? "completed" : "declined"
	return database.runTransaction(async (transaction) => {
		const payout = await getSchoolDocument(transaction, caller, cashTransactionsCollection, payoutId)
		// A second administrator must get an error, or both would hand over the cash.
		const isRetry = payout.status === status && payout.staffId === caller.id
		if (isRetry) return

		await closePayout(transaction, payout, status, caller.id)
		notifyAboutMoney(transaction, [payout.ownerId], isPaid ? "payoutPaid" : "payoutDeclined", payout)
	})
}
