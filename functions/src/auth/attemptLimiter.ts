import { AppError, attemptCountersCollection, MINUTE_MS } from "@najma/domain"
import type { Database } from "../core/database"
import type { DocumentReader } from "../core/documentReader"
import { getSha256Hex } from "../core/getSha256Hex"
import type { Transaction } from "../core/transaction"

/** A sliding window that is full once `key` has `maxFailureCount` failures within `windowMs`. */
export type AttemptLimit = { key: string; maxFailureCount: number; windowMs: number }

const MAX_FAILURE_COUNT = 10
const WINDOW_MS = 15 * MINUTE_MS

// A key may hold a client address, which is neither a valid document id nor something to store.
function getCounterId({ key }: AttemptLimit): string {
	return getSha256Hex(key)
}

async function listRecentFailures(reader: DocumentReader, limit: AttemptLimit, now: Date): Promise<string[]> {
	const counter = await reader.find(attemptCountersCollection, getCounterId(limit))
	return (counter?.failureInstants ?? []).filter(
		(instant) => now.getTime() - Date.parse(instant) < limit.windowMs,
	)
}

export async function isLimitReached(
	reader: DocumentReader,
	limit: AttemptLimit,
	now: Date,
): Promise<boolean> {
	return (await listRecentFailures(reader, limit, now)).length >= limit.maxFailureCount
}

export async function recordFailure(transaction: Transaction, limit: AttemptLimit): Promise<void> {
	const { now } = transaction
	const failureInstants = [...(await listRecentFailures(transaction, limit, now)), now.toISOString()]
	transaction.set(attemptCountersCollection, {
		id: getCounterId(limit),
		failureInstants: failureInstants.slice(-limit.maxFailureCount),
		expiresAt: new Date(now.getTime() + limit.windowMs).toISOString(),
	})
}

/**
 * Runs `runAttempt` in a transaction, or throws "too-many-attempts" after 10 failures of `key` in 15 minutes.
 * `runAttempt` reports a wrong code by returning null, because throwing would roll the counter back.
 */
export function runLimitedAttempt<Result>(
	database: Database,
	key: string,
	runAttempt: (transaction: Transaction) => Promise<Result | null>,
): Promise<Result | null> {
	const limit = { key, maxFailureCount: MAX_FAILURE_COUNT, windowMs: WINDOW_MS }
	return database.runTransaction(async (transaction) => {
		if (await isLimitReached(transaction, limit, transaction.now)) {
			throw new AppError("too-many-attempts", `${MAX_FAILURE_COUNT} attempts failed within ${WINDOW_MS} ms`)
		}
		const result = await runAttempt(transaction)
		if (result === null) await recordFailure(transaction, limit)
		return result
	})
}
