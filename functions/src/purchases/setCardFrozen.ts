import { type HandlerInput, storeAccountsCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"

export function setCardFrozen(
	{ childId, isFrozen }: HandlerInput<"setCardFrozen">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const account = await getFamilyDocument(transaction, caller, storeAccountsCollection, childId)
		transaction.update(storeAccountsCollection, account.id, { isCardFrozen: isFrozen })
	})
}
