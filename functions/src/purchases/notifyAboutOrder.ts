import {
	childrenCollection,
	familiesCollection,
	formatMoney,
	getFirstName,
	joinDetails,
	notificationKinds,
	type OrderNotificationKind,
	type StoreOrder,
	summarizeOrderLines,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { getApprovalRecord } from "../tasks/approvalQueue"

/** Notifies the recipients of `kind`: the family's owner, the child, or both. */
export async function notifyAboutOrder(
	transaction: Transaction,
	kind: OrderNotificationKind,
	order: StoreOrder,
): Promise<void> {
	const [child, family] = await Promise.all([
		transaction.get(childrenCollection, order.childId),
		transaction.get(familiesCollection, order.familyId),
	])
	const userIds = notificationKinds[kind].recipients.map((role) =>
		role === "child" ? child.id : family.ownerId,
	)
	notifyUsers(transaction, userIds, {
		kind,
		childId: child.id,
		quotedRecord: kind === "purchaseAwaiting" ? getApprovalRecord("purchase", order.id) : undefined,
		linkParams: { purchaseId: order.id, mealOrderId: order.id },
		renderText: (t, language) => ({
			title: t(`purchases.notifications.${kind}`, { name: getFirstName(child.name) }),
			body: joinDetails(
				summarizeOrderLines(order.items, language),
				formatMoney(order.totalMinor, order.currency, language),
			),
		}),
	})
}
