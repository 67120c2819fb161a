import * as z from "zod"
import { defineCollection } from "../common/collections"
import { DAY_MS, getPreviousMonth, HOUR_MS } from "../common/dates"

const plusPlanSchema = z.enum(["monthly", "yearly"])
export type PlusPlan = z.infer<typeof plusPlanSchema>

export const subscriptionStatusSchema = z.enum(["pending", "active", "expired", "failed"])
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>

/** One store order of one family. The family's `subscriptionId` names the current one. */
const subscriptionSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	plan: plusPlanSchema,
	status: subscriptionStatusSchema,
	providerOrderId: z.string(),
	receipt: z.string(),
	/** The end of the paid period; null until the receipt is verified. */
	expiresAt: z.string().nullable(),
	willRenew: z.boolean(),
	/** When the scheduled job next verifies the receipt; null when it never will. */
	nextCheckAt: z.string().nullable(),
	/** The earliest month, as "YYYY-MM", whose progress reports are still to be issued. */
	nextReportMonth: z.string(),
	createdAt: z.string(),
})
export type Subscription = z.infer<typeof subscriptionSchema>
export const subscriptionsCollection = defineCollection("subscriptions", subscriptionSchema)

/** Covers the time between the end of a period and the verification of its renewal. */
const RENEWAL_GRACE_MS = DAY_MS

export function hasPlusEntitlement(subscription: Subscription | null, now: Date): boolean {
	if (subscription?.status !== "active" || subscription.expiresAt === null) return false
	return now.getTime() < Date.parse(subscription.expiresAt) + RENEWAL_GRACE_MS
}

/** What the app store returns for a purchase. The server trusts none of it until the receipt is verified. */
export const billingOrderSchema = z.object({
	orderId: z.string().min(1).max(200),
	plan: plusPlanSchema,
	receipt: z.string().min(1).max(100_000),
})
export type BillingOrder = z.infer<typeof billingOrderSchema>

export function getBillingOrder({ providerOrderId, plan, receipt }: Subscription): BillingOrder {
	return { orderId: providerOrderId, plan, receipt }
}

/** Returns the latest month, as "YYYY-MM", that has ended in every time zone. The last zone is UTC−12. */
export function getLastEndedMonth(now: Date): string {
	const currentMonth = new Date(now.getTime() - 12 * HOUR_MS).toISOString().slice(0, 7)
	return getPreviousMonth(currentMonth)
}
