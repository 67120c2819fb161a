import { AppError, cashTransactionsCollection, type HandlerInput, isReversibleDeposit } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { getParentBalanceMinor } from "./ledger"
import { notifyAboutMoney } from "./notifyAboutMoney"
import { postOfficeEntry } from "./officeEntries"

export function reverseCashDeposit(
	{ depositId }: HandlerInput<"reverseCashDeposit">,
	{ caller, database }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const deposit = await getSchoolDocument(transaction, caller, cashTransactionsCollection, depositId)
		if (deposit.status === "cancelled") return
		if (!isReversibleDeposit(deposit, transaction.now)) {
			throw new AppError(
				"deposit-not-reversible",
				`depositId=${depositId} is not a deposit of the last 24 hours`,
			)
		}
		// Checked here because the ledger's own error would disclose the balance to staff.
		if ((await getParentBalanceMinor(transaction, deposit)) < deposit.amountMinor) {
			throw new AppError(
				"deposit-already-spent",
				`depositId=${depositId}: the wallet balance is below amountMinor=${deposit.amountMinor}`,
			)
		}

		transaction.update(cashTransactionsCollection, depositId, {
			status: "cancelled",
			staffId: caller.id,
			updatedAt: transaction.now.toISOString(),
		})
		await postOfficeEntry(transaction, deposit, "cashDepositReversal")
		notifyAboutMoney(transaction, [deposit.ownerId], "cashDepositReversed", deposit)
	})
}
