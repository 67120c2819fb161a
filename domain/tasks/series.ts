import * as z from "zod"
import { defineCollection } from "../common/collections"
import { taskRewardSchema } from "./reward"
import { isScheduledDate, taskScheduleSchema } from "./schedule"
import { taskContentSchema } from "./task"

export const MAX_SERIES_PER_CHILD = 30

/** One child's repeating task. It creates a Task for each scheduled date. */
const taskSeriesSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	childId: z.string(),
	content: taskContentSchema,
	reward: taskRewardSchema,
	schedule: taskScheduleSchema,
	/** The first scheduled date that has no task yet. */
	nextDate: z.string(),
	/** The instant at which `nextDate` begins for the child; null while the series is paused. */
	nextRunAt: z.string().nullable(),
	createdAt: z.string(),
})
export type TaskSeries = z.infer<typeof taskSeriesSchema>
export const taskSeriesCollection = defineCollection("taskSeries", taskSeriesSchema)

export function isSeriesPaused(series: TaskSeries): boolean {
	return series.nextRunAt === null
}

/** True when the series has no task for `localDate` yet and will create one. */
export function willSeriesCreateTask(series: TaskSeries, localDate: string): boolean {
	return (
		!isSeriesPaused(series) && localDate >= series.nextDate && isScheduledDate(series.schedule, localDate)
	)
}
