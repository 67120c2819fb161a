import { buildGrantedGift, giftsCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, getFamilyDocument } from "../core/guards"
import { isRepeatedGiftCall } from "./giftGuards"
import { notifyGiftGranted } from "./giftNotifications"
import { chargeForGift } from "./giftPayments"

/** Lets the owner spend the stars of a child who has no phone. The gift is granted at once. */
export function redeemGiftForChild(
	{ giftId, revision, childId }: HandlerInput<"redeemGiftForChild">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const [gift, child] = await Promise.all([
			getFamilyDocument(transaction, caller, giftsCollection, giftId),
			getFamilyChild(transaction, caller, childId),
		])
		if (gift.childId === child.id && isRepeatedGiftCall(gift, revision, "granted")) return

		await chargeForGift(transaction, gift, revision, child.id)
		transaction.set(giftsCollection, buildGrantedGift(gift, child.id, transaction.now))
		notifyGiftGranted(transaction, child.id, gift)
	})
}
