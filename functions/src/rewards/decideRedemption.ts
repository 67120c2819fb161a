import { buildGrantedGift, getGiftHolderId, giftsCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { dequeueApproval } from "../tasks/approvalQueue"
import { isRepeatedGiftCall, requireGiftRevision } from "./giftGuards"
import { notifyGiftDeclined, notifyGiftGranted } from "./giftNotifications"
import { refundRequestedGift } from "./giftPayments"

export function decideRedemption(
	{ giftId, revision, isApproved }: HandlerInput<"decideRedemption">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const gift = await getFamilyDocument(transaction, caller, giftsCollection, giftId)
		if (isRepeatedGiftCall(gift, revision, isApproved ? "granted" : "available")) return
		requireGiftRevision(gift, revision, "requested")

		const childId = getGiftHolderId(gift)
		if (isApproved) {
			transaction.set(giftsCollection, buildGrantedGift(gift, childId, transaction.now))
			await dequeueApproval(transaction, { kind: "gift", refId: giftId, childId })
			notifyGiftGranted(transaction, childId, gift)
		} else {
			await refundRequestedGift(transaction, gift)
			notifyGiftDeclined(transaction, childId, gift)
		}
	})
}
