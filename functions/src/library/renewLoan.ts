import { AppError, type HandlerInput, loansCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { getLoanSchedule } from "./getLoanSchedule"

export function renewLoan(
	{ loanId, dueDate }: HandlerInput<"renewLoan">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const { returnedAt, timeZone } = await getSchoolDocument(transaction, caller, loansCollection, loanId)
		if (returnedAt !== null)
			throw new AppError("book-already-returned", `loanId=${loanId} has returnedAt=${returnedAt}`)
		transaction.update(loansCollection, loanId, getLoanSchedule(dueDate, timeZone, transaction.now))
	})
}
