import {
	AppError,
	childrenCollection,
	getLocalDate,
	getPurchaseSource,
	getSpentMinor,
	type Purchase,
	type PurchaseDeclineReason,
	purchasesCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { dequeueApproval } from "../tasks/approvalQueue"
import { notifyAboutOrder } from "./notifyAboutOrder"
import { chargeOrder, refundOrder } from "./orderPayments"

export function updatePurchase(
	transaction: Transaction,
	purchaseId: string,
	fields: Partial<Purchase>,
): void {
	transaction.update(purchasesCollection, purchaseId, { ...fields, updatedAt: transaction.now.toISOString() })
}

export function requireAwaitingStatus({ id, status }: Purchase): void {
	if (status !== "awaiting") {
		throw new AppError(
			"purchase-already-decided",
			`purchaseId=${id}: expected status "awaiting", got "${status}"`,
		)
	}
}

async function addDailySpending(
	transaction: Transaction,
	childId: string,
	date: string,
	amountMinor: number,
): Promise<void> {
	const child = await transaction.get(childrenCollection, childId)
	transaction.update(childrenCollection, childId, {
		dailySpending: { date, amountMinor: getSpentMinor(child, date) + amountMinor },
	})
}

function dequeuePurchase(transaction: Transaction, { id, childId }: Purchase): Promise<void> {
	return dequeueApproval(transaction, { kind: "purchase", refId: id, childId })
}

/** Debits the wallet and counts the purchase towards today's limit. */
export async function payPurchase(
	transaction: Transaction,
	purchase: Purchase,
	status: "approved" | "completed",
): Promise<void> {
	const paidDate = getLocalDate(transaction.now, purchase.timeZone)
	await chargeOrder(transaction, purchase, getPurchaseSource(purchase))
	await addDailySpending(transaction, purchase.childId, paidDate, purchase.totalMinor)
	updatePurchase(transaction, purchase.id, { status, paidDate })
}

export async function approveAwaitingPurchase(transaction: Transaction, purchase: Purchase): Promise<void> {
	await payPurchase(transaction, purchase, "approved")
	await dequeuePurchase(transaction, purchase)
	await notifyAboutOrder(transaction, "purchaseApproved", purchase)
}

export async function declineAwaitingPurchase(
	transaction: Transaction,
	purchase: Purchase,
	declineReason: PurchaseDeclineReason,
): Promise<void> {
	updatePurchase(transaction, purchase.id, { status: "declined", declineReason })
	await dequeuePurchase(transaction, purchase)
	if (declineReason === "declined") await notifyAboutOrder(transaction, "purchaseDeclined", purchase)
	if (declineReason === "expired") await notifyAboutOrder(transaction, "purchaseExpired", purchase)
}

export async function refundPaidPurchase(transaction: Transaction, purchase: Purchase): Promise<void> {
	const today = getLocalDate(transaction.now, purchase.timeZone)
	await refundOrder(transaction, purchase)
	// A purchase paid on an earlier day used none of today's limit.
	if (purchase.paidDate === today)
		await addDailySpending(transaction, purchase.childId, today, -purchase.totalMinor)
	updatePurchase(transaction, purchase.id, { status: "refunded" })
}
