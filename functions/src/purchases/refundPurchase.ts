import { AppError, type HandlerInput, isPurchaseRefundable, purchasesCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { notifyAboutOrder } from "./notifyAboutOrder"
import { refundPaidPurchase } from "./purchaseTransitions"

export function refundPurchase(
	{ purchaseId }: HandlerInput<"refundPurchase">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const purchase = await getSchoolDocument(transaction, caller, purchasesCollection, purchaseId)
		if (purchase.status === "refunded") return
		if (!isPurchaseRefundable(purchase, transaction.now)) {
			throw new AppError(
				"purchase-not-refundable",
				`purchaseId=${purchaseId} has status="${purchase.status}" and paidDate=${purchase.paidDate}`,
			)
		}
		await refundPaidPurchase(transaction, purchase)
		await notifyAboutOrder(transaction, "purchaseRefunded", purchase)
	})
}
