import { buildReleasedGift, getGiftHolderId, type Gift, giftsCollection, localizeText } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { dequeueApproval } from "../tasks/approvalQueue"
import { requireGiftOnOffer, requireGiftRevision } from "./giftGuards"
import { postStarEntry } from "./starLedger"

/** Takes the gift's cost from the child. `revision` guarantees that the cost is the one that the caller saw. */
export async function chargeForGift(
	transaction: Transaction,
	gift: Gift,
	revision: number,
	childId: string,
): Promise<void> {
	requireGiftOnOffer(gift, childId)
	requireGiftRevision(gift, revision, "available")
	await postStarEntry(transaction, childId, {
		type: "redemption",
		starCount: -gift.starCost,
		refId: gift.id,
		title: localizeText(() => gift.name),
		subtitle: localizeText((t) => t("rewards.ledger.redemption")),
		illustration: gift.illustration,
	})
}

/** Ends a request: the stars return to the child, and the gift is on offer again. */
export async function refundRequestedGift(transaction: Transaction, gift: Gift): Promise<void> {
	const childId = getGiftHolderId(gift)
	transaction.set(giftsCollection, buildReleasedGift(gift))
	await dequeueApproval(transaction, { kind: "gift", refId: gift.id, childId })
	await postStarEntry(transaction, childId, {
		type: "refund",
		starCount: gift.starCost,
		refId: gift.id,
		title: localizeText(() => gift.name),
		subtitle: localizeText((t) => t("rewards.ledger.refund")),
		illustration: gift.illustration,
	})
}
