import { purchasesCollection, queryExpiredPurchases } from "@najma/domain"
import * as logger from "firebase-functions/logger"
import type { ServerContext } from "../core/context"
import { declineAwaitingPurchase } from "./purchaseTransitions"

export async function declineExpiredPurchases({ database, clock }: ServerContext): Promise<void> {
	for await (const page of database.listPages(queryExpiredPurchases(clock.getNow().toISOString()))) {
		for (const { id } of page) {
			await database
				.runTransaction(async (transaction) => {
					const purchase = await transaction.find(purchasesCollection, id)
					if (purchase?.status === "awaiting") await declineAwaitingPurchase(transaction, purchase, "expired")
				})
				.catch((error: unknown) => logger.error(`purchaseId=${id}: expiry failed`, error))
		}
	}
}
