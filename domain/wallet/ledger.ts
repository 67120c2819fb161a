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

export function getParentWalletId(familyId: string, schoolId: string): string {
	return `${familyId}_${schoolId}`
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
	schoolId: z.string(),
	type: z.enum(["topup", "transfer", "reward", "purchase", "refund", "payout"]),
	/** Negative for a debit. */
	amountMinor: z.int(),
	currency: currencyCodeSchema,
})
export type WalletTransaction = z.infer<typeof walletTransactionSchema>
export const walletTransactionsCollection = defineCollection("walletTransactions", walletTransactionSchema)
