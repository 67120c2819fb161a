import * as z from "zod"
import { defineCollection } from "../common/collections"
import { localizedTextSchema } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"
import { currencyCodeSchema } from "../common/money"

/** One per family and school, in that school's currency. It is created by its first ledger entry. */
const parentWalletSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	schoolId: z.string(),
	currency: currencyCodeSchema,
	balanceMinor: z.int(),
})
export type ParentWallet = z.infer<typeof parentWalletSchema>
export const parentWalletsCollection = defineCollection("parentWallets", parentWalletSchema)

/** Identifies a parent wallet, which may not exist yet. */
export type ParentWalletScope = Pick<ParentWallet, "familyId" | "schoolId" | "currency">

export function getParentWalletId(familyId: string, schoolId: string): string {
	return `${familyId}_${schoolId}`
}

/** Returns one wallet for each school that a child attends, then the wallets at former schools. */
export function listParentWallets(
	storedWallets: ParentWallet[],
	children: ParentWalletScope[],
): ParentWallet[] {
	const walletsById = new Map<string, ParentWallet>()
	for (const { familyId, schoolId, currency } of children) {
		const id = getParentWalletId(familyId, schoolId)
		walletsById.set(id, { id, familyId, schoolId, currency, balanceMinor: 0 })
	}
	for (const wallet of storedWallets) walletsById.set(wallet.id, wallet)
	return [...walletsById.values()]
}

/** The fields that describe an entry, which its caller supplies. */
export type LedgerEntryField = "type" | "refId" | "title" | "subtitle" | "illustration"

export const ledgerEntrySchema = z.object({
	id: z.string(),
	familyId: z.string(),
	/** The task, gift, purchase or order that caused the entry. */
	refId: z.string().nullable(),
	/** The two lines and the picture of the entry's history row. */
	title: localizedTextSchema,
	subtitle: localizedTextSchema,
	illustration: illustrationSchema,
	createdAt: z.string(),
})

const walletTransactionSchema = ledgerEntrySchema.extend({
	account: z.enum(["parent", "child", "savings"]),
	/** The parent wallet's id for account "parent", otherwise the child's id. */
	ownerId: z.string(),
	/** The child whom the entry concerns, so that deleting the child anonymises it. */
	childId: z.string().nullable(),
	schoolId: z.string(),
	type: z.enum(["topup", "transfer", "reward", "purchase", "refund", "payout"]),
	/** Negative for a debit. */
	amountMinor: z.int(),
	currency: currencyCodeSchema,
})
export type WalletTransaction = z.infer<typeof walletTransactionSchema>
export const walletTransactionsCollection = defineCollection("walletTransactions", walletTransactionSchema)
