import {
	childrenCollection,
	type HandlerInput,
	storeAccountsCollection,
	studentsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, requireConfirmedEnrollment } from "../core/guards"
import { getStoreAccount } from "./storeDocuments"

export function updateStoreSettings(
	{ childId, dailyLimitMinor, lowBalanceMinor, allergens }: HandlerInput<"updateStoreSettings">,
	{ database, caller }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const child = await getFamilyChild(transaction, caller, childId)
		requireConfirmedEnrollment(child)
		transaction.set(storeAccountsCollection, {
			...(await getStoreAccount(transaction, child)),
			lowBalanceMinor,
		})
		transaction.update(childrenCollection, childId, { dailyLimitMinor, allergens })
		transaction.update(studentsCollection, childId, { allergens })
	})
}
