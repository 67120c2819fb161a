import {
	type Child,
	queryApprovedTaskHistory,
	queryTaskBacklog,
	type Task,
	type TaskSeries,
	type TaskStatus,
	willSeriesCreateTask,
} from "@najma/domain"
import { useState } from "react"
import { combineResults, type LiveResult, mapResult } from "../useLiveQuery"
import { useToday } from "../useNow"
import { usePagedQuery } from "../usePagedQuery"
import { useDayTasks, useTaskSeries } from "./useTasks"

/** A later date lists the series that will create a task on it among its pending tasks. */
export type TaskListRow = Task | TaskSeries

type TaskList = {
	rows: LiveResult<TaskListRow[]> & { loadNextPage?: () => void }
	/** The rows of every status that are due on `selectedDate`, or today when it is null. */
	dayRows: TaskListRow[] | undefined
	counts: Record<TaskStatus, number> | undefined
	status: TaskStatus
	selectStatus: (status: TaskStatus) => void
}

const STATUSES_BY_URGENCY: TaskStatus[] = ["submitted", "pending", "rejected", "approved"]

function getRowStatus(row: TaskListRow): TaskStatus {
	return "status" in row ? row.status : "pending"
}

function countRowsByStatus(rows: TaskListRow[]): Record<TaskStatus, number> {
	const counts = { pending: 0, submitted: 0, approved: 0, rejected: 0 }
	for (const row of rows) counts[getRowStatus(row)] += 1
	return counts
}

function useDayRows(child: Child, date: string): LiveResult<TaskListRow[]> {
	const result = combineResults({ tasks: useDayTasks(child, date), childSeries: useTaskSeries(child) })
	return mapResult(result, ({ tasks, childSeries }) => [
		...tasks,
		...childSeries.filter((series) => willSeriesCreateTask(series, date)),
	])
}

/** Returns one status tab of the tasks due on `selectedDate`, or of all the child's tasks when it is null. */
export function useTaskList(child: Child, selectedDate: string | null): TaskList {
	const today = useToday(child.timeZone)
	const dayRows = useDayRows(child, selectedDate ?? today)
	const counts = selectedDate === null ? child.taskCounts : dayRows.data && countRowsByStatus(dayRows.data)

	// Each date opens on its most urgent tab, which then stays selected while its rows are decided.
	const [selection, setSelection] = useState<{ date: string | null; status: TaskStatus } | null>(null)
	if (counts && selection?.date !== selectedDate) {
		setSelection({
			date: selectedDate,
			status: STATUSES_BY_URGENCY.find((candidate) => counts[candidate] > 0) ?? "pending",
		})
	}
	const status = selection?.status ?? "pending"

	const statusQuery =
		status === "approved"
			? queryApprovedTaskHistory(child.familyId, child.id)
			: queryTaskBacklog(child.familyId, child.id, status)
	const allRows = usePagedQuery(selectedDate === null ? statusQuery : null)
	return {
		rows:
			selectedDate === null
				? allRows
				: mapResult(dayRows, (rows) => rows.filter((row) => getRowStatus(row) === status)),
		dayRows: dayRows.data,
		counts,
		status,
		selectStatus: (nextStatus) => setSelection({ date: selectedDate, status: nextStatus }),
	}
}
