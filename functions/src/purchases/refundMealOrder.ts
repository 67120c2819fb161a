import { type HandlerInput, mealOrdersCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { cancelPlacedMealOrder } from "./mealTransitions"
import { notifyAboutOrder } from "./notifyAboutOrder"

/** Refunds a meal that the cafeteria cannot serve. The families' cutoff does not apply. */
export function refundMealOrder(
	{ mealOrderId }: HandlerInput<"refundMealOrder">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const order = await getSchoolDocument(transaction, caller, mealOrdersCollection, mealOrderId)
		if (order.status === "cancelled") return
		await cancelPlacedMealOrder(transaction, order)
		await notifyAboutOrder(transaction, "mealRefunded", order)
	})
}
