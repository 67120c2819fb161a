import type * as z from "zod"

/** The documents that a job or a bulk change handles at a time. A transaction's 10 MiB limit includes index entries. */
export const WRITE_PAGE_SIZE = 100

/** The rows that a list loads at a time. */
export const LIST_PAGE_SIZE = 20

/** For a query that must return every match. Firestore refuses a client query with a higher limit; the emulator does not. */
export const MAX_QUERY_LIMIT = 10_000

export type StoredDocument = { id: string }

/** A top-level Firestore collection. Each document stores its own id in `id`. */
export type Collection<T extends StoredDocument> = { name: string; schema: z.ZodType<T> }

export type FilterOperator = "==" | "<" | "<=" | ">" | ">=" | "in" | "array-contains" | "array-contains-any"
/** A top-level field, or "field.key" for an entry of a map. */
type FieldPath<T> = (keyof T & string) | `${keyof T & string}.${string}`
export type Filter<T> = [field: FieldPath<T>, operator: FilterOperator, value: unknown]

/** A query as data: the app and the server run it, the cache keys on it, and the indexes derive from it. */
export type Query<T extends StoredDocument> = {
	collection: Collection<T>
	where: Filter<T>[]
	/** Filters that apply only when their value is not null. */
	optionalWhere?: Filter<T>[]
	orderBy?: [field: keyof T & string, direction: "asc" | "desc"][]
	limit: number
}

type UntypedFilter = [field: string, operator: FilterOperator, value: unknown]

/** Any `Query`, for code that does not depend on the type of its documents. */
export type UntypedQuery = {
	collection: { name: string }
	where: UntypedFilter[]
	optionalWhere?: UntypedFilter[]
	orderBy?: [field: string, direction: "asc" | "desc"][]
	limit: number
}

export function defineCollection<T extends StoredDocument>(
	name: string,
	schema: z.ZodType<T>,
): Collection<T> {
	return { name, schema }
}

export function getActiveFilters(query: UntypedQuery): UntypedFilter[] {
	return [...query.where, ...(query.optionalWhere ?? []).filter(([, , value]) => value !== null)]
}
