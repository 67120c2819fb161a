import { type Child, queryDayTasks, queryTaskSeries, type Task, type TaskSeries } from "@najma/domain"
import { type LiveResult, useLiveQuery } from "../useLiveQuery"

export function useDayTasks(child: Child, dueDate: string): LiveResult<Task[]> {
	return useLiveQuery(queryDayTasks(child.familyId, child.id, dueDate))
}

export function useTaskSeries(child: Child): LiveResult<TaskSeries[]> {
	return useLiveQuery(queryTaskSeries(child.familyId, child.id))
}
