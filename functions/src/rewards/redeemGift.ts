import {
	buildHeldGift,
	childrenCollection,
	familiesCollection,
	giftsCollection,
	type HandlerInput,
	localizeText,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { enqueueApproval } from "../tasks/approvalQueue"
import { isRepeatedGiftCall } from "./giftGuards"
import { notifyGiftRequest } from "./giftNotifications"
import { chargeForGift } from "./giftPayments"

/** Takes the child's stars at once and puts the gift in the owner's approval queue. */
export function redeemGift(
	{ giftId, revision }: HandlerInput<"redeemGift">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const [gift, family, child] = await Promise.all([
			getFamilyDocument(transaction, caller, giftsCollection, giftId),
			transaction.get(familiesCollection, caller.familyId),
			transaction.get(childrenCollection, caller.id),
		])
		if (isRepeatedGiftCall(gift, revision, "requested")) return

		await chargeForGift(transaction, gift, revision, child.id)
		const requestedGift = buildHeldGift(gift, "requested", child.id)
		transaction.set(giftsCollection, requestedGift)
		await enqueueApproval(transaction, {
			kind: "gift",
			refId: gift.id,
			revision: requestedGift.revision,
			familyId: family.id,
			childId: child.id,
			title: localizeText(() => gift.name),
			illustration: gift.illustration,
			starCount: gift.starCost,
			amountMinor: 0,
			giftName: null,
			expiresAt: null,
		})
		notifyGiftRequest(transaction, family.ownerId, { kind: "giftRequested", gift, child: caller })
	})
}
