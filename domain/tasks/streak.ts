import * as z from "zod"
import { defineCollection } from "../common/collections"
import type { TaskDayCounts } from "./taskMonth"

/** When a child's streak is next counted, because a new day can end or extend it. The id is the child's. Server only. */
const streakRefreshSchema = z.object({ id: z.string(), nextRunAt: z.string() })
export type StreakRefresh = z.infer<typeof streakRefreshSchema>
export const streakRefreshesCollection = defineCollection("streakRefreshes", streakRefreshSchema)

/** A date is neutral when nothing is due on it, or while its tasks can still be done on time. */
export function getStreakDayOutcome(
	counts: TaskDayCounts | undefined,
	dueDate: string,
	today: string,
): "complete" | "missed" | "neutral" {
	if (!counts || counts.taskCount === 0) return "neutral"
	if (counts.onTimeCount === counts.taskCount) return "complete"
	return dueDate < today ? "missed" : "neutral"
}

/** Counts the complete dates up to `today` that follow the last missed date in `countsByDate`. */
export function countStreakDays(
	countsByDate: Record<string, TaskDayCounts>,
	today: string,
): { dayCount: number; hasMissedDate: boolean } {
	const datesNewestFirst = Object.keys(countsByDate)
		.filter((dueDate) => dueDate <= today)
		.sort()
		.reverse()
	let dayCount = 0
	for (const dueDate of datesNewestFirst) {
		const outcome = getStreakDayOutcome(countsByDate[dueDate], dueDate, today)
		if (outcome === "missed") return { dayCount, hasMissedDate: true }
		if (outcome === "complete") dayCount += 1
	}
	return { dayCount, hasMissedDate: false }
}
