import * as z from "zod"
import { defineCollection } from "../common/collections"
import { illustrationSchema } from "../common/illustrations"

/** The most gifts that a family can have before they are granted. */
export const MAX_OPEN_GIFTS = 50

/** "reserved" is promised as the reward of a task or goal. "requested" is paid for and waits for the owner. */
const giftStatusSchema = z.enum(["available", "reserved", "requested", "granted"])
export type GiftStatus = z.infer<typeof giftStatusSchema>

const giftSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	/** The child whom the gift is for or who holds it; null while a shared gift is available. */
	childId: z.string().nullable(),
	/** True when any child of the family may redeem it. */
	isShared: z.boolean(),
	name: z.string(),
	illustration: illustrationSchema,
	starCost: z.int(),
	status: giftStatusSchema,
	/** Increments on every change. A call names the revision that it saw, so a late retry changes nothing. */
	revision: z.int(),
	grantedAt: z.string().nullable(),
	createdAt: z.string(),
})
export type Gift = z.infer<typeof giftSchema>
export const giftsCollection = defineCollection("gifts", giftSchema)

/** Returns the gift at its next revision, held by `childId`. */
export function buildHeldGift(gift: Gift, status: "reserved" | "requested", childId: string): Gift {
	return { ...gift, status, childId, grantedAt: null, revision: gift.revision + 1 }
}

export function buildGrantedGift(gift: Gift, childId: string, now: Date): Gift {
	return { ...gift, status: "granted", childId, grantedAt: now.toISOString(), revision: gift.revision + 1 }
}

/** Returns the gift at its next revision, on offer to the children whom it was created for. */
export function buildReleasedGift(gift: Gift): Gift {
	return {
		...gift,
		status: "available",
		childId: gift.isShared ? null : gift.childId,
		revision: gift.revision + 1,
	}
}

/** Returns the id of the child who holds a reserved, requested or granted gift. */
export function getGiftHolderId(gift: Gift): string {
	if (gift.childId === null) throw new Error(`giftId=${gift.id} with status "${gift.status}" has no childId`)
	return gift.childId
}
