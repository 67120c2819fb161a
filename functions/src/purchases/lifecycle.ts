import {
	childrenCollection,
	getLocalDate,
	mealOrdersCollection,
	purchasesCollection,
	queryOpenPurchases,
	queryUpcomingMealOrders,
	storeAccountsCollection,
} from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import { cancelPlacedMealOrder } from "./mealTransitions"
import { declineAwaitingPurchase, refundPaidPurchase } from "./purchaseTransitions"

export const purchasesLifecycle: LifecycleHooks = {
	async onChildLeaveSchool(transaction, child) {
		const today = getLocalDate(transaction.now, child.timeZone)
		const [purchases, mealOrders] = await Promise.all([
			transaction.list(queryOpenPurchases(child.schoolId, child.id)),
			transaction.list(queryUpcomingMealOrders(child.familyId, child.id, today)),
		])
		for (const purchase of purchases) {
			if (purchase.status === "awaiting") await declineAwaitingPurchase(transaction, purchase, "cancelled")
			else await refundPaidPurchase(transaction, purchase)
		}
		for (const order of mealOrders) await cancelPlacedMealOrder(transaction, order)
		// Both hold amounts in this school's currency.
		transaction.delete(storeAccountsCollection, child.id)
		transaction.update(childrenCollection, child.id, { dailySpending: null })
	},

	async onChildDelete({ database }, child) {
		await database.deleteWhere(purchasesCollection, "childId", child.id)
		await database.deleteWhere(mealOrdersCollection, "childId", child.id)
		await database.deleteWhere(storeAccountsCollection, "id", child.id)
	},
}
