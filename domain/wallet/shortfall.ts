import * as z from "zod"
import { AppError } from "../common/appError"
import { currencyCodeSchema } from "../common/money"

const amountsSchema = z.object({
	shortfallMinor: z.int(),
	requiredMinor: z.int(),
	currency: currencyCodeSchema,
})

const shortfallSchema = z.discriminatedUnion("code", [
	amountsSchema.extend({ code: z.literal("insufficient-balance"), schoolId: z.string() }),
	amountsSchema.extend({ code: z.literal("insufficient-child-balance"), childId: z.string() }),
])
export type Shortfall = z.infer<typeof shortfallSchema>

/** Returns the details of a low-balance error, or null for any other thrown value. */
export function parseShortfall(error: unknown): Shortfall | null {
	if (!(error instanceof AppError)) return null
	return shortfallSchema.safeParse({ ...error.details, code: error.code }).data ?? null
}
