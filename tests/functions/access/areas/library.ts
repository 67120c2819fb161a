import type { TestServer } from "../../../support/server"
import { type AccessRule, defineAreaAccess, NO_FOREIGN_ID, SCHOOL_RECORD, TOMORROW } from "../accessRow"
import type { Accounts } from "../accounts"

const BOOK = {
	title: "Sindbad",
	author: "Kamel Kilani",
	genre: "adventure",
	summary: "Seven voyages",
	copyCount: 3,
} as const

async function createRecords(server: TestServer, { librarian, childId }: Accounts) {
	const { bookId } = await server.callFunction(librarian, "addBook", { ...BOOK, requestId: "book" })
	const { loanId } = await server.callFunction(librarian, "lendBook", {
		requestId: "loan",
		bookId,
		childId,
		dueDate: TOMORROW,
	})
	return { bookId, loanId }
}

const LIBRARIAN_RULE: AccessRule = { roles: ["librarian"], outsiders: SCHOOL_RECORD }

export const libraryAccess = defineAreaAccess("library", createRecords, {
	addBook: {
		roles: ["librarian"],
		outsiders: NO_FOREIGN_ID,
		buildInput: () => ({ ...BOOK, requestId: "new" }),
	},
	updateBook: { ...LIBRARIAN_RULE, buildInput: ({ bookId }) => ({ ...BOOK, bookId }) },
	setBookArchived: { ...LIBRARIAN_RULE, buildInput: ({ bookId }) => ({ bookId, isArchived: true }) },
	lendBook: {
		...LIBRARIAN_RULE,
		buildInput: ({ bookId, siblingId }) => ({
			requestId: "new",
			bookId,
			childId: siblingId,
			dueDate: TOMORROW,
		}),
	},
	renewLoan: { ...LIBRARIAN_RULE, buildInput: ({ loanId }) => ({ loanId, dueDate: "2027-03-24" }) },
	returnBook: { ...LIBRARIAN_RULE, buildInput: ({ loanId }) => ({ loanId }) },
})
