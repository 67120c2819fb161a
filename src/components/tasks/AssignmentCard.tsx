import { type Assignment, joinDetails } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"
import { IllustrationTile } from "../ui/Tile"

type Props = { assignment: Assignment; timeZone: string; onPress?: () => void; children?: ReactNode }

export function AssignmentCard({ assignment, timeZone, onPress, children }: Props): ReactElement {
	const { t } = useLocale()
	const { formatDay } = useDateFormat(timeZone)
	const doneCount = assignment.doneChildIds.length
	const totalCount = assignment.childIds.length
	const progressLabel = t("tasks.doneOfTotal", { doneCount, totalCount })

	return (
		<Card onPress={onPress}>
			<Row>
				<IllustrationTile name={assignment.illustration} />
				<Column fill>
					<AppText bold>{assignment.title}</AppText>
					<AppText size="small" color="textSecondary">
						{joinDetails(
							t("common.grade", { grade: assignment.grade }),
							t("tasks.due", { day: formatDay(assignment.dueDate) }),
						)}
					</AppText>
				</Column>
				{onPress && <Icon name="chevron-forward" size={18} color="inputBorder" />}
			</Row>
			{children}
			<Row>
				<Column fill>
					<ProgressBar
						value={doneCount}
						max={totalCount}
						color="moneyProgress"
						accessibilityLabel={progressLabel}
					/>
				</Column>
				<AppText bold size="small" color={doneCount === totalCount ? "green" : "textSecondary"}>
					{progressLabel}
				</AppText>
			</Row>
		</Card>
	)
}
