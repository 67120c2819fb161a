import { AppError, isBeforeMealCutoff, type MealOrder, mealOrdersCollection } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { refundOrder } from "./orderPayments"

export function requireBeforeMealCutoff(date: string, timeZone: string, now: Date): void {
	if (!isBeforeMealCutoff(date, timeZone, now)) {
		throw new AppError("meal-cutoff-passed", `date=${date}: the cutoff in timeZone=${timeZone} has passed`)
	}
}

export function setMealOrderStatus(
	transaction: Transaction,
	mealOrderId: string,
	status: MealOrder["status"],
): void {
	transaction.update(mealOrdersCollection, mealOrderId, { status, updatedAt: transaction.now.toISOString() })
}

/** Cancels and refunds an order. Throws "meal-already-served" unless it is placed. */
export async function cancelPlacedMealOrder(transaction: Transaction, order: MealOrder): Promise<void> {
	if (order.status !== "placed") {
		throw new AppError(
			"meal-already-served",
			`mealOrderId=${order.id}: expected status "placed", got "${order.status}"`,
		)
	}
	await refundOrder(transaction, order)
	setMealOrderStatus(transaction, order.id, "cancelled")
}
