import {
	childrenCollection,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
	purchasesCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { createPurchase, getPurchaseResult } from "./createPurchase"
import { requireSameOrder } from "./requireSameOrder"

export function buyStoreItems(
	{ requestId, items }: HandlerInput<"buyStoreItems">,
	{ database, caller }: FamilyContext,
): Promise<OperationOutput<"buyStoreItems">> {
	const purchaseId = getRequestDocumentId(caller.id, requestId)
	return database.runTransaction(async (transaction) => {
		const [existingPurchase, child] = await Promise.all([
			transaction.find(purchasesCollection, purchaseId),
			transaction.get(childrenCollection, caller.id),
		])
		if (existingPurchase) {
			requireSameOrder(existingPurchase, { childId: child.id, items })
			return getPurchaseResult(existingPurchase)
		}

		const request = { purchaseId, child, channel: "app", wasCardRead: false, items } as const
		return getPurchaseResult(await createPurchase(transaction, request))
	})
}
