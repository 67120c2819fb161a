import {
	AppError,
	type Book,
	bookCoverSchema,
	booksCollection,
	buildBook,
	type Child,
	childrenCollection,
	getChildScope,
	getRequestDocumentId,
	type HandlerInput,
	type Loan,
	loansCollection,
	MAX_LOANS_PER_CHILD,
	type OperationOutput,
	queryChildOpenLoans,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument, requireConfirmedEnrollment } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import type { Transaction } from "../core/transaction"
import { getLoanSchedule } from "./getLoanSchedule"
import { notifyAboutLoan } from "./notifyAboutLoan"

async function requireLendableBook(transaction: Transaction, book: Book, child: Child): Promise<void> {
	if (book.isArchived || !book.available) {
		throw new AppError(
			"book-unavailable",
			`bookId=${book.id} has isArchived=${book.isArchived} and available=${book.available}`,
		)
	}
	const openLoans = await transaction.list(queryChildOpenLoans(child.familyId, child.id))
	if (openLoans.some(({ bookId }) => bookId === book.id)) {
		throw new AppError("book-already-borrowed", `childId=${child.id} has an open loan of bookId=${book.id}`, {
			name: child.name,
		})
	}
	if (openLoans.length >= MAX_LOANS_PER_CHILD) {
		throw new AppError("too-many-loans", `childId=${child.id} has ${MAX_LOANS_PER_CHILD} open loans`, {
			name: child.name,
			limit: MAX_LOANS_PER_CHILD,
		})
	}
}

export async function lendBook(
	{ requestId, bookId, childId, dueDate }: HandlerInput<"lendBook">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"lendBook">> {
	const loanId = getRequestDocumentId(caller.id, requestId)
	await database.runTransaction(async (transaction) => {
		const [existingLoan, book, child] = await Promise.all([
			transaction.find(loansCollection, loanId),
			getSchoolDocument(transaction, caller, booksCollection, bookId),
			getSchoolDocument(transaction, caller, childrenCollection, childId),
		])
		if (existingLoan) return requireSameRequest(existingLoan, { bookId, childId, dueDate })
		requireConfirmedEnrollment(child)
		await requireLendableBook(transaction, book, child)

		const loan: Loan = {
			...getChildScope(child),
			...bookCoverSchema.parse(book),
			...getLoanSchedule(dueDate, child.timeZone, transaction.now),
			id: loanId,
			bookId,
			timeZone: child.timeZone,
			borrowedAt: transaction.now.toISOString(),
			returnedAt: null,
		}
		transaction.set(loansCollection, loan)
		transaction.set(booksCollection, buildBook({ ...book, lentCount: book.lentCount + 1 }))
		await notifyAboutLoan(transaction, "bookBorrowed", loan)
	})
	return { loanId }
}
