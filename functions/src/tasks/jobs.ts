import {
	childrenCollection,
	getLocalDate,
	isSeriesPaused,
	type Query,
	queryDueStreakRefreshes,
	queryDueTaskSeries,
	type StoredDocument,
	taskSeriesCollection,
} from "@najma/domain"
import { logger } from "firebase-functions"
import type { ServerContext } from "../core/context"
import type { Database } from "../core/database"
import type { Transaction } from "../core/transaction"
import { createSeriesTasks } from "./seriesTasks"
import { refreshStreak } from "./streaks"

/** Runs one transaction for each match of `query`. A failure is logged, and the next run retries it. */
async function processMatches<T extends StoredDocument>(
	database: Database,
	query: Query<T>,
	processDocument: (transaction: Transaction, id: string) => Promise<void>,
): Promise<void> {
	for await (const page of database.listPages(query)) {
		for (const { id } of page) {
			await database
				.runTransaction((transaction) => processDocument(transaction, id))
				.catch((error: unknown) => logger.error(`${query.collection.name}/${id} failed to process`, error))
		}
	}
}

async function advanceSeries(transaction: Transaction, seriesId: string): Promise<void> {
	const series = await transaction.find(taskSeriesCollection, seriesId)
	if (!series || isSeriesPaused(series)) return
	const child = await transaction.get(childrenCollection, series.childId)
	await createSeriesTasks(transaction, child, series, getLocalDate(transaction.now, child.timeZone))
}

export function generateSeriesTasks({ database, clock }: ServerContext): Promise<void> {
	return processMatches(database, queryDueTaskSeries(clock.getNow().toISOString()), advanceSeries)
}

export function refreshDueStreaks({ database, clock }: ServerContext): Promise<void> {
	return processMatches(database, queryDueStreakRefreshes(clock.getNow().toISOString()), refreshStreak)
}
