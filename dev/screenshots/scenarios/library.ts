import type { Page } from "playwright-core"
import { type Scenario, tapButton } from "../scenario"

async function searchBooks(page: Page, searchText: string, hiddenAuthor: string): Promise<void> {
	await page.getByRole("searchbox").fill(searchText)
	await page.getByText(hiddenAuthor).waitFor({ state: "hidden" })
}

export const scenarios: Scenario[] = [
	{
		name: "family",
		account: "parent",
		path: "library",
		variants: ["tall", "narrow", "stress", "loading", "error"],
	},
	{ name: "child", account: "omar", path: "library", variants: ["empty", "offline"] },
	{
		name: "search",
		account: "parent",
		path: "library",
		runSteps: (page) => searchBooks(page, "ابن", "Lewis Carroll"),
		variants: ["narrow", "stress"],
	},
	{
		name: "search-no-match",
		account: "parent",
		path: "library",
		runSteps: (page) => searchBooks(page, "dinosaur", "Lewis Carroll"),
	},
	{ name: "history", account: "parent", path: "library/history", variants: ["empty"] },
	{ name: "book-borrowed", account: "parent", path: "books/mona_treasure" },
	{ name: "book-available", account: "layla", path: "books/mona_sindbad" },
	{ name: "work-rows", account: "librarian" },
	{ name: "desk", account: "librarian", path: "library", variants: ["empty"] },
	{ name: "desk-loans", account: "librarian", path: "library?tab=open", variants: ["narrow", "stress"] },
	{ name: "desk-overdue", account: "librarian", path: "library?tab=overdue", variants: ["empty"] },
	{
		name: "desk-renew",
		account: "librarian",
		path: "library?tab=overdue",
		runSteps: (page) => tapButton(page, /Omar/),
	},
	{ name: "desk-book", account: "librarian", path: "books/mona_garden", variants: ["stress"] },
	{ name: "desk-edit", account: "librarian", path: "books/mona_garden/edit" },
	{
		name: "desk-add-errors",
		account: "librarian",
		path: "library/new",
		runSteps: (page) => tapButton(page, "Save"),
	},
	{ name: "desk-lend-student", account: "librarian", path: "books/mona_garden/lend" },
	{
		name: "desk-lend-date",
		account: "librarian",
		path: "books/mona_garden/lend",
		runSteps: (page) => tapButton(page, /Layla/),
	},
]
