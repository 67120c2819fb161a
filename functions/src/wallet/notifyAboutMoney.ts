import { type CurrencyCode, formatMoney, type walletNotificationKinds } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"

type MoneyNotification = {
	amountMinor: number
	currency: CurrencyCode
	/** The person whom the text names, with the name as it should appear. */
	actor?: { id: string; name: string }
	childId?: string
	/** Replaces the kind's own body unless empty. */
	note?: string
}

/** Sends a wallet notification, whose texts are stored under its kind. */
export function notifyAboutMoney(
	transaction: Transaction,
	userIds: string[],
	kind: keyof typeof walletNotificationKinds,
	{ amountMinor, currency, actor, childId, note }: MoneyNotification,
): void {
	notifyUsers(transaction, userIds, {
		kind,
		childId,
		namedIds: actor ? [actor.id] : [],
		renderText(t, language) {
			const replace = { amount: formatMoney(amountMinor, currency, language), name: actor?.name }
			return {
				title: t(`wallet.notifications.${kind}.title`, { replace }),
				body: note || t(`wallet.notifications.${kind}.body`, { replace }),
			}
		},
	})
}
