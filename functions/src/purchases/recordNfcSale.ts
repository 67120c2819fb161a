import {
	cataloguesCollection,
	childrenCollection,
	familiesCollection,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
	purchasesCollection,
	storeAccountsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { createPurchase, getPurchaseResult } from "./createPurchase"
import { requireUsableCard } from "./requireUsableCard"

export function recordNfcSale(
	{ requestId, childId, familyId, cardNumber, items }: HandlerInput<"recordNfcSale">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"recordNfcSale">> {
	const purchaseId = getRequestDocumentId(caller.id, requestId)
	return database.runTransaction(async (transaction) => {
		const [existingPurchase, child, account] = await Promise.all([
			transaction.find(purchasesCollection, purchaseId),
			getSchoolDocument(transaction, caller, childrenCollection, childId),
			transaction.find(storeAccountsCollection, childId),
			// Prefetched for createPurchase, which takes the family's id from the child and not from the input.
			transaction.find(cataloguesCollection, caller.schoolId),
			transaction.find(familiesCollection, familyId),
		])
		if (existingPurchase) return getPurchaseResult(existingPurchase)

		const wasCardRead = cardNumber !== null
		if (wasCardRead) requireUsableCard(account, cardNumber)
		const request = { purchaseId, child, channel: "nfc", wasCardRead, items } as const
		return getPurchaseResult(await createPurchase(transaction, request))
	})
}
