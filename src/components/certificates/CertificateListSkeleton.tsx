import type { ReactElement } from "react"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { SkeletonBlock } from "../ui/Skeleton"

const CARD_COUNT = 3

export function CertificateListSkeleton(): ReactElement[] {
	return Array.from({ length: CARD_COUNT }, (_, index) => (
		<Card key={index}>
			<Row>
				<SkeletonBlock height={140} width="33%" radius="field" />
				<Column fill gap="md">
					<SkeletonBlock height={24} width="40%" />
					<SkeletonBlock height={18} width="85%" />
					<SkeletonBlock height={12} width="55%" />
				</Column>
			</Row>
		</Card>
	))
}
