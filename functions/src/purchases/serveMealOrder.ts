import { AppError, getLocalDate, type HandlerInput, mealOrdersCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { setMealOrderStatus } from "./mealTransitions"

export function serveMealOrder(
	{ mealOrderId }: HandlerInput<"serveMealOrder">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const { status, date, timeZone } = await getSchoolDocument(
			transaction,
			caller,
			mealOrdersCollection,
			mealOrderId,
		)
		if (status === "served") return
		if (status === "cancelled")
			throw new AppError("order-not-collectable", `mealOrderId=${mealOrderId} is cancelled`)
		if (date > getLocalDate(transaction.now, timeZone)) {
			throw new AppError("meal-not-due", `mealOrderId=${mealOrderId}: date=${date} is in the future`)
		}
		setMealOrderStatus(transaction, mealOrderId, "served")
	})
}
