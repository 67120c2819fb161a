import { addBookSearchFilters, type Book, type BookGenre, queryBooks } from "@najma/domain"
import { useState } from "react"
import { useDebouncedValue } from "../useDebouncedValue"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"

export type BookAvailability = "all" | "available" | "borrowed" | "archived"
type BookFilters = { searchText: string; genre: BookGenre | null; availability: BookAvailability }

export type BookSearch = {
	result: PagedResult<Book>
	filters: BookFilters
	isFiltered: boolean
	changeFilters: (changes: Partial<BookFilters>) => void
	clearFilters: () => void
}

const NO_FILTERS: BookFilters = { searchText: "", genre: null, availability: "all" }
const AVAILABLE_VALUES = { all: null, available: true, borrowed: false, archived: null }

/** The server applies the search and every filter, so each page holds only matches. */
export function useBookSearch(schoolId: string): BookSearch {
	const [filters, setFilters] = useState(NO_FILTERS)
	const { genre, availability } = filters
	const searchText = useDebouncedValue(filters.searchText)
	const query = queryBooks(schoolId, availability === "archived", genre, AVAILABLE_VALUES[availability])

	return {
		result: usePagedQuery(addBookSearchFilters(query, searchText)),
		filters,
		isFiltered: searchText !== "" || genre !== null || availability !== "all",
		changeFilters: (changes) => setFilters({ ...filters, ...changes }),
		clearFilters: () => setFilters(NO_FILTERS),
	}
}
