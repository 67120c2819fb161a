import {
	DAY_MS,
	getLastEndedMonth,
	hasPlusEntitlement,
	type Subscription,
	type SubscriptionStatus,
} from "@najma/domain"
import type { ReceiptVerification } from "./receiptVerifier"

/** An order that the store has not settled in this time fails. "Restore purchase" can still activate it later. */
const PENDING_TIMEOUT_MS = 3 * DAY_MS

/** A store retries a failed renewal, so an expired subscription is verified daily for this long. */
const RENEWAL_RETRY_MS = 60 * DAY_MS

function getNextStatus(
	subscription: Subscription,
	verification: ReceiptVerification,
	now: Date,
): SubscriptionStatus {
	if (verification.status === "valid") return new Date(verification.expiresAt) > now ? "active" : "expired"

	const endedStatus = subscription.expiresAt === null ? "failed" : "expired"
	if (verification.status === "refused") return endedStatus

	// The verification is "pending" or "unavailable", so the status is kept until its timeout.
	const isRecentOrder = now.getTime() - Date.parse(subscription.createdAt) < PENDING_TIMEOUT_MS
	if (subscription.status === "pending" && isRecentOrder) return "pending"
	return hasPlusEntitlement(subscription, now) ? "active" : endedStatus
}

/** An active subscription is verified daily, to learn of a cancellation or refund, and at the end of its period. */
function getNextCheckInstant({ status, expiresAt }: Subscription, now: Date): string | null {
	if (status === "pending") return now.toISOString()
	if (expiresAt === null) return null

	const tomorrow = new Date(now.getTime() + DAY_MS).toISOString()
	if (status === "active") return expiresAt < tomorrow ? expiresAt : tomorrow
	return now.getTime() - Date.parse(expiresAt) < RENEWAL_RETRY_MS ? tomorrow : null
}

/** Returns `subscription` with `verification` applied. */
export function applyVerification(
	subscription: Subscription,
	verification: ReceiptVerification,
	now: Date,
): Subscription {
	const status = getNextStatus(subscription, verification, now)
	const { plan, expiresAt, willRenew } = verification.status === "valid" ? verification : subscription
	const isActivation = status === "active" && subscription.status !== "active"
	const nextSubscription = {
		...subscription,
		status,
		plan,
		expiresAt,
		willRenew,
		nextReportMonth: isActivation ? getLastEndedMonth(now) : subscription.nextReportMonth,
	}
	return { ...nextSubscription, nextCheckAt: getNextCheckInstant(nextSubscription, now) }
}
