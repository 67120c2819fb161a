import { purchasesCollection, queryExpiredPurchases } from "@najma/domain"
import type { ServerContext } from "../core/context"
import { declineAwaitingPurchase } from "./purchaseTransitions"

export function declineExpiredPurchases({ database, clock }: ServerContext): Promise<void> {
	return database.processEach(queryExpiredPurchases(clock.getNow().toISOString()), ({ id }) =>
		database.runTransaction(async (transaction) => {
			const purchase = await transaction.find(purchasesCollection, id)
			if (purchase?.status === "awaiting") await declineAwaitingPurchase(transaction, purchase, "expired")
		}),
	)
}
