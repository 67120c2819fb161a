import {
	canManageReward,
	getRewardAmounts,
	getTaskReference,
	isTaskOpen,
	isTaskOverdue,
	joinDetails,
	type Task,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useTaskApproval } from "../../hooks/tasks/useTaskApproval"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"
import { OverduePill, TaskStatusPill } from "./TaskPills"

// Not the whole child, whose counters change with every task and would render each row again.
type Props = {
	task: Task
	childName: string
	timeZone: string
	showsDate?: boolean
	/** Shows the status of a submitted or approved task, and no Approve button. */
	showsStatus?: boolean
}

/** A task in an adult's list. Its button approves a submitted task, or marks an open one done. */
export const TaskRow = memo(function TaskRow({
	task,
	childName,
	timeZone,
	showsDate = false,
	showsStatus = false,
}: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { role } = useFamilyUser()
	const { today, formatDay } = useDateFormat(timeZone)
	const { formatRewards, formatOrigin, formatActionLabel } = useTaskText()
	const { approveTask } = useTaskApproval()
	const { title } = task
	const isSubmitted = task.status === "submitted"
	const canApprove = isSubmitted ? !showsStatus : isTaskOpen(task) && canManageReward(role, task)
	const details = joinDetails(
		showsDate && formatDay(task.dueDate),
		formatOrigin(task),
		formatRewards([getRewardAmounts(task)]),
	)

	function renderStatus(): ReactElement | null {
		if (showsStatus && !isTaskOpen(task)) return <TaskStatusPill status={task.status} />
		return task.status === "approved" ? <Icon name="checkmark-done" color="green" /> : null
	}

	return (
		<ListRow
			title={title}
			subtitle={
				<>
					<AppText size="small" color="textSecondary" numberOfLines={2}>
						{details || t("tasks.noReward")}
					</AppText>
					{isTaskOverdue(task, today) && <OverduePill />}
				</>
			}
			leading={<IllustrationTile name={task.illustration} />}
			trailing={renderStatus()}
			action={
				canApprove && (
					<IconButton
						key={task.id}
						icon="checkmark"
						variant={isSubmitted ? "success" : "muted"}
						accessibilityLabel={formatActionLabel(
							t(isSubmitted ? "common.approve" : "tasks.markDone"),
							title,
						)}
						requiresNetwork
						onPress={() =>
							approveTask({
								operation: isSubmitted ? "approveTask" : "markTaskDone",
								input: getTaskReference(task),
								title,
								childName,
							})
						}
					/>
				)
			}
			onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
		/>
	)
})
