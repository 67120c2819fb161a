import { getRewardAmounts, isTaskOpen, joinDetails, type Task } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { SubmissionItem } from "../../hooks/tasks/useSubmissions"
import { useSubmitTask } from "../../hooks/tasks/useSubmitTask"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { Pill, StarPill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"
import { SubmissionPill } from "./SubmissionPill"
import { RewardPills } from "./TaskPills"

type Props = { task: Task; queuedSubmission: SubmissionItem | undefined; dayLabel?: string }

export const ChildTaskRow = memo(function ChildTaskRow({
	task,
	queuedSubmission,
	dayLabel = "",
}: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { formatRewards, formatActionLabel } = useTaskText()
	const submitTask = useSubmitTask()
	const isNarrow = useIsNarrow()
	const reward = getRewardAmounts(task)
	const quotedNote = task.note && t("tasks.quote", { text: task.note })

	function openTask(): void {
		navigation.navigate("ChildTask", { taskId: task.id })
	}

	const rowProps = {
		title: task.title,
		leading: <IllustrationTile name={task.illustration} />,
		onPress: openTask,
	}
	if (queuedSubmission || !isTaskOpen(task)) {
		const hasEarnedStars = task.status === "approved" && reward.starCount > 0
		const summary = hasEarnedStars ? t("tasks.status.approved") : formatRewards([reward])
		return (
			<ListRow
				{...rowProps}
				subtitle={joinDetails(dayLabel, quotedNote || summary)}
				trailing={
					hasEarnedStars ? (
						<StarPill count={reward.starCount} isCredit />
					) : (
						<SubmissionPill task={task} queuedSubmission={queuedSubmission} />
					)
				}
			/>
		)
	}
	if (task.status === "rejected") {
		return (
			<ListRow
				{...rowProps}
				subtitle={joinDetails(dayLabel, quotedNote)}
				trailing={<Pill label={t("tasks.child.tryAgain")} tone="red" icon="arrow-undo" />}
			/>
		)
	}
	const details = joinDetails(dayLabel, task.source === "school" && t("tasks.homework"))
	const submitProps = {
		accessibilityLabel: formatActionLabel(t("tasks.child.markDone"), task.title),
		variant: "secondary",
		onPress: () => submitTask(task),
	} as const
	return (
		<ListRow
			{...rowProps}
			subtitle={
				<Row wrap gap="xs" style={styles.details}>
					<RewardPills task={task} />
					{details !== "" && (
						<AppText size="small" color="textSecondary">
							{details}
						</AppText>
					)}
				</Row>
			}
			action={
				isNarrow ? (
					<IconButton {...submitProps} icon="checkmark" />
				) : (
					<Button {...submitProps} label={t("tasks.child.markDone")} size="small" />
				)
			}
		/>
	)
})

const styles = StyleSheet.create({ details: { alignSelf: "stretch" } })
