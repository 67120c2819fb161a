import { type Child, getFirstName, type LocalizedText, localizeText } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { type MoneyEntry, postChildWalletEntry, postParentWalletEntry } from "./ledger"

type Transfer = {
	/** Positive from the parent to the child, negative from the child to the parent. */
	amountMinor: number
	ownerName: string
	subtitle: LocalizedText
	/** The id of the parent wallet's entry. */
	entryId?: string
}

/** Writes both sides of a transfer between a child and the parent wallet at the child's school. */
export async function postTransfer(
	transaction: Transaction,
	child: Child,
	transfer: Transfer,
): Promise<void> {
	const { amountMinor, ownerName, subtitle, entryId } = transfer

	function buildEntry(signedAmountMinor: number, counterpartyName: string): MoneyEntry {
		const titleKey = signedAmountMinor > 0 ? "wallet.entries.from" : "wallet.entries.to"
		return {
			type: "transfer",
			amountMinor: signedAmountMinor,
			refId: null,
			title: localizeText((t) => t(titleKey, { name: getFirstName(counterpartyName) })),
			subtitle,
			illustration: "coin",
		}
	}

	await postParentWalletEntry(transaction, child, { ...buildEntry(-amountMinor, child.name), id: entryId })
	await postChildWalletEntry(transaction, child.id, buildEntry(amountMinor, ownerName))
}
