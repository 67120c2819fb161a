import {
	AppError,
	familiesCollection,
	getRequestDocumentId,
	type Gift,
	giftsCollection,
	type HandlerInput,
	MAX_OPEN_GIFTS,
	type OperationOutput,
	queryFamilyOpenGifts,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { notifyGiftOffered } from "./giftNotifications"

export async function createGift(
	{ requestId, ...fields }: HandlerInput<"createGift">,
	{ database, caller }: FamilyContext,
): Promise<OperationOutput<"createGift">> {
	const giftId = getRequestDocumentId(caller.id, requestId)
	await database.runTransaction(async (transaction) => {
		const [existingGift, family] = await Promise.all([
			transaction.find(giftsCollection, giftId),
			transaction.get(familiesCollection, caller.familyId),
			fields.childId && getFamilyChild(transaction, caller, fields.childId),
		])
		if (existingGift) return requireSameRequest(existingGift, fields)

		const openGifts = await transaction.list(queryFamilyOpenGifts(family.id))
		if (openGifts.length >= MAX_OPEN_GIFTS) {
			throw new AppError("too-many-gifts", `familyId=${family.id} has ${MAX_OPEN_GIFTS} open gifts`, {
				limit: MAX_OPEN_GIFTS,
			})
		}

		const gift: Gift = {
			...fields,
			id: giftId,
			familyId: family.id,
			isShared: fields.childId === null,
			status: "available",
			revision: 0,
			grantedAt: null,
			createdAt: transaction.now.toISOString(),
		}
		transaction.set(giftsCollection, gift)
		notifyGiftOffered(transaction, gift.childId ? [gift.childId] : family.childIds, gift)
	})
	return { giftId }
}
