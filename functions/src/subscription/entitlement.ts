import { type Family, hasPlusEntitlement, subscriptionsCollection } from "@najma/domain"
import type { Transaction } from "../core/transaction"

export async function isFamilyEntitled(
	transaction: Transaction,
	{ subscriptionId }: Family,
): Promise<boolean> {
	if (subscriptionId === null) return false
	return hasPlusEntitlement(await transaction.find(subscriptionsCollection, subscriptionId), transaction.now)
}
