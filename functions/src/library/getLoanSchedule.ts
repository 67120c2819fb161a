import {
	AppError,
	countDaysBetween,
	getLocalDate,
	getNextLoanReminder,
	type Loan,
	MAX_LOAN_DAYS,
} from "@najma/domain"

/** Returns the due date with its first reminder. Throws "loan-due-date-invalid" outside the allowed period. */
export function getLoanSchedule(
	dueDate: string,
	timeZone: string,
	now: Date,
): Pick<Loan, "dueDate" | "nextReminderAt"> {
	const dayCount = countDaysBetween(getLocalDate(now, timeZone), dueDate)
	if (dayCount < 0 || dayCount > MAX_LOAN_DAYS) {
		throw new AppError(
			"loan-due-date-invalid",
			`dueDate=${dueDate}: expected 0 to ${MAX_LOAN_DAYS} days from today, got ${dayCount}`,
			{ limit: MAX_LOAN_DAYS },
		)
	}
	return { dueDate, nextReminderAt: getNextLoanReminder(dueDate, timeZone, now) }
}
