import { allowancesCollection, subscriptionsCollection } from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import { orderClaimsCollection } from "./syncSubscription"

export const subscriptionLifecycle: LifecycleHooks = {
	// An allowance is an amount of the school's currency, paid from the wallet at that school.
	async onChildLeaveSchool(transaction, child) {
		transaction.delete(allowancesCollection, child.id)
	},
	async onChildDelete({ database }, child) {
		await database.deleteWhere(allowancesCollection, "id", child.id)
	},
	// Deleting the claims lets the payer restore the purchase in a new account.
	async onFamilyDelete({ database }, familyId) {
		await database.deleteWhere(subscriptionsCollection, "familyId", familyId)
		await database.deleteWhere(orderClaimsCollection, "familyId", familyId)
	},
}
