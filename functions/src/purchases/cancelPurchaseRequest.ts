import { type HandlerInput, purchasesCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { declineAwaitingPurchase, requireAwaitingStatus } from "./purchaseTransitions"

export function cancelPurchaseRequest(
	{ purchaseId }: HandlerInput<"cancelPurchaseRequest">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const purchase = await getFamilyDocument(transaction, caller, purchasesCollection, purchaseId)
		if (purchase.status === "declined") return
		requireAwaitingStatus(purchase)
		await declineAwaitingPurchase(transaction, purchase, "cancelled")
	})
}
