import {
	childrenCollection,
	getLocalDate,
	isSeriesPaused,
	queryDueTaskSeries,
	taskSeriesCollection,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { createSeriesTasks } from "./seriesTasks"

async function advanceSeries(transaction: Transaction, seriesId: string): Promise<void> {
	const series = await transaction.find(taskSeriesCollection, seriesId)
	if (!series || isSeriesPaused(series)) return
	const child = await transaction.get(childrenCollection, series.childId)
	await createSeriesTasks(transaction, child, series, getLocalDate(transaction.now, child.timeZone))
}

export function generateSeriesTasks({ database, clock }: ServerContext): Promise<void> {
	return database.processEach(queryDueTaskSeries(clock.getNow().toISOString()), ({ id }) =>
		database.runTransaction((transaction) => advanceSeries(transaction, id)),
	)
}
