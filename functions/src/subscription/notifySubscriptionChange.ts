import type { Subscription } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"

const KINDS_BY_STATUS = {
	active: "subscriptionActivated",
	expired: "subscriptionExpired",
	failed: "subscriptionFailed",
} as const

/** Notifies the owner of a new status or a renewal, and does nothing for any other change. */
export function notifySubscriptionChange(
	transaction: Transaction,
	ownerId: string,
	previous: Subscription,
	next: Subscription,
): void {
	const hasSameStatus = next.status === previous.status
	const isRenewal =
		hasSameStatus && next.status === "active" && (next.expiresAt ?? "") > (previous.expiresAt ?? "")
	if (next.status === "pending" || (hasSameStatus && !isRenewal)) return

	const kind = isRenewal ? "subscriptionRenewed" : KINDS_BY_STATUS[next.status]
	notifyUsers(transaction, [ownerId], {
		kind,
		renderText: (t) => ({
			title: t(`subscription.notifications.${kind}.title`),
			body: t(`subscription.notifications.${kind}.body`),
		}),
	})
}
