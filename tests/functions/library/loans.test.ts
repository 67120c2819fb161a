import { booksCollection, childrenCollection, loansCollection, queryChildReturnedLoans } from "@najma/domain"
import { libraryLifecycle } from "../../../functions/src/library/lifecycle"
import { sendLoanReminders } from "../../../functions/src/library/sendLoanReminders"
import { createTestChild } from "../../support/builders"
import { buildTestBook, createTestLibrary } from "../../support/library"
import { createTestServer } from "../../support/server"

const server = createTestServer()

// A loan made at this instant is due on 16 September.
beforeEach(() => server.clock.setTime("2025-09-02T07:00:00Z"))

describe("lendBook", () => {
	it("makes the only copy unavailable", async () => {
		const { lendBook, getBook } = await createTestLibrary(server)
		await lendBook()
		expect(await getBook()).toMatchObject({ available: false, lentCount: 1 })
	})

	it("stores nothing about the borrower on the book", async () => {
		const { lendBook, getBook, book } = await createTestLibrary(server, { copyCount: 2 })
		await lendBook()
		expect(await getBook()).toEqual({ ...book, lentCount: 1 })
	})

	it("notifies the parent of the due date", async () => {
		const { lendBook, parent } = await createTestLibrary(server)
		await lendBook()
		expect(await server.listNotifications(parent)).toMatchObject([
			{
				title: { en: "Layla borrowed a book" },
				body: { en: "“Treasure Island” is due on Tuesday, 16 September." },
			},
		])
	})

	it("lends one copy to only one of three concurrent borrowers", async () => {
		const library = await createTestLibrary(server)
		const borrowers = [
			library.child,
			await createTestChild(server, library),
			await createTestChild(server, library),
		]
		const results = await Promise.allSettled(borrowers.map(({ id }) => library.lendBook({ childId: id })))
		expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected", "rejected"])
		expect(await server.listWhere(loansCollection, "bookId", library.book.id)).toHaveLength(1)
	})

	it("takes one copy when it is sent twice", async () => {
		const { lendBook, getBook } = await createTestLibrary(server, { copyCount: 2 })
		await lendBook({ requestId: "loan" })
		await lendBook({ requestId: "loan" })
		expect(await getBook()).toMatchObject({ lentCount: 1 })
	})

	it("refuses a second copy for the same child", async () => {
		const { lendBook } = await createTestLibrary(server, { copyCount: 2 })
		await lendBook()
		await expect(lendBook()).rejects.toMatchObject({ code: "book-already-borrowed" })
	})

	it("refuses an archived book", async () => {
		const { lendBook, librarian, book } = await createTestLibrary(server)
		await server.callFunction(librarian, "setBookArchived", { bookId: book.id, isArchived: true })
		await expect(lendBook()).rejects.toMatchObject({ code: "book-unavailable" })
	})

	it("refuses an eleventh open loan", async () => {
		const { lendBook, school } = await createTestLibrary(server)
		const otherBooks = Array.from({ length: 10 }, () => buildTestBook(school.id))
		await server.setDocuments(booksCollection, otherBooks)
		for (const { id } of otherBooks) await lendBook({ bookId: id })
		await expect(lendBook()).rejects.toMatchObject({ code: "too-many-loans" })
	})

	it.each(["2025-09-01", "2025-12-02"])("refuses the due date %s", async (dueDate) => {
		const { lendBook } = await createTestLibrary(server)
		await expect(lendBook({ dueDate })).rejects.toMatchObject({ code: "loan-due-date-invalid" })
	})

	it("refuses another school's student", async () => {
		const [{ lendBook }, otherLibrary] = await Promise.all([
			createTestLibrary(server),
			createTestLibrary(server),
		])
		await expect(lendBook({ childId: otherLibrary.child.id })).rejects.toMatchObject({ code: "not-found" })
	})
})

describe("returnBook", () => {
	it("frees one copy when it is sent twice", async () => {
		const { lendBook, librarian, getBook } = await createTestLibrary(server)
		const loan = await lendBook()
		await server.callFunction(librarian, "returnBook", loan)
		await server.callFunction(librarian, "returnBook", loan)
		expect(await getBook()).toMatchObject({ available: true, lentCount: 0 })
	})

	it("adds only the returned loan to the reading history", async () => {
		const { lendBook, librarian, child } = await createTestLibrary(server)
		const loan = await lendBook()
		await server.callFunction(librarian, "returnBook", loan)
		await lendBook()
		expect(await server.database.list(queryChildReturnedLoans(child.familyId, child.id))).toMatchObject([
			{ id: loan.loanId },
		])
	})
})

describe("sendLoanReminders", () => {
	async function listRemindersAfterRuns(child: { id: string }, runInstants: string[]) {
		for (const instant of runInstants) {
			server.clock.setTime(instant)
			await sendLoanReminders(server)
		}
		return server.listNotificationKinds(child)
	}

	it.each([
		[["2025-09-15T12:59:00Z"], []],
		[["2025-09-15T13:00:00Z", "2025-09-16T13:00:00Z"], ["bookDueSoon"]],
		[
			["2025-09-15T13:00:00Z", "2025-09-17T13:00:00Z", "2025-09-20T13:00:00Z"],
			["bookDueSoon", "bookOverdue"],
		],
		[["2025-09-17T05:00:00Z", "2025-09-17T13:00:00Z"], ["bookOverdue"]],
	])("run at %j sends %j", async (runInstants, expectedKinds) => {
		const { lendBook, child } = await createTestLibrary(server)
		await lendBook()
		expect(await listRemindersAfterRuns(child, runInstants)).toEqual(expectedKinds)
	})

	it("sends nothing for a returned book", async () => {
		const { lendBook, librarian, child } = await createTestLibrary(server)
		await server.callFunction(librarian, "returnBook", await lendBook())
		expect(await listRemindersAfterRuns(child, ["2025-09-17T13:00:00Z"])).toEqual([])
	})

	it("follows a renewed due date", async () => {
		const { lendBook, librarian, child } = await createTestLibrary(server)
		await server.callFunction(librarian, "renewLoan", { ...(await lendBook()), dueDate: "2025-09-30" })
		expect(await listRemindersAfterRuns(child, ["2025-09-17T13:00:00Z", "2025-09-29T13:00:00Z"])).toEqual([
			"bookDueSoon",
		])
	})
})

describe("when the child is deleted", () => {
	it("deletes the reading history", async () => {
		const { lendBook, librarian, child } = await createTestLibrary(server)
		await server.callFunction(librarian, "returnBook", await lendBook())
		await libraryLifecycle.onChildDelete?.(server, child)
		expect(await server.listWhere(loansCollection, "childId", child.id)).toEqual([])
	})

	it("lets the librarian take a borrowed copy back", async () => {
		const { lendBook, librarian, child, getBook } = await createTestLibrary(server)
		const loan = await lendBook()
		await libraryLifecycle.onChildDelete?.(server, child)
		await server.database.deleteWhere(childrenCollection, "id", child.id)
		await server.callFunction(librarian, "returnBook", loan)
		expect(await getBook()).toMatchObject({ available: true })
	})
})
