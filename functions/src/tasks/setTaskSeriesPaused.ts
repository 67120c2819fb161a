import { type HandlerInput, taskSeriesCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { runSeriesChange, startSeries } from "./seriesTasks"

/** A resumed series starts from today; it creates no task for the dates on which it was paused. */
export function setTaskSeriesPaused(
	{ seriesId, isPaused }: HandlerInput<"setTaskSeriesPaused">,
	context: FamilyContext,
): Promise<void> {
	const change = isPaused ? "paused" : "resumed"
	return runSeriesChange(context, { seriesId, change }, async (transaction, child, series) => {
		if (isPaused) transaction.update(taskSeriesCollection, seriesId, { nextRunAt: null })
		else await startSeries(transaction, child, series)
	})
}
