import { type HandlerInput, taskSeriesCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { runSeriesChange } from "./seriesTasks"

export function endTaskSeries(
	{ seriesId }: HandlerInput<"endTaskSeries">,
	context: FamilyContext,
): Promise<void> {
	return runSeriesChange(context, { seriesId, change: "ended" }, (transaction) =>
		transaction.delete(taskSeriesCollection, seriesId),
	)
}
