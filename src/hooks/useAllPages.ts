import type { Query, StoredDocument } from "@najma/domain"
import { useEffect } from "react"
import type { LiveResult } from "./useLiveQuery"
import { usePagedQuery } from "./usePagedQuery"

/** Loads every page, so that a total or search covers all rows. Use it only for a query limited to one day's records. */
export function useAllPages<Row extends StoredDocument>(query: Query<Row>): LiveResult<Row[]> {
	const { hasNextPage, loadNextPage, ...result } = usePagedQuery(query)
	useEffect(() => {
		if (hasNextPage) loadNextPage()
	}, [hasNextPage, loadNextPage])
	return result
}
