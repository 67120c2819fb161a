import * as z from "zod"
import { defineCollection } from "../common/collections"
import { isTaskOpen, type Task } from "./task"

const taskDayCountsSchema = z.object({
	taskCount: z.int(),
	/** Submitted or approved. The two share a count so that an approval does not touch this document. */
	doneCount: z.int(),
	/** Done, with the work dated no later than the due date. */
	onTimeCount: z.int(),
})
export type TaskDayCounts = z.infer<typeof taskDayCountsSchema>

/** A child's task counts for each due date of a month. The calendar and the streak read it instead of the tasks. */
const taskMonthSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	childId: z.string(),
	month: z.string(),
	countsByDate: z.record(z.string(), taskDayCountsSchema),
})
export type TaskMonth = z.infer<typeof taskMonthSchema>
export const taskMonthsCollection = defineCollection("taskMonths", taskMonthSchema)

export function getTaskMonthId(childId: string, month: string): string {
	return `${childId}_${month}`
}

/** Returns the counts of a task's due date with the task added (`delta` 1) or removed (`delta` -1). */
export function changeTaskDayCounts(
	counts: TaskDayCounts | undefined,
	task: Task,
	delta: 1 | -1,
): TaskDayCounts {
	const isDone = !isTaskOpen(task)
	const isOnTime = isDone && task.workDate !== null && task.workDate <= task.dueDate
	return {
		taskCount: (counts?.taskCount ?? 0) + delta,
		doneCount: (counts?.doneCount ?? 0) + (isDone ? delta : 0),
		onTimeCount: (counts?.onTimeCount ?? 0) + (isOnTime ? delta : 0),
	}
}
