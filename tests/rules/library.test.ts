import {
	addBookSearchFilters,
	queryBookOpenLoans,
	queryBooks,
	queryChildOpenLoans,
	queryChildReturnedLoans,
	queryOverdueLoans,
	querySchoolOpenLoans,
} from "@najma/domain"
import { CHILD_SCOPE, createRulesFixture, SCHOOL_MEMBERS } from "../support/rules"

const FAMILY = ["parent", "guardian", "child"]

const rules = createRulesFixture()

describe("books", () => {
	it("shows a book only to the school's members", async () => {
		expect(await rules.listReaders("books/book", { schoolId: "school" })).toEqual(SCHOOL_MEMBERS)
	})

	it.each(["", "كتاب moon"])("allows the search %j only to the school's members", async (searchText) => {
		const query = addBookSearchFilters(queryBooks("school", false, "science", true), searchText)
		expect(await rules.listQueryReaders(query)).toEqual(SCHOOL_MEMBERS)
	})

	it("lets nobody write a book", async () => {
		expect(await rules.listWriters("books/book", { schoolId: "school" })).toEqual([])
	})
})

describe("loans", () => {
	it("shows a loan only to the child, their adults and the librarian", async () => {
		expect(await rules.listReaders("loans/loan", CHILD_SCOPE)).toEqual([...FAMILY, "librarian"])
	})

	it.each([queryChildOpenLoans, queryChildReturnedLoans])(
		"allows %p only to the family",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("family", "child"))).toEqual(FAMILY)
		},
	)

	it("lets only the librarian ask who borrowed a book", async () => {
		expect(await rules.listQueryReaders(queryBookOpenLoans("school", "book"))).toEqual(["librarian"])
	})

	it.each([querySchoolOpenLoans, queryOverdueLoans])(
		"allows %p only to the librarian",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("school", "2027-03-09"))).toEqual(["librarian"])
		},
	)

	it("lets nobody write a loan", async () => {
		expect(await rules.listWriters("loans/loan", CHILD_SCOPE)).toEqual([])
	})
})
