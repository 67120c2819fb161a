import { giftsCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { requireAvailableGift } from "./giftGuards"

export function deleteGift(
	{ giftId }: HandlerInput<"deleteGift">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		requireAvailableGift(await getFamilyDocument(transaction, caller, giftsCollection, giftId))
		transaction.delete(giftsCollection, giftId)
	})
}
