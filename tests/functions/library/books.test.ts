import { randomUUID } from "node:crypto"
import { addBookSearchFilters, type Book, booksCollection, loansCollection, queryBooks } from "@najma/domain"
import { buildTestBook, createTestLibrary } from "../../support/library"
import { createTestServer } from "../../support/server"

const server = createTestServer()

async function storeBooks(books: Partial<Book>[]) {
	const schoolId = randomUUID()
	await server.setDocuments(
		booksCollection,
		books.map((fields) => buildTestBook(schoolId, fields)),
	)
	return schoolId
}

async function searchTitles(
	schoolId: string,
	searchText: string,
	query = queryBooks(schoolId, false, null, null),
) {
	const books = await server.database.list(addBookSearchFilters(query, searchText))
	return books.map(({ title }) => title)
}

describe("book search", () => {
	it.each([
		["احمد", "أَحْمَد"],
		["مكتبه", "مكتبة"],
		["كتاب", "كتـــاب"],
		["بحر", "السندباد البحري"],
		["المكتبة", "مكتبة جدي"],
		["  ISLAND, trea", "Treasure Island"],
		["island stevenson", "Treasure Island"],
		["٨٠ days", "Around the World in 80 Days"],
		["charlottes", "Charlotte’s Web"],
		["constructor", "The Constructor"],
		["supercalifragilistic", "Supercalifragilistic"],
	])("for %j finds %j", async (searchText, title) => {
		const schoolId = await storeBooks([{ title }, { title: "Heidi", author: "Johanna Spyri" }])
		expect(await searchTitles(schoolId, searchText)).toEqual([title])
	})

	it("finds the one book with both words behind pages of books with either word", async () => {
		const partialMatches = ["Ancient Secret", "Ancient Garden"].flatMap((title) =>
			Array.from({ length: 30 }, () => ({ title })),
		)
		const schoolId = await storeBooks([
			...partialMatches,
			{ id: `z${randomUUID()}`, title: "The Secret Garden" },
		])
		expect(await searchTitles(schoolId, "secret garden")).toEqual(["The Secret Garden"])
	})

	it("lists by title when the text has no word", async () => {
		const schoolId = await storeBooks([{ title: "Zoo" }, { title: "apple" }])
		expect(await searchTitles(schoolId, " ./[*] ")).toEqual(["apple", "Zoo"])
	})

	it("applies every filter together with the text", async () => {
		const schoolId = await storeBooks([
			{ title: "Moon match", genre: "science" },
			{ title: "Moon lent", genre: "science", lentCount: 1 },
			{ title: "Moon archived", genre: "science", isArchived: true },
			{ title: "Moon poems", genre: "poetry" },
		])
		expect(await searchTitles(schoolId, "moon", queryBooks(schoolId, false, "science", true))).toEqual([
			"Moon match",
		])
	})
})

describe("addBook", () => {
	it("adds one book when it is sent twice", async () => {
		const { librarian, book, school } = await createTestLibrary(server)
		const input = { ...book, title: "Heidi", requestId: "heidi" }
		await server.callFunction(librarian, "addBook", input)
		await server.callFunction(librarian, "addBook", input)
		expect(await searchTitles(school.id, "heidi")).toEqual(["Heidi"])
	})
})

describe("updateBook", () => {
	it("stops matching the old title", async () => {
		const { librarian, book, school } = await createTestLibrary(server)
		await server.callFunction(librarian, "updateBook", { ...book, bookId: book.id, title: "Kidnapped" })
		expect(await searchTitles(school.id, "treasure")).toEqual([])
	})

	it("corrects the title on the book's loans", async () => {
		const { librarian, book, lendBook } = await createTestLibrary(server)
		const { loanId } = await lendBook()
		await server.callFunction(librarian, "updateBook", { ...book, bookId: book.id, title: "Kidnapped" })
		expect(await server.database.get(loansCollection, loanId)).toMatchObject({ title: "Kidnapped" })
	})

	it("makes a lent book available by adding a copy", async () => {
		const { librarian, book, getBook } = await createTestLibrary(server, { lentCount: 1 })
		await server.callFunction(librarian, "updateBook", { ...book, bookId: book.id, copyCount: 2 })
		expect(await getBook()).toMatchObject({ available: true })
	})

	it("refuses fewer copies than are on loan", async () => {
		const { librarian, book } = await createTestLibrary(server, { copyCount: 2, lentCount: 2 })
		await expect(
			server.callFunction(librarian, "updateBook", { ...book, bookId: book.id, copyCount: 1 }),
		).rejects.toMatchObject({ code: "copy-count-too-low" })
	})
})
