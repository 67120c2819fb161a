import type { ReactElement } from "react"
import { SkeletonBlock } from "../ui/Skeleton"

export function CardSkeletons({ height }: { height: number }): ReactElement {
	return (
		<>
			<SkeletonBlock height={height} />
			<SkeletonBlock height={height} />
			<SkeletonBlock height={height} />
		</>
	)
}
