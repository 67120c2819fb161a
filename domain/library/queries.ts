import { type Filter, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { getQueryPrefixes } from "../common/search"
import { type Book, type BookGenre, booksCollection, MAX_BOOK_COPIES } from "./book"
import { type Loan, loansCollection, MAX_LOANS_PER_CHILD } from "./loan"

export const LIBRARY_PAGE_SIZE = 24

/** Lists books by title. A null `genre` or `available` matches every book. */
export function queryBooks(
	schoolId: string,
	isArchived: boolean,
	genre: BookGenre | null,
	available: boolean | null,
): Query<Book> {
	return {
		collection: booksCollection,
		where: [
			["schoolId", "==", schoolId],
			["isArchived", "==", isArchived],
		],
		optionalWhere: [
			["genre", "==", genre],
			["available", "==", available],
		],
		orderBy: [["sortTitle", "asc"]],
		limit: LIBRARY_PAGE_SIZE,
	}
}

/**
 * Narrows `query` to books whose title or author has every word of `searchText`. The result is unordered, because
 * Firestore serves equality filters on arbitrary map keys only by merging its single-field indexes.
 */
export function addBookSearchFilters(query: Query<Book>, searchText: string): Query<Book> {
	const filters = getQueryPrefixes(searchText).map((prefix): Filter<Book> => [
		`searchPrefixes.${prefix}`,
		"==",
		true,
	])
	return filters.length === 0 ? query : { ...query, where: [...query.where, ...filters], orderBy: [] }
}

export function queryChildOpenLoans(familyId: string, childId: string): Query<Loan> {
	return {
		collection: loansCollection,
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
			["returnedAt", "==", null],
		],
		orderBy: [["dueDate", "asc"]],
		limit: MAX_LOANS_PER_CHILD,
	}
}

export function queryChildReturnedLoans(familyId: string, childId: string): Query<Loan> {
	return {
		collection: loansCollection,
		// A range over strings excludes null.
		where: [
			["familyId", "==", familyId],
			["childId", "==", childId],
			["returnedAt", ">", ""],
		],
		orderBy: [["returnedAt", "desc"]],
		limit: LIBRARY_PAGE_SIZE,
	}
}

export function querySchoolOpenLoans(schoolId: string): Query<Loan> {
	return {
		collection: loansCollection,
		where: [
			["schoolId", "==", schoolId],
			["returnedAt", "==", null],
		],
		orderBy: [["dueDate", "asc"]],
		limit: LIBRARY_PAGE_SIZE,
	}
}

export function queryOverdueLoans(schoolId: string, today: string): Query<Loan> {
	const query = querySchoolOpenLoans(schoolId)
	return { ...query, where: [...query.where, ["dueDate", "<", today]] }
}

export function queryBookOpenLoans(schoolId: string, bookId: string): Query<Loan> {
	const query = querySchoolOpenLoans(schoolId)
	return { ...query, where: [...query.where, ["bookId", "==", bookId]], limit: MAX_BOOK_COPIES }
}

export function queryLoansToRemind(instant: string): Query<Loan> {
	return {
		collection: loansCollection,
		where: [["nextReminderAt", "<=", instant]],
		orderBy: [["nextReminderAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}
