import * as z from "zod"
import { defineCollection } from "../common/collections"
import { type CurrencyCode, currencyCodeSchema } from "../common/money"

/** "created": the provider knows no payment yet. "pending": it has one and has not settled it. */
export const topUpStatusSchema = z.enum(["created", "pending", "verified", "refused", "cancelled"])
export type TopUpStatus = z.infer<typeof topUpStatusSchema>

/** A card payment into a parent wallet. Its id is the payment's reference at the provider. */
const topUpSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	schoolId: z.string(),
	payerId: z.string(),
	amountMinor: z.int(),
	currency: currencyCodeSchema,
	status: topUpStatusSchema,
	createdAt: z.string(),
})
export type TopUp = z.infer<typeof topUpSchema>
export const topUpsCollection = defineCollection("topUps", topUpSchema)

/** About the price of a snack, as a round number of each currency. */
const AMOUNT_STEPS_MINOR: Record<CurrencyCode, number> = {
	SAR: 500,
	AED: 500,
	QAR: 500,
	KWD: 500,
	BHD: 500,
	OMR: 500,
	JOD: 1000,
	EGP: 2500,
	USD: 100,
	EUR: 100,
	GBP: 100,
}

const STEP_COUNTS = { topUp: [10, 20, 50], transfer: [2, 5, 10], savings: [1, 2, 5] }

/** Returns the round amounts that an amount form offers as shortcuts. */
export function getSuggestedAmounts(currency: CurrencyCode, purpose: keyof typeof STEP_COUNTS): number[] {
	return STEP_COUNTS[purpose].map((stepCount) => stepCount * AMOUNT_STEPS_MINOR[currency])
}
