import { type Child, OPEN_TASK_STATUSES, queryPastTasks, queryUpcomingTasks, type Task } from "@najma/domain"
import type { ReactElement } from "react"
import Animated, { FadeIn } from "react-native-reanimated"
import { useSubmissions } from "../../hooks/tasks/useSubmissions"
import { useDayTasks } from "../../hooks/tasks/useTasks"
import { useDateFormat } from "../../hooks/useDateFormat"
import { combineResults, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { EmptyState } from "../ui/EmptyState"
import { QueryErrorNotice } from "../ui/QueryErrorNotice"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { ChildTaskRow } from "./ChildTaskRow"

const OVERDUE_PAGE_SIZE = 4
const UPCOMING_ROW_COUNT = 3

function TaskGroup({
	tasks,
	formatDay,
}: {
	tasks: Task[]
	formatDay?: (date: string) => string
}): ReactElement {
	const { findQueuedSubmission } = useSubmissions()
	return (
		<RowGroup>
			{tasks.map((task) => (
				<Animated.View key={task.id} entering={FadeIn}>
					<ChildTaskRow
						task={task}
						queuedSubmission={findQueuedSubmission(task)}
						dayLabel={formatDay?.(task.dueDate)}
					/>
				</Animated.View>
			))}
		</RowGroup>
	)
}

/** The lists on the child's Today screen: to do, overdue, done and coming up. */
export function ChildDayTasks({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const { today, formatDay } = useDateFormat(child.timeZone)
	const { canSubmitTask } = useSubmissions()
	const overdue = usePagedQuery({
		...queryPastTasks(child.familyId, child.id, today, OPEN_TASK_STATUSES),
		limit: OVERDUE_PAGE_SIZE,
	})
	const upcoming = useLiveQuery({
		...queryUpcomingTasks(child.familyId, child.id, today),
		limit: UPCOMING_ROW_COUNT,
	})
	const result = useDayTasks(child, today)
	const tasks = result.data ?? []
	const overdueTasks = overdue.data ?? []
	const upcomingTasks = upcoming.data ?? []
	const openTasks = tasks.filter(canSubmitTask)
	const doneTasks = tasks.filter((task) => !canSubmitTask(task))

	return (
		<>
			<SectionHeader
				title={t("tasks.child.toDo")}
				caption={
					tasks.length > 0
						? t("tasks.doneOfTotal", { doneCount: doneTasks.length, totalCount: tasks.length })
						: undefined
				}
			/>
			<QueryView
				result={result}
				isCompact
				empty={
					<EmptyState
						isCompact
						illustration="sun"
						title={t("tasks.child.freeTitle")}
						message={t("tasks.child.freeMessage")}
					/>
				}
			>
				{() =>
					openTasks.length > 0 ? (
						<TaskGroup tasks={openTasks} />
					) : (
						<EmptyState
							isCompact
							illustration="partyPopper"
							title={t("tasks.child.allDoneTitle")}
							message={t("tasks.child.allDoneMessage")}
						/>
					)
				}
			</QueryView>
			{!result.error && <QueryErrorNotice result={combineResults({ overdue, upcoming })} />}
			{overdueTasks.length > 0 && (
				<>
					<SectionHeader
						title={t("tasks.child.catchUp")}
						action={
							overdue.hasNextPage ? { label: t("common.showMore"), onPress: overdue.loadNextPage } : undefined
						}
					/>
					<TaskGroup tasks={overdueTasks} formatDay={formatDay} />
				</>
			)}
			{doneTasks.length > 0 && (
				<>
					<SectionHeader title={t("tasks.child.done")} />
					<TaskGroup tasks={doneTasks} />
				</>
			)}
			{upcomingTasks.length > 0 && (
				<>
					<SectionHeader title={t("tasks.child.comingUp")} />
					<TaskGroup tasks={upcomingTasks} formatDay={formatDay} />
				</>
			)}
		</>
	)
}
