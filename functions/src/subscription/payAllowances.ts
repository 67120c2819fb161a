import {
	type Allowance,
	allowancesCollection,
	type Child,
	childrenCollection,
	familiesCollection,
	type Family,
	formatMoney,
	getFirstName,
	getNextAllowanceInstant,
	localizeText,
	queryDueAllowances,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { type NotificationContent, notifyUsers } from "../notifications/notifyUsers"
import { getParentBalanceMinor } from "../wallet/ledger"
import { notifyAboutMoney } from "../wallet/notifyAboutMoney"
import { postTransfer } from "../wallet/postTransfer"
import { isFamilyEntitled } from "./entitlement"

type DueAllowance = Allowance & { child: Child }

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

function startNextPeriod(transaction: Transaction, { child, schedule }: DueAllowance): void {
	transaction.update(allowancesCollection, child.id, {
		nextPaymentAt: getNextAllowanceInstant(schedule, transaction.now, child.timeZone),
		nextReminderAt: null,
	})
}

async function payAllowance(
	transaction: Transaction,
	family: Family,
	allowance: DueAllowance,
): Promise<void> {
	const { child, amountMinor, schedule } = allowance
	const subtitle = localizeText((t) => t(`subscription.allowance.entry.${schedule.frequency}`))
	await postTransfer(transaction, child, { amountMinor, ownerName: family.ownerName, subtitle })
	startNextPeriod(transaction, allowance)

	const actor = { id: family.ownerId, name: getFirstName(family.ownerName) }
	notifyAboutMoney(transaction, [child.id], "moneyReceived", { amountMinor, currency: child.currency, actor })
	notifyUsers(transaction, [family.ownerId], buildNotification("allowancePaid", child, amountMinor))
}

/** Notifies once per child and period. A wallet's balance counts once, so the shortfalls add up to the top-up needed. */
async function notifyShortfalls(
	transaction: Transaction,
	ownerId: string,
	allowances: DueAllowance[],
): Promise<void> {
	for (const allowance of allowances) {
		const { child, amountMinor, schedule, nextReminderAt } = allowance
		if (nextReminderAt !== null && nextReminderAt > transaction.now.toISOString()) continue

		const isFirstOfWallet = allowances.find((other) => other.child.schoolId === child.schoolId) === allowance
		const balanceMinor = isFirstOfWallet ? await getParentBalanceMinor(transaction, child) : 0
		notifyUsers(
			transaction,
			[ownerId],
			buildNotification("allowanceUnfunded", child, amountMinor - balanceMinor),
		)
		transaction.update(allowancesCollection, child.id, {
			nextReminderAt: getNextAllowanceInstant(schedule, transaction.now, child.timeZone),
		})
	}
}

/** Returns the family's due allowances, in the order in which its children were added. */
async function listDueAllowances(transaction: Transaction, { childIds }: Family): Promise<DueAllowance[]> {
	const allowances = await Promise.all(childIds.map((id) => transaction.find(allowancesCollection, id)))
	return Promise.all(
		allowances
			.filter((allowance) => allowance !== null)
			.filter(({ nextPaymentAt }) => nextPaymentAt <= transaction.now.toISOString())
			.map(async (allowance) => ({
				...allowance,
				child: await transaction.get(childrenCollection, allowance.id),
			})),
	)
}

/** Pays one period of each allowance that the wallet covers. Periods without Najma Plus or funds are not paid later. */
async function payFamilyAllowances(transaction: Transaction, familyId: string): Promise<void> {
	const family = await transaction.get(familiesCollection, familyId)
	const [allowances, isEntitled] = await Promise.all([
		listDueAllowances(transaction, family),
		isFamilyEntitled(transaction, family),
	])
	if (!isEntitled) {
		for (const allowance of allowances) startNextPeriod(transaction, allowance)
		return
	}

	const unfundedAllowances: DueAllowance[] = []
	for (const allowance of allowances) {
		const balanceMinor = await getParentBalanceMinor(transaction, allowance.child)
		if (balanceMinor >= allowance.amountMinor) await payAllowance(transaction, family, allowance)
		else unfundedAllowances.push(allowance)
	}
	await notifyShortfalls(transaction, family.ownerId, unfundedAllowances)
}

export function payAllowances({ database, clock }: ServerContext): Promise<void> {
	return database.processEach(queryDueAllowances(clock.getNow().toISOString()), ({ familyId }) =>
		database.runTransaction((transaction) => payFamilyAllowances(transaction, familyId)),
	)
}
