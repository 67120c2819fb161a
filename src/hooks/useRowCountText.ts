import { isolateLeftToRight, type Query, type StoredDocument } from "@najma/domain"
import { type LiveResult, mapResult, useLiveQuery } from "./useLiveQuery"

const MAX_COUNTED_ROWS = 9

/** Counts a query's rows for a summary line, as "3" or "9+". The data is null when there are none. */
export function useRowCountText<Row extends StoredDocument>(
	query: Query<Row> | null,
): LiveResult<string | null> {
	const result = useLiveQuery(query && { ...query, limit: MAX_COUNTED_ROWS + 1 })
	return mapResult(result, ({ length }) => {
		if (length === 0) return null
		return length > MAX_COUNTED_ROWS ? isolateLeftToRight(`${MAX_COUNTED_ROWS}+`) : String(length)
	})
}
