import { getLocalDate, getNextLoanReminder, loansCollection, queryLoansToRemind } from "@najma/domain"
import * as logger from "firebase-functions/logger"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { notifyAboutLoan } from "./notifyAboutLoan"

async function sendLoanReminder(transaction: Transaction, loanId: string): Promise<void> {
	const { now } = transaction
	const loan = await transaction.find(loansCollection, loanId)
	// A return, a renewal or another run may have changed the loan since the query.
	if (!loan?.nextReminderAt || loan.nextReminderAt > now.toISOString()) return

	const { dueDate, timeZone } = loan
	transaction.update(loansCollection, loanId, { nextReminderAt: getNextLoanReminder(dueDate, timeZone, now) })
	await notifyAboutLoan(
		transaction,
		getLocalDate(now, timeZone) > dueDate ? "bookOverdue" : "bookDueSoon",
		loan,
	)
}

export async function sendLoanReminders({ database, clock }: ServerContext): Promise<void> {
	for await (const page of database.listPages(queryLoansToRemind(clock.getNow().toISOString()))) {
		for (const { id } of page) {
			await database
				.runTransaction((transaction) => sendLoanReminder(transaction, id))
				.catch((error: unknown) => logger.error(`loanId=${id}: reminder failed`, error))
		}
	}
}
