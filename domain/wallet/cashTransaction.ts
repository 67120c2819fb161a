import * as z from "zod"
import { defineCollection } from "../common/collections"
import { DAY_MS } from "../common/dates"
import { currencyCodeSchema } from "../common/money"

/** Cash that a school's office takes in or pays out. It tells an administrator nothing about the wallet's balance. */
const cashTransactionSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	schoolId: z.string(),
	ownerId: z.string(),
	/** Null once the account is deleted. */
	ownerName: z.string().nullable(),
	kind: z.enum(["deposit", "payout"]),
	status: z.enum(["requested", "completed", "cancelled", "declined"]),
	amountMinor: z.int(),
	currency: currencyCodeSchema,
	/** The administrator who last changed the status. */
	staffId: z.string().nullable(),
	updatedAt: z.string(),
})
export type CashTransaction = z.infer<typeof cashTransactionSchema>
export const cashTransactionsCollection = defineCollection("cashTransactions", cashTransactionSchema)

/** A mistyped deposit can be reversed for 24 hours. */
export function isReversibleDeposit({ kind, status, updatedAt }: CashTransaction, now: Date): boolean {
	return kind === "deposit" && status === "completed" && now.getTime() - Date.parse(updatedAt) < DAY_MS
}
