import { familiesCollection, giftsCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { isRepeatedGiftCall, requireGiftRevision } from "./giftGuards"
import { notifyGiftRequest } from "./giftNotifications"
import { refundRequestedGift } from "./giftPayments"

export function cancelRedemption(
	{ giftId, revision }: HandlerInput<"cancelRedemption">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const [gift, family] = await Promise.all([
			getFamilyDocument(transaction, caller, giftsCollection, giftId),
			transaction.get(familiesCollection, caller.familyId),
		])
		if (isRepeatedGiftCall(gift, revision, "available")) return
		requireGiftRevision(gift, revision, "requested")

		await refundRequestedGift(transaction, gift)
		notifyGiftRequest(transaction, family.ownerId, { kind: "giftRequestCancelled", gift, child: caller })
	})
}
