import {
	type Family,
	formatFirstNames,
	getAdultIds,
	getPicker,
	type NotificationKind,
	type PickupGroup,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"

type PickupNotification = {
	kind: Extract<NotificationKind, `pickup${string}`>
	group: PickupGroup
	/** The adult who caused the change, and so is not notified. */
	actorId?: string
}

export function notifyPickupAdults(
	transaction: Transaction,
	family: Family,
	{ kind, group, actorId }: PickupNotification,
): void {
	const recipientIds = getAdultIds(family).filter((userId) => userId !== actorId)
	notifyUsers(transaction, recipientIds, {
		kind,
		childId: group.childIds[0],
		namedIds: [...group.childIds.slice(1), group.pickerId],
		linkParams: { groupId: group.id },
		renderText(t) {
			const names = { children: formatFirstNames(group.children, t), picker: getPicker(group, t).name }
			return {
				title: t(`dismissal.notifications.${kind}.title`, names),
				body: group.cancelReason
					? t("dismissal.notifications.pickupCancelled.body", {
							reason: t(`dismissal.cancelReasons.${group.cancelReason}`),
						})
					: t(`dismissal.notifications.${kind}.body`, names),
			}
		},
	})
}
