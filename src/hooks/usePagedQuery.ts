import type { Query, StoredDocument } from "@najma/domain"
import { useState } from "react"
import { getQueryKey, type LiveResult, useLiveQuery } from "./useLiveQuery"

export type PagedResult<Row> = LiveResult<Row[]> & { hasNextPage: boolean; loadNextPage: () => void }

type Paging<Row> = { queryKey: string | null; pageCount: number; previousRows: Row[] | undefined }

/** Like `useLiveQuery`, with `query.limit` as the page size. Loaded pages stay live. */
export function usePagedQuery<Row extends StoredDocument>(query: Query<Row> | null): PagedResult<Row> {
	const queryKey = query && getQueryKey(query)
	const firstPage: Paging<Row> = { queryKey, pageCount: 1, previousRows: undefined }
	const [paging, setPaging] = useState(firstPage)
	const { pageCount, previousRows } = paging.queryKey === queryKey ? paging : firstPage

	const limit = (query?.limit ?? 0) * pageCount
	const result = useLiveQuery(query && { ...query, limit })
	const hasNextPage = result.data?.length === limit

	function loadNextPage(): void {
		if (hasNextPage) setPaging({ queryKey, pageCount: pageCount + 1, previousRows: result.data })
	}

	const isWaitingForNextPage = previousRows && (result.isLoading || result.error?.code === "offline")
	if (isWaitingForNextPage)
		return { ...result, data: previousRows, error: undefined, hasNextPage, loadNextPage }
	return { ...result, hasNextPage, loadNextPage }
}
