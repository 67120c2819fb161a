import type { ReactElement } from "react"
import { SkeletonBlock, SkeletonRows } from "../ui/Skeleton"

/** A summary card above rows. */
export function StoreSkeleton(): ReactElement {
	return (
		<>
			<SkeletonBlock height={130} />
			<SkeletonRows />
		</>
	)
}
