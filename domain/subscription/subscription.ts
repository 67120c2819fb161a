import * as z from "zod"
import { defineCollection } from "../common/collections"
import { DAY_MS } from "../common/dates"

export const plusPlanSchema = z.enum(["monthly", "yearly"])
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
