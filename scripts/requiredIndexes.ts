// The emulator does not enforce composite indexes, so they are derived from the domain's query builders.
import * as domain from "@najma/domain"

type Filters = domain.UntypedQuery["where"]
type IndexField =
	{ fieldPath: string; order: "ASCENDING" | "DESCENDING" } | { fieldPath: string; arrayConfig: "CONTAINS" }
type Index = { collectionGroup: string; queryScope: "COLLECTION"; fields: IndexField[] }

// A builder only places its arguments in filters, so any value shows the query's shape.
const PLACEHOLDER_ARGUMENTS = Array<string>(8).fill("2000-01-01")

function getSubsets(filters: Filters): Filters[] {
	return filters.reduce<Filters[]>(
		(subsets, filter) => [...subsets, ...subsets.map((subset) => [...subset, filter])],
		[[]],
	)
}

function getFilteredFields(filters: Filters, operators: domain.FilterOperator[]): string[] {
	return [
		...new Set(filters.filter(([, operator]) => operators.includes(operator)).map(([field]) => field)),
	].sort()
}

/** Returns the composite index that one combination of filters needs, or null when single-field indexes serve it. */
function getIndex({ collection, orderBy = [] }: domain.UntypedQuery, filters: Filters): Index | null {
	const orderedFields = orderBy.map(([field]) => field)
	const rangeFields = getFilteredFields(filters, ["<", "<=", ">", ">="]).filter(
		(field) => !orderedFields.includes(field),
	)
	// Firestore sorts by each range field that orderBy omits, in the direction of the last explicit order.
	const orders = [...orderBy, ...rangeFields.map((field) => [field, orderBy.at(-1)?.[1] ?? "asc"] as const)]
	const fields: IndexField[] = [
		...getFilteredFields(filters, ["array-contains", "array-contains-any"]).map((fieldPath): IndexField => ({
			fieldPath,
			arrayConfig: "CONTAINS",
		})),
		...getFilteredFields(filters, ["==", "in"])
			.filter((field) => !orderedFields.includes(field))
			.map((fieldPath): IndexField => ({ fieldPath, order: "ASCENDING" })),
		...orders.map(([fieldPath, direction]): IndexField => ({
			fieldPath,
			order: direction === "asc" ? "ASCENDING" : "DESCENDING",
		})),
	]
	return orders.length > 0 && fields.length > 1
		? { collectionGroup: collection.name, queryScope: "COLLECTION", fields }
		: null
}

export function getQueryIndexes(query: domain.UntypedQuery): Index[] {
	return getSubsets(query.optionalWhere ?? []).flatMap(
		(optionalFilters) => getIndex(query, [...query.where, ...optionalFilters]) ?? [],
	)
}

/** Returns a query from every function that the domain exports under a name like "queryTasks". */
export function listDomainQueries(): domain.UntypedQuery[] {
	return Object.entries(domain)
		.filter(([name]) => /^query[A-Z]/.test(name))
		.map(([, buildQuery]) =>
			(buildQuery as (...values: string[]) => domain.UntypedQuery)(...PLACEHOLDER_ARGUMENTS),
		)
}

export function getRequiredIndexes(): Index[] {
	const indexes = listDomainQueries().flatMap(getQueryIndexes)
	const uniqueJson = new Set(indexes.map((index) => JSON.stringify(index)))
	return [...uniqueJson].sort().map((json) => JSON.parse(json) as Index)
}
