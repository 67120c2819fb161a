import { AppError, type Gift, type GiftStatus } from "@najma/domain"

export function requireAvailableGift(gift: Gift): void {
	if (gift.status !== "available") {
		throw new AppError(
			"gift-unavailable",
			`giftId=${gift.id}: expected status "available", got "${gift.status}"`,
		)
	}
}

export function requireGiftOnOffer(gift: Gift, childId: string): void {
	requireAvailableGift(gift)
	if (!gift.isShared && gift.childId !== childId) {
		throw new AppError("gift-unavailable", `giftId=${gift.id} is not offered to childId=${childId}`)
	}
}

/** Throws "gift-changed" unless the gift is as the caller saw it. */
export function requireGiftRevision(gift: Gift, revision: number, expectedStatus: GiftStatus): void {
	if (gift.revision !== revision || gift.status !== expectedStatus) {
		throw new AppError(
			"gift-changed",
			`giftId=${gift.id}: expected "${expectedStatus}" at revision=${revision}, got "${gift.status}" at revision=${gift.revision}`,
		)
	}
}

/** True when a call that named `revision` has already moved the gift to `resultStatus`. */
export function isRepeatedGiftCall(gift: Gift, revision: number, resultStatus: GiftStatus): boolean {
	return gift.revision === revision + 1 && gift.status === resultStatus
}
