import {
	AppError,
	type Child,
	exceedsDailyLimit,
	getLocalDate,
	getStoreItems,
	MAX_AWAITING_PURCHASES,
	type OperationOutput,
	priceOrderLines,
	type Purchase,
	PURCHASE_DECISION_TIMEOUT_MS,
	purchasesCollection,
	type RequestedLine,
} from "@najma/domain"
import { requireConfirmedEnrollment } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { enqueueApproval } from "../tasks/approvalQueue"
import { requireChildBalance } from "../wallet/ledger"
import { notifyAboutOrder } from "./notifyAboutOrder"
import { buildStoreOrder, describeOrder } from "./orderPayments"
import { payPurchase, updatePurchase } from "./purchaseTransitions"
import { getCatalogueItems } from "./storeDocuments"

type PurchaseRequest = Pick<Purchase, "channel" | "wasCardRead"> & {
	purchaseId: string
	child: Child
	items: RequestedLine[]
}

async function requestApproval(transaction: Transaction, child: Child, purchase: Purchase): Promise<void> {
	const { familyId, childId, totalMinor } = purchase
	requireChildBalance(child, "walletMinor", totalMinor)
	if (child.approvalCounts.purchase >= MAX_AWAITING_PURCHASES) {
		throw new AppError(
			"too-many-purchase-requests",
			`childId=${childId} has ${MAX_AWAITING_PURCHASES} awaiting purchases`,
			{
				limit: MAX_AWAITING_PURCHASES,
			},
		)
	}

	const expiresAt = new Date(transaction.now.getTime() + PURCHASE_DECISION_TIMEOUT_MS).toISOString()
	updatePurchase(transaction, purchase.id, { expiresAt })
	await enqueueApproval(transaction, {
		...describeOrder(purchase),
		kind: "purchase",
		revision: 0,
		familyId,
		childId,
		starCount: 0,
		amountMinor: totalMinor,
		giftName: null,
		expiresAt,
	})
	await notifyAboutOrder(transaction, "purchaseAwaiting", purchase)
}

/** Creates a purchase that is paid at once within the daily limit, and awaits the owner above it. */
export async function createPurchase(
	transaction: Transaction,
	{ purchaseId, child, channel, wasCardRead, items }: PurchaseRequest,
): Promise<Purchase> {
	requireConfirmedEnrollment(child)
	const storeItems = getStoreItems(await getCatalogueItems(transaction, child.schoolId))
	const purchase: Purchase = {
		...buildStoreOrder(purchaseId, child, priceOrderLines(items, storeItems), transaction.now),
		channel,
		wasCardRead,
		status: "awaiting",
		declineReason: null,
		expiresAt: null,
		paidDate: null,
	}
	transaction.set(purchasesCollection, purchase)

	if (exceedsDailyLimit(child, purchase.totalMinor, getLocalDate(transaction.now, child.timeZone))) {
		await requestApproval(transaction, child, purchase)
	} else {
		await payPurchase(transaction, purchase, channel === "nfc" ? "completed" : "approved")
		await notifyAboutOrder(transaction, "purchaseMade", purchase)
	}
	return transaction.get(purchasesCollection, purchaseId)
}

export function getPurchaseResult({ id, status, totalMinor }: Purchase): OperationOutput<"recordNfcSale"> {
	return { purchaseId: id, status, totalMinor }
}
