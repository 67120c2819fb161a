import type { ReactElement } from "react"
import { Card } from "../ui/Card"
import { Row } from "../ui/Layout"
import { SkeletonBlock } from "../ui/Skeleton"

const CARD_COUNT = 3

/** The loading shapes of event cards, which have a banner, or of class cards. */
export function CardSkeletons({ hasBanner = false }: { hasBanner?: boolean }): ReactElement[] {
	return Array.from({ length: CARD_COUNT }, (_, index) => (
		<Card key={index}>
			{hasBanner && <SkeletonBlock height={100} radius="button" />}
			<Row>
				{!hasBanner && <SkeletonBlock height={52} width={52} radius="field" />}
				<SkeletonBlock height={18} width="55%" />
			</Row>
			<SkeletonBlock height={12} width="70%" />
			<SkeletonBlock height={12} width="45%" />
			<Row justify="space-between">
				<SkeletonBlock height={26} width="30%" />
				<SkeletonBlock height={44} width="25%" radius="field" />
			</Row>
		</Card>
	))
}
