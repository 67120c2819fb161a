import {
	AppError,
	type CashTransaction,
	cashTransactionsCollection,
	queryStaffWithPermission,
	type User,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyAboutMoney } from "./notifyAboutMoney"
import { postOfficeEntry } from "./officeEntries"

/** Ends a payout request. Unless it was paid, its money returns to the wallet. */
export async function closePayout(
	transaction: Transaction,
	payout: CashTransaction,
	status: "completed" | "cancelled" | "declined",
	staffId: string | null = null,
): Promise<void> {
	if (payout.status !== "requested") {
		throw new AppError(
			"payout-already-closed",
			`payoutId=${payout.id}: expected status "requested", got "${payout.status}"`,
		)
	}
	transaction.update(cashTransactionsCollection, payout.id, {
		status,
		staffId,
		updatedAt: transaction.now.toISOString(),
	})
	if (status !== "completed") await postOfficeEntry(transaction, payout, "payoutReversal")
}

export async function notifySchoolOffice(
	transaction: Transaction,
	kind: "payoutRequested" | "payoutCancelled",
	payout: CashTransaction,
	owner: User,
): Promise<void> {
	const administrators = await transaction.list(queryStaffWithPermission(payout.schoolId, "admin"))
	const administratorIds = administrators.map(({ id }) => id)
	notifyAboutMoney(transaction, administratorIds, kind, { ...payout, actor: owner })
}
