import {
	type CashTransaction,
	cashTransactionsCollection,
	childrenCollection,
	familiesCollection,
	getRequestDocumentId,
	type HandlerInput,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument, requireConfirmedEnrollment } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { notifyAboutMoney } from "./notifyAboutMoney"
import { postOfficeEntry } from "./officeEntries"

/** Credits cash to the parent wallet of a student's family. */
export function recordCashDeposit(
	{ requestId, childId, amountMinor }: HandlerInput<"recordCashDeposit">,
	{ caller, database }: StaffContext,
): Promise<void> {
	const depositId = getRequestDocumentId(caller.id, requestId)
	return database.runTransaction(async (transaction) => {
		const [child, existingDeposit] = await Promise.all([
			getSchoolDocument(transaction, caller, childrenCollection, childId),
			transaction.find(cashTransactionsCollection, depositId),
		])
		if (existingDeposit) return requireSameRequest(existingDeposit, { familyId: child.familyId, amountMinor })
		requireConfirmedEnrollment(child)

		const { ownerId, ownerName } = await transaction.get(familiesCollection, child.familyId)
		const deposit: CashTransaction = {
			id: depositId,
			familyId: child.familyId,
			schoolId: child.schoolId,
			ownerId,
			ownerName,
			kind: "deposit",
			status: "completed",
			amountMinor,
			currency: child.currency,
			staffId: caller.id,
			updatedAt: transaction.now.toISOString(),
		}
		transaction.set(cashTransactionsCollection, deposit)
		await postOfficeEntry(transaction, deposit, "cashDeposit")
		notifyAboutMoney(transaction, [ownerId], "cashDeposited", deposit)
	})
}
