import { type Child, isTaskOverdue, type Task } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { joinDetails, useTaskText } from "../../hooks/tasks/useTaskText"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { IllustrationTile } from "../ui/Tile"
import { ProofPhoto } from "./ProofPhoto"
import { OverduePill, RewardPills } from "./TaskPills"

type Props = { task: Task; child: Child; photoUri: string | null; statusPill?: ReactNode }

export function TaskCard({ task, child, photoUri, statusPill }: Props): ReactElement {
	const { t } = useLocale()
	const { today, formatDay } = useDateFormat(child.timeZone)
	const { formatOrigin } = useTaskText()

	return (
		<Card>
			<Row align="flex-start">
				<IllustrationTile name={task.illustration} size={56} />
				<Column fill gap="xs">
					<Column>
						<AppText role="heading" bold size="subtitle">
							{task.title}
						</AppText>
						<AppText size="small" color="textSecondary">
							{joinDetails(formatOrigin(task), t("tasks.due", { day: formatDay(task.dueDate) }))}
						</AppText>
					</Column>
					<Row wrap gap="xs">
						<RewardPills task={task} />
						{statusPill}
						{isTaskOverdue(task, today) && <OverduePill />}
					</Row>
				</Column>
			</Row>
			{task.instructions !== "" && <AppText>{task.instructions}</AppText>}
			{photoUri !== null && <ProofPhoto uri={photoUri} size="large" />}
		</Card>
	)
}
