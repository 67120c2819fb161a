import type { ReactElement } from "react"
import { SkeletonBlock, SkeletonRows } from "./Skeleton"

/** The loading shapes of a screen that has a summary card above rows. */
export function SummarySkeleton(): ReactElement {
	return (
		<>
			<SkeletonBlock height={140} />
			<SkeletonRows />
		</>
	)
}
