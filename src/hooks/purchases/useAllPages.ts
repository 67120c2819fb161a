import type { Query, StoredDocument } from "@najma/domain"
import { useEffect } from "react"
import type { LiveResult } from "../useLiveQuery"
import { usePagedQuery } from "../usePagedQuery"

/** Loads every page of a query that one day bounds, so that totals over its rows are complete. */
export function useAllPages<Row extends StoredDocument>(query: Query<Row>): LiveResult<Row[]> {
	const { hasNextPage, loadNextPage, ...result } = usePagedQuery(query)
	useEffect(() => {
		if (hasNextPage) loadNextPage()
	}, [hasNextPage, loadNextPage])
	return result
}
