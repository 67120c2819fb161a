import type { ReactElement } from "react"
import { Column } from "../ui/Layout"
import { SkeletonBlock } from "../ui/Skeleton"

const BUBBLE_HEIGHTS = [76, 54, 54, 76, 54]

export function ThreadSkeleton(): ReactElement {
	return (
		<>
			{BUBBLE_HEIGHTS.map((height, index) => (
				<Column key={index} align={index % 2 === 0 ? "flex-start" : "flex-end"}>
					<SkeletonBlock height={height} width="68%" radius="button" />
				</Column>
			))}
		</>
	)
}
