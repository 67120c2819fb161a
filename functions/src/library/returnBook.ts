import { booksCollection, buildBook, type HandlerInput, loansCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { notifyAboutLoan } from "./notifyAboutLoan"

export function returnBook(
	{ loanId }: HandlerInput<"returnBook">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const loan = await getSchoolDocument(transaction, caller, loansCollection, loanId)
		if (loan.returnedAt !== null) return

		const book = await transaction.get(booksCollection, loan.bookId)
		transaction.set(booksCollection, buildBook({ ...book, lentCount: book.lentCount - 1 }))
		transaction.update(loansCollection, loanId, {
			returnedAt: transaction.now.toISOString(),
			nextReminderAt: null,
		})
		await notifyAboutLoan(transaction, "bookReturned", loan)
	})
}
