import type { ReactElement } from "react"
import { SkeletonBlock, SkeletonRows } from "../ui/Skeleton"

export function WalletSkeleton(): ReactElement {
	return (
		<>
			<SkeletonBlock height={150} />
			<SkeletonRows />
		</>
	)
}
