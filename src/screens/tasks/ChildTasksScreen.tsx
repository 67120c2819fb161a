import { type Child, queryPastTasks, queryUpcomingTasks } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { ChildTaskRow } from "../../components/tasks/ChildTaskRow"
import { SeriesRow } from "../../components/tasks/SeriesRow"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { useSubmissions } from "../../hooks/tasks/useSubmissions"
import { useTaskSeries } from "../../hooks/tasks/useTasks"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

const TAB_NAMES = ["upcoming", "repeating", "past"] as const

function ChildTaskTabs({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const { today, formatDay } = useDateFormat(child.timeZone)
	const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>("upcoming")
	const { findQueuedSubmission } = useSubmissions()
	const seriesResult = useTaskSeries(child)
	const tasksResult = usePagedQuery(
		tabName === "past"
			? queryPastTasks(child.familyId, child.id, today, null)
			: queryUpcomingTasks(child.familyId, child.id, today),
	)
	const listProps = {
		header: (
			<SegmentedTabs
				tabs={TAB_NAMES.map((value) => ({ value, label: t(`tasks.child.tabs.${value}`) }))}
				selectedValue={tabName}
				onSelect={setTabName}
			/>
		),
		empty: (
			<EmptyState
				illustration="spiralCalendar"
				satellites={["star", "sun", "pencil"]}
				title={t("tasks.child.emptyTitle")}
				message={t(`tasks.child.emptyMessage.${tabName}`)}
			/>
		),
	}

	return (
		<Screen title={t("tasks.child.myTasks")} isScrollable={false}>
			{tabName === "repeating" ? (
				<PagedList
					{...listProps}
					result={seriesResult}
					renderRow={(series) => <SeriesRow series={series} />}
				/>
			) : (
				<PagedList
					{...listProps}
					result={tasksResult}
					getSectionTitle={({ dueDate }) => formatDay(dueDate)}
					renderRow={(task) => <ChildTaskRow task={task} queuedSubmission={findQueuedSubmission(task)} />}
				/>
			)}
		</Screen>
	)
}

export function ChildTasksScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("tasks.child.myTasks")}>
			{(child) => <ChildTaskTabs child={child} />}
		</SelectedChildGate>
	)
}
