import {
	type Child,
	getFirstName,
	type IllustrationName,
	TASK_STATUSES,
	type TaskStatus,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTaskList } from "../../hooks/tasks/useTaskList"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { ChildPicker } from "../family/ChildPicker"
import { EmptyState } from "../ui/EmptyState"
import { PagedList } from "../ui/PagedList"
import { SegmentedTabs } from "../ui/SegmentedTabs"
import { DaySummary } from "./DaySummary"
import { ManagedSeriesRow } from "./ManagedSeriesRow"
import { TaskCalendar } from "./TaskCalendar"
import { TaskRow } from "./TaskRow"

type Props = {
	child: Child
	/** Null hides the calendar and lists every date. */
	selectedDate: string | null
	onSelectDate: (date: string) => void
}

const EMPTY_ILLUSTRATIONS: Record<TaskStatus, IllustrationName> = {
	pending: "clipboard",
	submitted: "sparkles",
	approved: "trophy",
	rejected: "thumbsUp",
}

export function TaskList({ child, selectedDate, onSelectDate }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { today, formatDay } = useDateFormat(child.timeZone)
	const { rows, dayRows, counts, status, selectStatus } = useTaskList(child, selectedDate)
	const summaryDate = selectedDate ?? today
	const addTaskAction = {
		label: t("tasks.list.addTask"),
		onPress: () => navigation.navigate("NewTask", { dueDate: summaryDate }),
	}

	return (
		<PagedList
			result={rows}
			header={
				<>
					<ChildPicker />
					{selectedDate !== null && (
						<TaskCalendar
							child={child}
							today={today}
							selectedDate={selectedDate}
							onSelectDate={onSelectDate}
						/>
					)}
					<DaySummary dayLabel={formatDay(summaryDate)} rows={dayRows} />
					<SegmentedTabs
						tabs={TASK_STATUSES.map((value) => ({
							value,
							label: t(`tasks.status.${value}`),
							count: counts?.[value],
						}))}
						selectedValue={status}
						onSelect={selectStatus}
					/>
				</>
			}
			renderRow={(row) =>
				"status" in row ? (
					<TaskRow
						task={row}
						childName={child.name}
						timeZone={child.timeZone}
						showsDate={row.dueDate !== summaryDate}
					/>
				) : (
					<ManagedSeriesRow key={row.id} series={row} />
				)
			}
			empty={
				<EmptyState
					isCompact
					illustration={EMPTY_ILLUSTRATIONS[status]}
					title={t(`tasks.list.emptyTitle.${status}`)}
					message={t(`tasks.list.emptyMessage.${status}`, { name: getFirstName(child.name) })}
					action={status === "pending" ? addTaskAction : undefined}
				/>
			}
		/>
	)
}
