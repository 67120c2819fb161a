import { randomUUID } from "node:crypto"
import {
	addDays,
	type Book,
	booksCollection,
	buildBook,
	getLocalDate,
	type OperationInput,
} from "@najma/domain"
import { createTestFamily, createTestStaff } from "./builders"
import type { TestServer } from "./server"

export function buildTestBook(schoolId: string, fields: Partial<Book> = {}) {
	return buildBook({
		id: randomUUID(),
		schoolId,
		title: "Treasure Island",
		author: "Robert Stevenson",
		genre: "adventure",
		summary: "",
		copyCount: 1,
		lentCount: 0,
		isArchived: false,
		...fields,
	})
}

/** Layla's family, a librarian, and one copy of Treasure Island. */
export async function createTestLibrary(server: TestServer, bookFields: Partial<Book> = {}) {
	const members = await createTestFamily(server)
	const { school, child } = members
	const book = buildTestBook(school.id, bookFields)
	const [librarian] = await Promise.all([
		createTestStaff(server, school, ["librarian"]),
		server.setDocuments(booksCollection, [book]),
	])

	return {
		...members,
		librarian,
		book,
		/** Lends the book to Layla for 14 days. */
		lendBook: (input: Partial<OperationInput<"lendBook">> = {}) =>
			server.callFunction(librarian, "lendBook", {
				requestId: randomUUID(),
				bookId: book.id,
				childId: child.id,
				dueDate: addDays(getLocalDate(server.clock.getNow(), school.timeZone), 14),
				...input,
			}),
		getBook: () => server.database.get(booksCollection, book.id),
	}
}
