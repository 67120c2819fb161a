import { type Child, isTaskOverdue, joinDetails, type Task } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { IllustrationTile } from "../ui/Tile"
import { ProofPhoto } from "./ProofPhoto"
import { OverduePill, RewardPills } from "./TaskPills"

type Props = { task: Task; child: Child; photoUri: string | null; statusPill?: ReactNode }

/** A task that has neither a photo nor a history to show leads with a large illustration. */
export function TaskCard({ task, child, photoUri, statusPill }: Props): ReactElement {
	const { t } = useLocale()
	const { today, formatDay } = useDateFormat(child.timeZone)
	const { formatOrigin } = useTaskText()
	const isLarge = photoUri === null && task.events.length === 0
	const textAlign = isLarge ? "center" : "start"

	return (
		<Card>
			{isLarge && (
				<Column align="center" style={styles.largeIllustration}>
					<IllustrationTile name={task.illustration} size={112} />
				</Column>
			)}
			<Row align="flex-start">
				{!isLarge && <IllustrationTile name={task.illustration} size={56} />}
				<Column fill gap={isLarge ? "sm" : "xs"}>
					<Column>
						<AppText role="heading" bold size={isLarge ? "title" : "subtitle"} align={textAlign}>
							{task.title}
						</AppText>
						<AppText size="small" color="textSecondary" align={textAlign}>
							{joinDetails(formatOrigin(task), t("tasks.due", { day: formatDay(task.dueDate) }))}
						</AppText>
					</Column>
					<Row wrap gap="xs" justify={isLarge ? "center" : "flex-start"}>
						<RewardPills task={task} />
						{statusPill}
						{isTaskOverdue(task, today) && <OverduePill />}
					</Row>
				</Column>
			</Row>
			{task.instructions !== "" && <AppText align={textAlign}>{task.instructions}</AppText>}
			{photoUri !== null && <ProofPhoto uri={photoUri} size="large" />}
		</Card>
	)
}

const styles = StyleSheet.create({ largeIllustration: { paddingTop: theme.spacing.sm } })
