import * as z from "zod"
import { defineCollection } from "../common/collections"
import type { CurrencyCode } from "../common/money"
import { normalizeCode } from "../common/text"
import type { Child } from "../family/child"

/** A card's UID or printed number. Readers write the same UID as "04:A2:5B:1C" or "04a25b1c". */
export const cardNumberSchema = z
	.string()
	.overwrite((text) => normalizeCode(text).replace(/:/g, ""))
	.regex(/^[A-Z0-9]{4,32}$/, "purchases.validation.cardNumber")

/** A child's card and alert threshold at their school. It has the child's id and is created by its first change. */
const storeAccountSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	schoolId: z.string(),
	cardNumber: z.string().nullable(),
	isCardFrozen: z.boolean(),
	/** The owner is notified when a payment takes the wallet below this amount. 0 turns the alert off. */
	lowBalanceMinor: z.int(),
})
export type StoreAccount = z.infer<typeof storeAccountSchema>
export const storeAccountsCollection = defineCollection("storeAccounts", storeAccountSchema)

// About the price of one school lunch.
const DEFAULT_LOW_BALANCE_MINOR: Record<CurrencyCode, number> = {
	SAR: 1000,
	AED: 1000,
	QAR: 1000,
	KWD: 1000,
	BHD: 1000,
	OMR: 1000,
	JOD: 2000,
	EGP: 10_000,
	USD: 300,
	EUR: 300,
	GBP: 300,
}

export function buildStoreAccount({ id, familyId, schoolId, currency }: Child): StoreAccount {
	return {
		id,
		familyId,
		schoolId,
		cardNumber: null,
		isCardFrozen: false,
		lowBalanceMinor: DEFAULT_LOW_BALANCE_MINOR[currency],
	}
}
