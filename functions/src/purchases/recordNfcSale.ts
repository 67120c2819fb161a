import {
	cataloguesCollection,
	childrenCollection,
	familiesCollection,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
	purchasesCollection,
	type StaffUser,
	storeAccountsCollection,
} from "@najma/domain"
import type { Identity } from "../core/context"
import type { DocumentReader } from "../core/documentReader"
import { getSchoolDocument } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { createPurchase, getPurchaseResult } from "./createPurchase"
import { requireSameOrder } from "./requireSameOrder"
import { requireUsableCard } from "./requireUsableCard"

type Input = HandlerInput<"recordNfcSale">

/** `familyId` and the token's `schoolId` only select what to prefetch: the sale takes both from the child. */
export function prefetchSaleDocuments(
	reader: DocumentReader,
	{ requestId, childId, familyId }: Input,
	{ uid, claims }: Identity,
): Promise<unknown>[] {
	if (typeof claims.schoolId !== "string") return []
	return [
		reader.find(purchasesCollection, getRequestDocumentId(uid, requestId)),
		reader.find(childrenCollection, childId),
		reader.find(storeAccountsCollection, childId),
		reader.find(cataloguesCollection, claims.schoolId),
		reader.find(familiesCollection, familyId),
	]
}

export async function recordNfcSale(
	transaction: Transaction,
	{ requestId, childId, cardNumber, items }: Input,
	caller: StaffUser,
): Promise<OperationOutput<"recordNfcSale">> {
	const purchaseId = getRequestDocumentId(caller.id, requestId)
	const child = await getSchoolDocument(transaction, caller, childrenCollection, childId)
	const existingPurchase = await transaction.find(purchasesCollection, purchaseId)
	if (existingPurchase) {
		requireSameOrder(existingPurchase, { childId, items })
		return getPurchaseResult(existingPurchase)
	}

	const wasCardRead = cardNumber !== null
	if (wasCardRead) requireUsableCard(await transaction.find(storeAccountsCollection, childId), cardNumber)
	const request = { purchaseId, child, channel: "nfc", wasCardRead, items } as const
	return getPurchaseResult(await createPurchase(transaction, request))
}
