import { giftsCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, getFamilyDocument } from "../core/guards"
import { requireAvailableGift } from "./giftGuards"

export function updateGift(
	{ giftId, ...fields }: HandlerInput<"updateGift">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const [gift] = await Promise.all([
			getFamilyDocument(transaction, caller, giftsCollection, giftId),
			fields.childId && getFamilyChild(transaction, caller, fields.childId),
		])
		requireAvailableGift(gift)
		transaction.update(giftsCollection, giftId, {
			...fields,
			isShared: fields.childId === null,
			revision: gift.revision + 1,
		})
	})
}
