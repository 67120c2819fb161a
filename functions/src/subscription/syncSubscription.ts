import {
	AppError,
	type BillingOrder,
	defineCollection,
	familiesCollection,
	getLastEndedMonth,
	type Subscription,
	subscriptionsCollection,
	type SubscriptionStatus,
} from "@najma/domain"
import * as z from "zod"
import type { ServerContext } from "../core/context"
import { getSha256Hex } from "../core/getSha256Hex"
import { applyVerification } from "./applyVerification"
import { isFamilyEntitled } from "./entitlement"
import { notifySubscriptionChange } from "./notifySubscriptionChange"

/** Binds a store order, by the hash of its id, to the first family for which its receipt was verified. */
export const orderClaimsCollection = defineCollection(
	"subscriptionOrderClaims",
	z.object({ id: z.string(), familyId: z.string() }),
)

function buildPendingSubscription(
	id: string,
	familyId: string,
	order: BillingOrder,
	now: Date,
): Subscription {
	return {
		id,
		familyId,
		plan: order.plan,
		status: "pending",
		providerOrderId: order.orderId,
		receipt: order.receipt,
		expiresAt: null,
		willRenew: false,
		nextCheckAt: now.toISOString(),
		nextReportMonth: getLastEndedMonth(now),
		createdAt: now.toISOString(),
	}
}

/** Verifies an order's receipt and stores the result. Throws "receipt-already-used" for another family's order. */
export async function syncSubscription(
	{ database, receiptVerifier }: ServerContext,
	familyId: string,
	order: BillingOrder,
): Promise<SubscriptionStatus> {
	const verification = await receiptVerifier.verifyReceipt(order.receipt)
	// A store's order id may contain characters that a document id cannot.
	const claimId = getSha256Hex(order.orderId)
	const subscriptionId = `${familyId}_${claimId}`

	const { status, belongsToOtherFamily } = await database.runTransaction(async (transaction) => {
		const [family, storedSubscription, claim] = await Promise.all([
			transaction.get(familiesCollection, familyId),
			transaction.find(subscriptionsCollection, subscriptionId),
			transaction.find(orderClaimsCollection, claimId),
		])
		const belongsToOtherFamily = claim !== null && claim.familyId !== familyId
		// A stored order is still marked as failed below, so that the job stops verifying it.
		if (belongsToOtherFamily && !storedSubscription)
			return { status: "failed" as const, belongsToOtherFamily }

		const isForOtherOrder = verification.status === "valid" && verification.providerOrderId !== order.orderId
		const result = belongsToOtherFamily || isForOtherOrder ? { status: "refused" as const } : verification

		const previous =
			storedSubscription ?? buildPendingSubscription(subscriptionId, familyId, order, transaction.now)
		const next = applyVerification({ ...previous, receipt: order.receipt }, result, transaction.now)
		transaction.set(subscriptionsCollection, next)
		if (result.status === "valid" && !claim) transaction.set(orderClaimsCollection, { id: claimId, familyId })

		// An order that is not active never replaces one that is.
		const isEntitled = await isFamilyEntitled(transaction, family)
		const becomesCurrent =
			next.status === "active"
				? previous.status !== "active" || !isEntitled
				: !storedSubscription && !isEntitled
		if (becomesCurrent) transaction.update(familiesCollection, familyId, { subscriptionId })
		if (becomesCurrent || family.subscriptionId === subscriptionId) {
			notifySubscriptionChange(transaction, family.ownerId, previous, next)
		}
		return { status: next.status, belongsToOtherFamily }
	})

	if (belongsToOtherFamily) {
		throw new AppError(
			"receipt-already-used",
			`orderId=${order.orderId} belongs to a family other than familyId=${familyId}`,
		)
	}
	return status
}
