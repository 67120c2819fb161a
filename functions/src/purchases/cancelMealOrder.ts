import { type HandlerInput, mealOrdersCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { cancelPlacedMealOrder, requireBeforeMealCutoff } from "./mealTransitions"

export function cancelMealOrder(
	{ mealOrderId }: HandlerInput<"cancelMealOrder">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const order = await getFamilyDocument(transaction, caller, mealOrdersCollection, mealOrderId)
		if (order.status === "cancelled") return
		requireBeforeMealCutoff(order.date, order.timeZone, transaction.now)
		await cancelPlacedMealOrder(transaction, order)
	})
}
