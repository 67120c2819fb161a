import * as z from "zod"
import { defineCollection } from "../common/collections"
import { createCodeSchema, idSchema } from "../common/fields"

export const HANDOVER_CODE_LENGTH = 6
export const MAX_HANDOVER_ATTEMPTS = 5

const QR_PREFIX = "najma-pickup"

export const handoverCodeSchema = createCodeSchema(HANDOVER_CODE_LENGTH)

export const handoverCodesCollection = defineCollection(
	"handoverCodes",
	z.object({
		id: z.string(),
		familyId: z.string(),
		pickerId: z.string(),
		handoverCode: z.string(),
		failedAttemptCount: z.int(),
	}),
)

const handoverQrSchema = z.object({ groupId: idSchema, handoverCode: handoverCodeSchema })
type HandoverQr = z.infer<typeof handoverQrSchema>

export function encodeHandoverQr({ groupId, handoverCode }: HandoverQr): string {
	return [QR_PREFIX, groupId, handoverCode].join(":")
}

/** Returns null for the text of any other QR code. */
export function parseHandoverQr(text: string): HandoverQr | null {
	const [prefix, groupId, handoverCode] = text.split(":")
	if (prefix !== QR_PREFIX) return null
	return handoverQrSchema.safeParse({ groupId, handoverCode }).data ?? null
}
