import * as z from "zod"
import { defineCollection } from "../common/collections"
import { getLocalDate, MINUTE_MS } from "../common/dates"
import { type Child, getSpentMinor } from "../family/child"
import { storeOrderSchema } from "./orderLines"

export const PURCHASE_DECISION_TIMEOUT_MS = 30 * MINUTE_MS
export const MAX_AWAITING_PURCHASES = 5

/** "approved" is paid and not yet collected. */
export const purchaseStatusSchema = z.enum(["awaiting", "approved", "declined", "completed", "refunded"])

const purchaseSchema = storeOrderSchema.extend({
	channel: z.enum(["app", "nfc"]),
	/** False in the app, and for a counter sale to a student whom the clerk found by name. */
	wasCardRead: z.boolean(),
	status: purchaseStatusSchema,
	declineReason: z.enum(["declined", "expired", "cancelled"]).nullable(),
	/** The deadline of the owner's decision; null for a purchase within the daily limit. */
	expiresAt: z.string().nullable(),
	/** The local date whose daily limit the purchase counts towards; null until it is paid. */
	paidDate: z.string().nullable(),
})
export type Purchase = z.infer<typeof purchaseSchema>
export type PurchaseDeclineReason = NonNullable<Purchase["declineReason"]>
export const purchasesCollection = defineCollection("purchases", purchaseSchema)

/** Returns the origin that lists and the ledger name. It is "card" only when a card was read. */
export function getPurchaseSource({ wasCardRead }: Purchase): "card" | "store" {
	return wasCardRead ? "card" : "store"
}

export function exceedsDailyLimit(child: Child, totalMinor: number, localDate: string): boolean {
	return getSpentMinor(child, localDate) + totalMinor > child.dailyLimitMinor
}

/** Returns the minutes left for the owner's decision, rounded up. */
export function getDecisionMinutesLeft({ expiresAt }: Purchase, now: Date): number {
	const remainingMs = expiresAt === null ? 0 : Date.parse(expiresAt) - now.getTime()
	// A phone's clock can lag the server's, which would show more than the whole timeout.
	return Math.ceil(Math.min(Math.max(remainingMs, 0), PURCHASE_DECISION_TIMEOUT_MS) / MINUTE_MS)
}

/** Returns the status that users see. A request is "expired" from its deadline, even before the job declines it. */
export function getPurchaseDisplayStatus(
	purchase: Purchase,
	now: Date,
): Purchase["status"] | PurchaseDeclineReason {
	if (purchase.status === "awaiting" && getDecisionMinutesLeft(purchase, now) === 0) return "expired"
	return purchase.declineReason ?? purchase.status
}

/** A collected purchase is refundable on the day it was paid; an uncollected one, on any day. */
export function isPurchaseRefundable({ status, paidDate, timeZone }: Purchase, now: Date): boolean {
	return status === "approved" || (status === "completed" && paidDate === getLocalDate(now, timeZone))
}
