import { getLocalDate, getNextLoanReminder, loansCollection, queryLoansToRemind } from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { notifyAboutLoan } from "./notifyAboutLoan"

async function sendLoanReminder(transaction: Transaction, loanId: string): Promise<void> {
	const { now } = transaction
	const loan = await transaction.find(loansCollection, loanId)
	// A return, a renewal or another run may have changed the loan since the query.
	if (!loan?.nextReminderAt || loan.nextReminderAt > now.toISOString()) return

	const { dueDate, timeZone } = loan
	const isOverdue = getLocalDate(now, timeZone) > dueDate
	const nextReminderAt = isOverdue ? null : getNextLoanReminder(dueDate, timeZone, now)
	transaction.update(loansCollection, loanId, { nextReminderAt })
	await notifyAboutLoan(transaction, isOverdue ? "bookOverdue" : "bookDueSoon", loan)
}

export function sendLoanReminders({ database, clock }: ServerContext): Promise<void> {
	return database.processEach(queryLoansToRemind(clock.getNow().toISOString()), ({ id }) =>
		database.runTransaction((transaction) => sendLoanReminder(transaction, id)),
	)
}
