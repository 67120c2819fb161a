import {
	AppError,
	childrenCollection,
	type HandlerInput,
	queryStoreAccountByCard,
	storeAccountsCollection,
	studentsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument, requireConfirmedEnrollment } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { getStoreAccount } from "./storeDocuments"

async function requireUnassignedCard(
	transaction: Transaction,
	schoolId: string,
	cardNumber: string,
): Promise<void> {
	const [holderAccount] = await transaction.list(queryStoreAccountByCard(schoolId, cardNumber))
	if (!holderAccount) return
	const { id, name } = await transaction.get(studentsCollection, holderAccount.id)
	throw new AppError("card-already-assigned", `cardNumber is assigned to childId=${id}`, { name })
}

export function assignCard(
	{ childId, cardNumber }: HandlerInput<"assignCard">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const child = await getSchoolDocument(transaction, caller, childrenCollection, childId)
		requireConfirmedEnrollment(child)
		const account = await getStoreAccount(transaction, child)
		// Assigning the current card again must not undo the owner's freeze.
		if (account.cardNumber === cardNumber) return

		if (cardNumber !== null) await requireUnassignedCard(transaction, caller.schoolId, cardNumber)
		transaction.set(storeAccountsCollection, { ...account, cardNumber, isCardFrozen: false })
	})
}
