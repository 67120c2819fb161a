// The only code that changes a money balance. Each function writes the balance and its entry in the caller's transaction.
import { randomUUID } from "node:crypto"
import {
	AppError,
	type Child,
	childrenCollection,
	getParentWalletId,
	type LedgerEntryField,
	parentWalletsCollection,
	type ParentWalletScope,
	type WalletTransaction,
	walletTransactionsCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"

/** `id` is random unless given. A request that creates no other document passes its own id to detect a retry. */
export type MoneyEntry = Pick<WalletTransaction, LedgerEntryField | "amountMinor"> & { id?: string }

/** Returns 0 for a wallet that has no entry yet. */
export async function getParentBalanceMinor(
	transaction: Transaction,
	{ familyId, schoolId }: ParentWalletScope,
): Promise<number> {
	const wallet = await transaction.find(parentWalletsCollection, getParentWalletId(familyId, schoolId))
	return wallet?.balanceMinor ?? 0
}

/** Credits or debits a parent wallet; pass a child as `wallet` for an entry about that child. Throws "insufficient-balance". */
export async function postParentWalletEntry(
	transaction: Transaction,
	wallet: ParentWalletScope | Child,
	entry: MoneyEntry,
): Promise<void> {
	const { familyId, schoolId, currency } = wallet
	const walletId = getParentWalletId(familyId, schoolId)
	const balanceMinor = await getParentBalanceMinor(transaction, wallet)
	const nextBalanceMinor = balanceMinor + entry.amountMinor
	if (nextBalanceMinor < 0) {
		throw new AppError(
			"insufficient-balance",
			`walletId=${walletId}: balanceMinor=${balanceMinor} is below requiredMinor=${-entry.amountMinor}`,
			{ shortfallMinor: -nextBalanceMinor, requiredMinor: -entry.amountMinor, currency, schoolId },
		)
	}
	transaction.set(parentWalletsCollection, {
		id: walletId,
		familyId,
		schoolId,
		currency,
		balanceMinor: nextBalanceMinor,
	})
	transaction.set(walletTransactionsCollection, {
		...entry,
		id: entry.id ?? randomUUID(),
		account: "parent",
		ownerId: walletId,
		childId: "birthDate" in wallet ? wallet.id : null,
		familyId,
		schoolId,
		currency,
		createdAt: transaction.now.toISOString(),
	})
}

/** Throws "insufficient-child-balance" when the balance is below `requiredMinor`. */
export function requireChildBalance(
	child: Child,
	balanceField: "walletMinor" | "savingsMinor",
	requiredMinor: number,
): void {
	const shortfallMinor = requiredMinor - child[balanceField]
	if (shortfallMinor > 0) {
		throw new AppError(
			"insufficient-child-balance",
			`childId=${child.id}: ${balanceField}=${child[balanceField]} is below requiredMinor=${requiredMinor}`,
			{ shortfallMinor, requiredMinor, currency: child.currency, childId: child.id },
		)
	}
}

/** Credits or debits a child's spendable money or savings. Throws "insufficient-child-balance". */
export async function postChildWalletEntry(
	transaction: Transaction,
	childId: string,
	entry: MoneyEntry,
	account: "child" | "savings" = "child",
): Promise<void> {
	const child = await transaction.get(childrenCollection, childId)
	const { familyId, schoolId, currency } = child
	const balanceField = account === "savings" ? "savingsMinor" : "walletMinor"
	requireChildBalance(child, balanceField, -entry.amountMinor)

	transaction.update(childrenCollection, childId, { [balanceField]: child[balanceField] + entry.amountMinor })
	transaction.set(walletTransactionsCollection, {
		...entry,
		id: entry.id ?? randomUUID(),
		account,
		ownerId: childId,
		childId,
		familyId,
		schoolId,
		currency,
		createdAt: transaction.now.toISOString(),
	})
}
