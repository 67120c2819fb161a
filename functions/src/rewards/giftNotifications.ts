import { getFirstName, type Gift, joinDetails, type Translate, type User } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { getApprovalRecord } from "../tasks/approvalQueue"

function formatGiftWithCost(gift: Gift, t: Translate): string {
	return joinDetails(gift.name, t("common.stars", { count: gift.starCost }))
}

export function notifyGiftOffered(transaction: Transaction, childIds: string[], gift: Gift): void {
	notifyUsers(transaction, childIds, {
		kind: "giftOffered",
		renderText: (t) => ({ title: t("rewards.notifications.giftOffered"), body: formatGiftWithCost(gift, t) }),
	})
}

export function notifyGiftRequest(
	transaction: Transaction,
	ownerId: string,
	request: { kind: "giftRequested" | "giftRequestCancelled"; gift: Gift; child: User },
): void {
	const { kind, gift, child } = request
	notifyUsers(transaction, [ownerId], {
		kind,
		childId: child.id,
		quotedRecord: kind === "giftRequested" ? getApprovalRecord("gift", gift.id) : undefined,
		renderText: (t) => ({
			title: t(`rewards.notifications.${kind}`, { name: getFirstName(child.name) }),
			body: formatGiftWithCost(gift, t),
		}),
	})
}

export function notifyGiftGranted(transaction: Transaction, childId: string, gift: Gift): void {
	notifyUsers(transaction, [childId], {
		kind: "giftGranted",
		childId,
		renderText: (t) => ({ title: t("rewards.notifications.giftGranted"), body: gift.name }),
	})
}

export function notifyGiftDeclined(transaction: Transaction, childId: string, gift: Gift): void {
	notifyUsers(transaction, [childId], {
		kind: "giftDeclined",
		childId,
		renderText: (t) => ({
			title: t("rewards.notifications.giftDeclined"),
			body: t("rewards.notifications.giftDeclinedBody", { gift: gift.name }),
		}),
	})
}
