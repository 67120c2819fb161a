import {
	addDays,
	type Child,
	getMonthRange,
	querySubmittedTasksInMonth,
	queryTaskMonth,
	willSeriesCreateTask,
} from "@najma/domain"
import { type ReactElement, useState } from "react"
import type { ColorName } from "../../helpers/theme"
import { useTaskSeries } from "../../hooks/tasks/useTasks"
import { combineResults, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { type DayMark, MonthCalendar } from "../ui/MonthCalendar"
import { QueryErrorNotice } from "../ui/QueryErrorNotice"

type Props = { child: Child; today: string; selectedDate: string; onSelectDate: (date: string) => void }

/** Dots are green for approved tasks, blue for submitted ones, pink for open ones and red for overdue ones. */
export function TaskCalendar({ child, today, selectedDate, onSelectDate }: Props): ReactElement {
	const { t } = useLocale()
	const [month, setMonth] = useState(selectedDate.slice(0, 7))
	const { firstDate, lastDate } = getMonthRange(month)
	const result = combineResults({
		taskMonths: useLiveQuery(queryTaskMonth(child.familyId, child.id, month)),
		childSeries: useTaskSeries(child),
		submittedTasks: useLiveQuery(querySubmittedTasksInMonth(child.familyId, child.id, firstDate, lastDate)),
	})
	const { taskMonths: [taskMonth] = [], childSeries = [], submittedTasks = [] } = result.data ?? {}

	const marksByDate: Record<string, DayMark> = {}

	for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
		const { taskCount = 0, doneCount = 0 } = taskMonth?.countsByDate[date] ?? {}
		const totalCount = taskCount + childSeries.filter((series) => willSeriesCreateTask(series, date)).length
		if (totalCount === 0) continue

		const submittedCount = submittedTasks.filter(({ dueDate }) => dueDate === date).length
		const dotColors: ColorName[] = []
		if (doneCount > submittedCount) dotColors.push("moneyProgress")
		if (submittedCount > 0) dotColors.push("chartBlue")
		if (doneCount < totalCount) dotColors.push(date < today ? "red" : "accent")
		marksByDate[date] = { label: t("tasks.doneOfTotal", { doneCount, totalCount }), dotColors }
	}

	return (
		<>
			<MonthCalendar
				month={month}
				today={today}
				selectedDate={selectedDate}
				marksByDate={marksByDate}
				onChangeMonth={setMonth}
				onSelectDate={onSelectDate}
			/>
			<QueryErrorNotice result={result} />
		</>
	)
}
