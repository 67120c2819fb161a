import * as z from "zod"
import { defineCollection } from "../common/collections"

const familySchema = z.object({
	id: z.string(),
	ownerId: z.string(),
	ownerName: z.string(),
	guardianIds: z.array(z.string()),
	childIds: z.array(z.string()),
	subscriptionId: z.string().nullable(),
	createdAt: z.string(),
})
export type Family = z.infer<typeof familySchema>
export const familiesCollection = defineCollection("families", familySchema)

export function getAdultIds(family: Family): string[] {
	return [family.ownerId, ...family.guardianIds]
}
