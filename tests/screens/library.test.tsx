import { addDays, booksCollection, getLocalDate, loansCollection } from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { buildTestBook, createTestLibrary } from "../support/library"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

async function openCatalogueAsChild() {
	const { school, child } = await createTestLibrary(server)
	await server.setDocuments(booksCollection, [
		buildTestBook(school.id, { title: "مكتبة أَحْمَد", genre: "poetry", lentCount: 1 }),
	])
	await renderApp({ user: child, path: "library" })
	await screen.findByText("Treasure Island")
}

function waitForOnlyArabicBook() {
	return waitFor(() => {
		expect(screen.getByText("مكتبة أَحْمَد")).toBeOnTheScreen()
		expect(screen.queryByText("Treasure Island")).not.toBeOnTheScreen()
	})
}

describe("a family", () => {
	it("finds a book by two words typed without diacritics", async () => {
		await openCatalogueAsChild()

		await fillField("Search by title or author", "احمد مكتبه")

		await waitForOnlyArabicBook()
	})

	it.each(["Poetry", "Borrowed"])("filters the catalogue by %s", async (filterLabel) => {
		await openCatalogueAsChild()

		await pressRole("radio", filterLabel)

		await waitForOnlyArabicBook()
	})

	it("sees a new loan without reloading", async () => {
		const { parent, lendBook } = await createTestLibrary(server)
		await renderApp({ user: parent, path: "library" })
		await screen.findByText("Nothing borrowed right now")

		await lendBook()

		expect(await screen.findByText(/^Due \d+ \w+$/)).toBeOnTheScreen()
	})
})

describe("a librarian", () => {
	it("adds a book", async () => {
		const { librarian } = await createTestLibrary(server)
		await renderApp({ user: librarian, path: "library" })
		await pressButton("Add a book")
		await fillField("Title", "The Constructor")
		await fillField("Author", "Johanna Spyri")

		await pressButton("Save")

		expect(await screen.findByRole("button", { name: /The Constructor/ })).toBeOnTheScreen()
	})

	it("lends a book", async () => {
		const { librarian, book } = await createTestLibrary(server)
		await renderApp({ user: librarian, path: `books/${book.id}` })
		await pressButton("Lend")
		await pressButton(/Layla Haddad/)

		await pressButton("Lend to Layla")

		expect(await screen.findByRole("button", { name: "Return Treasure Island" })).toBeOnTheScreen()
	})

	it("returns an overdue book", async () => {
		const { librarian, school, lendBook } = await createTestLibrary(server)
		const { loanId } = await lendBook()
		await server.updateDocument(loansCollection, loanId, {
			dueDate: addDays(getLocalDate(server.clock.getNow(), school.timeZone), -3),
		})
		await renderApp({ user: librarian, path: "library" })
		await pressRole("tab", "Overdue")

		await pressButton("Return Treasure Island")

		expect(await screen.findByRole("heading", { name: "Nothing is overdue" })).toBeOnTheScreen()
	})
})
