import * as z from "zod"
import { defineCollection } from "../common/collections"
import { ledgerEntrySchema } from "../wallet/ledger"

const starTransactionSchema = ledgerEntrySchema.extend({
	childId: z.string(),
	type: z.enum(["reward", "reversal", "redemption", "refund"]),
	/** Negative for a debit. */
	starCount: z.int(),
})
export type StarTransaction = z.infer<typeof starTransactionSchema>
export const starTransactionsCollection = defineCollection("starTransactions", starTransactionSchema)
