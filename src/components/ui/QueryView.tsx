import type { ReactNode } from "react"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { ErrorState } from "./ErrorState"
import { Skeleton, SkeletonRows } from "./Skeleton"

type Props<Data> = {
	result: LiveResult<Data>
	/** Placeholder shapes like the content's; rows by default. */
	skeleton?: ReactNode
	/** Shown for an empty list. */
	empty?: ReactNode
	/** Uses small loading and error states, for one section of a screen. */
	isCompact?: boolean
	children: (data: Data) => ReactNode
}

/** Chooses between a result's error, loading, empty and loaded states. */
export function QueryView<Data>({ result, skeleton, empty, isCompact, children }: Props<Data>): ReactNode {
	const { data, error, retryQuery } = result
	if (error) return <ErrorState error={error} onRetry={retryQuery} isCompact={isCompact} />
	if (data === undefined)
		return <Skeleton>{skeleton ?? <SkeletonRows rowCount={isCompact ? 2 : 5} />}</Skeleton>
	if (empty !== undefined && Array.isArray(data) && data.length === 0) return empty
	return children(data)
}
