import type { ReactElement } from "react"
import { Grid } from "../ui/Grid"
import { SkeletonBlock } from "../ui/Skeleton"

export function RewardsSkeleton(): ReactElement {
	return (
		<>
			<SkeletonBlock height={102} />
			<SkeletonBlock height={20} width={80} />
			<Grid columnCount={2}>
				{Array.from({ length: 4 }, (_, index) => (
					<SkeletonBlock key={index} height={204} />
				))}
			</Grid>
		</>
	)
}
