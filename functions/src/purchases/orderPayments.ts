import {
	AppError,
	type Child,
	childrenCollection,
	familiesCollection,
	formatMoney,
	getChildScope,
	getFirstName,
	getOrderIllustration,
	getOrderTotalMinor,
	localizeText,
	type OrderLine,
	type StoreOrder,
	summarizeOrderLines,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { type MoneyEntry, postChildWalletEntry } from "../wallet/ledger"
import { getStoreAccount } from "./storeDocuments"

export function buildStoreOrder(id: string, child: Child, items: OrderLine[], now: Date): StoreOrder {
	return {
		...getChildScope(child),
		id,
		items,
		totalMinor: getOrderTotalMinor(items),
		currency: child.currency,
		timeZone: child.timeZone,
		createdAt: now.toISOString(),
		updatedAt: now.toISOString(),
	}
}

/** Returns the fields that identify an order in the ledger and in the approval queue. */
export function describeOrder({
	id,
	items,
}: StoreOrder): Pick<MoneyEntry, "title" | "illustration"> & { refId: string } {
	return {
		refId: id,
		title: localizeText((_, language) => summarizeOrderLines(items, language)),
		illustration: getOrderIllustration(items),
	}
}

/** Alerts the owner only for the debit that crosses the threshold. `child` holds the balance before that debit. */
async function alertOnLowBalance(transaction: Transaction, child: Child, debitMinor: number): Promise<void> {
	const { lowBalanceMinor } = await getStoreAccount(transaction, child)
	const nextBalanceMinor = child.walletMinor - debitMinor
	if (child.walletMinor < lowBalanceMinor || nextBalanceMinor >= lowBalanceMinor) return

	const { ownerId } = await transaction.get(familiesCollection, child.familyId)
	notifyUsers(transaction, [ownerId], {
		kind: "childBalanceLow",
		childId: child.id,
		renderText: (t, language) => ({
			title: t("purchases.notifications.lowBalanceTitle", { name: getFirstName(child.name) }),
			body: t("purchases.notifications.lowBalanceBody", {
				balance: formatMoney(nextBalanceMinor, child.currency, language),
			}),
		}),
	})
}

/** Debits the child's wallet. Throws "insufficient-child-balance". */
export async function chargeOrder(
	transaction: Transaction,
	order: StoreOrder,
	source: "card" | "store" | "meal",
): Promise<void> {
	const child = await transaction.get(childrenCollection, order.childId)
	await postChildWalletEntry(transaction, child.id, {
		...describeOrder(order),
		type: "purchase",
		amountMinor: -order.totalMinor,
		subtitle: localizeText((t) => t(`purchases.source.${source}`)),
	})
	await alertOnLowBalance(transaction, child, order.totalMinor)
}

/** Credits the child's wallet. Money never leaves its school, so the child must still be enrolled there. */
export async function refundOrder(transaction: Transaction, order: StoreOrder): Promise<void> {
	const child = await transaction.get(childrenCollection, order.childId)
	if (child.schoolId !== order.schoolId || child.enrollmentStatus !== "confirmed") {
		throw new AppError(
			"refund-student-left",
			`childId=${child.id} is not enrolled at schoolId=${order.schoolId}`,
		)
	}
	await postChildWalletEntry(transaction, order.childId, {
		...describeOrder(order),
		type: "refund",
		amountMinor: order.totalMinor,
		subtitle: localizeText((t) => t("purchases.source.refund")),
	})
}
