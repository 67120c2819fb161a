import { AppError, getPurchaseDisplayStatus, type HandlerInput, purchasesCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import {
	approveAwaitingPurchase,
	declineAwaitingPurchase,
	requireAwaitingStatus,
} from "./purchaseTransitions"

export function decidePurchase(
	{ purchaseId, isApproved }: HandlerInput<"decidePurchase">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const purchase = await getFamilyDocument(transaction, caller, purchasesCollection, purchaseId)
		if (getPurchaseDisplayStatus(purchase, transaction.now) === "expired") {
			throw new AppError("purchase-expired", `purchaseId=${purchaseId} expired at ${purchase.expiresAt}`)
		}
		const isRetry = isApproved ? purchase.paidDate !== null : purchase.status === "declined"
		if (isRetry) return

		requireAwaitingStatus(purchase)
		if (isApproved) await approveAwaitingPurchase(transaction, purchase)
		else await declineAwaitingPurchase(transaction, purchase, "declined")
	})
}
