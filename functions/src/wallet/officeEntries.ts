import { type CashTransaction, localizeText } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { postParentWalletEntry } from "./ledger"

const OFFICE_ENTRIES = {
	cashDeposit: { type: "topup", sign: 1, illustration: "dollarBanknote" },
	cashDepositReversal: { type: "topup", sign: -1, illustration: "dollarBanknote" },
	payout: { type: "payout", sign: -1, illustration: "bank" },
	payoutReversal: { type: "payout", sign: 1, illustration: "bank" },
} as const

/** Writes the parent wallet's entry for one step of a cash transaction. */
export function postOfficeEntry(
	transaction: Transaction,
	cashTransaction: CashTransaction,
	entryName: keyof typeof OFFICE_ENTRIES,
): Promise<void> {
	const { type, sign, illustration } = OFFICE_ENTRIES[entryName]
	return postParentWalletEntry(transaction, cashTransaction, {
		type,
		amountMinor: sign * cashTransaction.amountMinor,
		refId: cashTransaction.id,
		title: localizeText((t) => t(`wallet.entries.${entryName}`)),
		subtitle: localizeText((t) => t("wallet.office.title")),
		illustration,
	})
}
