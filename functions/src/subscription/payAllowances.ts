import {
	allowancesCollection,
	type Child,
	childrenCollection,
	familiesCollection,
	formatMoney,
	getFirstName,
	getNextAllowanceInstant,
	getParentWalletId,
	localizeText,
	parentWalletsCollection,
	queryDueAllowances,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { type NotificationContent, notifyUsers } from "../notifications/notifyUsers"
import { notifyAboutMoney } from "../wallet/notifyAboutMoney"
import { postTransfer } from "../wallet/postTransfer"
import { isFamilyEntitled } from "./entitlement"

function buildNotification(
	kind: "allowancePaid" | "allowanceUnfunded",
	child: Child,
	amountMinor: number,
): NotificationContent {
	return {
		kind,
		childId: child.id,
		renderText: (t, language) => ({
			title: t(`subscription.notifications.${kind}.title`, { name: getFirstName(child.name) }),
			body: t(`subscription.notifications.${kind}.body`, {
				amount: formatMoney(amountMinor, child.currency, language),
			}),
		}),
	}
}

/** Pays one period. Periods that passed without Najma Plus or without funds are not paid later. */
async function payAllowance(transaction: Transaction, childId: string, familyId: string): Promise<void> {
	const [allowance, child, family] = await Promise.all([
		transaction.find(allowancesCollection, childId),
		transaction.get(childrenCollection, childId),
		transaction.get(familiesCollection, familyId),
	])
	const now = transaction.now.toISOString()
	if (!allowance || allowance.nextPaymentAt > now) return

	const { amountMinor, schedule, nextReminderAt } = allowance
	const nextPeriodAt = getNextAllowanceInstant(schedule, transaction.now, child.timeZone)
	const nextPeriodFields = { nextPaymentAt: nextPeriodAt, nextReminderAt: null }
	if (!(await isFamilyEntitled(transaction, family))) {
		transaction.update(allowancesCollection, childId, nextPeriodFields)
		return
	}

	const wallet = await transaction.find(parentWalletsCollection, getParentWalletId(familyId, child.schoolId))
	const shortfallMinor = amountMinor - (wallet?.balanceMinor ?? 0)
	if (shortfallMinor > 0) {
		if (nextReminderAt !== null && nextReminderAt > now) return
		transaction.update(allowancesCollection, childId, { nextReminderAt: nextPeriodAt })
		notifyUsers(transaction, [family.ownerId], buildNotification("allowanceUnfunded", child, shortfallMinor))
		return
	}

	const subtitle = localizeText((t) => t(`subscription.allowance.entry.${schedule.frequency}`))
	await postTransfer(transaction, child, { amountMinor, ownerName: family.ownerName, subtitle })
	transaction.update(allowancesCollection, childId, nextPeriodFields)

	const actor = { id: family.ownerId, name: getFirstName(family.ownerName) }
	notifyAboutMoney(transaction, [childId], "moneyReceived", { amountMinor, currency: child.currency, actor })
	notifyUsers(transaction, [family.ownerId], buildNotification("allowancePaid", child, amountMinor))
}

export function payAllowances({ database, clock }: ServerContext): Promise<void> {
	return database.processEach(queryDueAllowances(clock.getNow().toISOString()), ({ id, familyId }) =>
		database.runTransaction((transaction) => payAllowance(transaction, id, familyId)),
	)
}
