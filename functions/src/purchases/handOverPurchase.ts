import { AppError, type HandlerInput, purchasesCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { updatePurchase } from "./purchaseTransitions"

export function handOverPurchase(
	{ purchaseId }: HandlerInput<"handOverPurchase">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const { status } = await getSchoolDocument(transaction, caller, purchasesCollection, purchaseId)
		if (status === "completed") return
		if (status !== "approved") {
			throw new AppError(
				"order-not-collectable",
				`purchaseId=${purchaseId}: expected status "approved", got "${status}"`,
			)
		}
		updatePurchase(transaction, purchaseId, { status: "completed" })
	})
}
