import { addDays, DEFAULT_LOAN_DAYS, getRequestDocumentId } from "@najma/domain"
import { SEED_ACCOUNTS } from "./accounts"
import { SEED_BOOKS } from "./libraryBooks"
import type { SeedContext } from "./seedContext"

const { librarian, layla, omar, noor } = SEED_ACCOUNTS

type SeedLoan = [
	childId: string,
	bookKey: keyof typeof SEED_BOOKS,
	borrowDayOffset: number,
	returnDayOffset?: number,
]

const LOANS: SeedLoan[] = [
	[layla.id, "heidi", -62, -50],
	[layla.id, "sindbad", -45, -35],
	[layla.id, "alice", -33, -21],
	[noor.id, "world", -30, -18],
	[layla.id, "moon", -20, -6],
	["parent0_child", "holmes", -23],
	[omar.id, "jungle", -17],
	[layla.id, "treasure", -13],
	["parent1_child", "garden", -9],
	[noor.id, "beauty", -6],
	[layla.id, "kalila", -2],
]

export async function seedLibrary({ today, setTime, callFunction }: SeedContext): Promise<void> {
	setTime(-120, "10:00")
	await Promise.all(
		Object.entries(SEED_BOOKS).map(([requestId, [title, author, genre, copyCount, summary = ""]]) =>
			callFunction(librarian, "addBook", { requestId, title, author, genre, copyCount, summary }),
		),
	)

	for (const [childId, bookKey, borrowDayOffset, returnDayOffset] of LOANS) {
		setTime(borrowDayOffset, "10:15")
		const { loanId } = await callFunction(librarian, "lendBook", {
			requestId: `loan-${bookKey}`,
			bookId: getRequestDocumentId(librarian.id, bookKey),
			childId,
			dueDate: addDays(today, borrowDayOffset + DEFAULT_LOAN_DAYS),
		})
		if (returnDayOffset === undefined) continue
		setTime(returnDayOffset, "09:50")
		await callFunction(librarian, "returnBook", { loanId })
	}
}
