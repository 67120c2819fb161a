import {
	hasCodeExpired,
	type Query,
	queryExpiredAttemptCounters,
	queryExpiredLoginCodes,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Database } from "../core/database"

async function deleteExpiredDocuments<T extends { id: string; expiresAt: string }>(
	database: Database,
	query: Query<T>,
): Promise<void> {
	for await (const page of database.listPages(query)) {
		await database.runTransaction(async (transaction) => {
			// An id is reused, so each document may have been renewed since the query ran.
			const documents = await Promise.all(page.map(({ id }) => transaction.find(query.collection, id)))
			for (const document of documents) {
				if (document && hasCodeExpired(document, transaction.now))
					transaction.delete(query.collection, document.id)
			}
		})
	}
}

export async function deleteExpiredCodes({ clock, database }: ServerContext): Promise<void> {
	const now = clock.getNow().toISOString()
	await deleteExpiredDocuments(database, queryExpiredLoginCodes(now))
	await deleteExpiredDocuments(database, queryExpiredAttemptCounters(now))
}
