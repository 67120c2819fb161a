import { getLocalDate, type HandlerInput, isSeriesPaused, taskSeriesCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { runSeriesChange, startSeries } from "./seriesTasks"
import { requireDueDateInRange } from "./taskGuards"
import { requireReusableReward, reserveTaskReward } from "./taskRewards"

export function updateTaskSeries(
	{ seriesId, reward, repeat, dueDate: startDate, ...content }: HandlerInput<"updateTaskSeries">,
	context: FamilyContext,
): Promise<void> {
	return runSeriesChange(context, { seriesId, change: "edited" }, async (transaction, child, series) => {
		requireReusableReward(reward)
		if (startDate !== series.schedule.startDate)
			requireDueDateInRange(startDate, getLocalDate(transaction.now, child.timeZone))
		const editedSeries = {
			...series,
			content,
			reward: await reserveTaskReward(transaction, context.caller, child, reward),
			schedule: { repeat, startDate },
		}
		if (isSeriesPaused(series)) transaction.set(taskSeriesCollection, editedSeries)
		else await startSeries(transaction, child, editedSeries)
	})
}
