import * as z from "zod"
import { defineCollection } from "../common/collections"
import { addDays, getInstant } from "../common/dates"
import { childScopeSchema } from "../family/child"
import { bookCoverSchema } from "./book"

export const MAX_LOANS_PER_CHILD = 10
export const MAX_LOAN_DAYS = 90
export const DEFAULT_LOAN_DAYS = 14

// After school, when the family can look for the book.
const REMINDER_TIME = "16:00"

const loanSchema = z.object({
	...childScopeSchema.shape,
	...bookCoverSchema.shape,
	id: z.string(),
	bookId: z.string(),
	timeZone: z.string(),
	borrowedAt: z.string(),
	/** The last local date on which a return is on time. */
	dueDate: z.string(),
	returnedAt: z.string().nullable(),
	/** Null once the book is returned or the last reminder is sent. */
	nextReminderAt: z.string().nullable(),
})
export type Loan = z.infer<typeof loanSchema>
export const loansCollection = defineCollection("loans", loanSchema)

/** A loan has two reminders, on the days before and after its due date. Returns the first that is after `now`. */
export function getNextLoanReminder(dueDate: string, timeZone: string, now: Date): string | null {
	const reminderInstants = [-1, 1].map((dayOffset) =>
		getInstant(addDays(dueDate, dayOffset), REMINDER_TIME, timeZone),
	)
	return reminderInstants.find((instant) => instant > now)?.toISOString() ?? null
}

/** A renewal adds the default period to the due date, or to `today` when the loan is overdue. */
export function getRenewedDueDate(dueDate: string, today: string): string {
	return addDays(dueDate > today ? dueDate : today, DEFAULT_LOAN_DAYS)
}
