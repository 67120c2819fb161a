import * as z from "zod"
import { defineCollection } from "../common/collections"
import { nameSchema, noteSchema, titleSchema } from "../common/fields"
import { getSearchPrefixes } from "../common/search"
import { normalizeSearchText } from "../common/text"

export const MAX_BOOK_COPIES = 50

export const BOOK_GENRES = [
	"stories",
	"adventure",
	"fantasy",
	"mystery",
	"science",
	"nature",
	"history",
	"religion",
	"poetry",
	"arts",
] as const
const bookGenreSchema = z.enum(BOOK_GENRES)
export type BookGenre = z.infer<typeof bookGenreSchema>

/** The fields that a librarian enters. */
export const bookFieldsSchema = z.object({
	title: titleSchema,
	author: nameSchema,
	genre: bookGenreSchema,
	summary: noteSchema,
	copyCount: z.int().min(1).max(MAX_BOOK_COPIES),
})
export type BookFields = z.infer<typeof bookFieldsSchema>

/** The fields that loans copy, so that a list of loans reads no book. */
export const bookCoverSchema = z.object({ title: z.string(), author: z.string(), genre: bookGenreSchema })

/** Every family of the school can read a book, so it counts its loans and names no borrower. */
const bookSchema = bookCoverSchema.extend({
	id: z.string(),
	schoolId: z.string(),
	summary: z.string(),
	copyCount: z.int(),
	lentCount: z.int(),
	available: z.boolean(),
	isArchived: z.boolean(),
	sortTitle: z.string(),
	/** A map, because a query takes any number of equality filters but only one "array-contains". */
	searchPrefixes: z.record(z.string(), z.literal(true)),
})
export type Book = z.infer<typeof bookSchema>
export const booksCollection = defineCollection("books", bookSchema)

/** Returns a book whose derived fields match `fields`. */
export function buildBook(fields: Omit<Book, "available" | "sortTitle" | "searchPrefixes">): Book {
	const prefixes = getSearchPrefixes(`${fields.title} ${fields.author}`)
	return {
		...fields,
		available: fields.lentCount < fields.copyCount,
		sortTitle: normalizeSearchText(fields.title),
		searchPrefixes: Object.fromEntries(prefixes.map((prefix) => [prefix, true] as const)),
	}
}
