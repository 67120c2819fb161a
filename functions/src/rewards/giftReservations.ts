// A gift that is the reward of a task or goal. It costs no stars, and cannot be redeemed, edited or deleted.
import {
	AppError,
	buildGrantedGift,
	buildHeldGift,
	buildReleasedGift,
	type Child,
	getGiftHolderId,
	type Gift,
	giftsCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { requireGiftOnOffer } from "./giftGuards"

/** Reserves a gift that is on offer to `child`. Throws "not-found" or "gift-unavailable". */
export async function reserveGift(
	transaction: Transaction,
	giftId: string,
	child: Pick<Child, "id" | "familyId">,
): Promise<Gift> {
	const gift = await transaction.find(giftsCollection, giftId)
	if (gift?.familyId !== child.familyId) {
		throw new AppError("not-found", `giftId=${giftId} is not in familyId=${child.familyId}`)
	}
	requireGiftOnOffer(gift, child.id)
	const reservedGift = buildHeldGift(gift, "reserved", child.id)
	transaction.set(giftsCollection, reservedGift)
	return reservedGift
}

/** Offers a reserved gift again. A gift that is missing or not reserved is left alone. */
export async function releaseGift(transaction: Transaction, giftId: string): Promise<void> {
	const gift = await transaction.find(giftsCollection, giftId)
	if (gift?.status === "reserved") transaction.set(giftsCollection, buildReleasedGift(gift))
}

/** Grants a reserved gift to the child who holds it. */
export async function grantGift(transaction: Transaction, giftId: string): Promise<void> {
	const gift = await transaction.get(giftsCollection, giftId)
	transaction.set(giftsCollection, buildGrantedGift(gift, getGiftHolderId(gift), transaction.now))
}

/** Reverses `grantGift`. */
export async function restoreGiftReservation(transaction: Transaction, giftId: string): Promise<void> {
	const gift = await transaction.get(giftsCollection, giftId)
	transaction.set(giftsCollection, buildHeldGift(gift, "reserved", getGiftHolderId(gift)))
}
