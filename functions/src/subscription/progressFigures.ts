import {
	addDays,
	type Child,
	getInstant,
	getMonthRange,
	type ProgressReportFigures,
	type Query,
	queryChildMoneyEntriesBetween,
	queryChildStarEntriesBetween,
	queryChildTasksDueBetween,
	type StoredDocument,
	type WalletTransaction,
} from "@najma/domain"
import type { Database } from "../core/database"

async function listAllMatches<T extends StoredDocument>(database: Database, query: Query<T>): Promise<T[]> {
	const documents: T[] = []
	for await (const page of database.listPages(query)) documents.push(...page)
	return documents
}

function sumAmounts(entries: WalletTransaction[]): number {
	return entries.reduce((sum, { amountMinor }) => sum + amountMinor, 0)
}

/** Returns a child's totals for a calendar month in the school's time zone. Each is net of undos and refunds. */
export async function getProgressFigures(
	database: Database,
	child: Child,
	month: string,
): Promise<Omit<ProgressReportFigures, "month">> {
	const { firstDate, lastDate } = getMonthRange(month)
	const startAt = getInstant(firstDate, "00:00", child.timeZone).toISOString()
	const endAt = getInstant(addDays(lastDate, 1), "00:00", child.timeZone).toISOString()
	const [tasks, starEntries, moneyEntries] = await Promise.all([
		listAllMatches(database, queryChildTasksDueBetween(child.id, firstDate, lastDate)),
		listAllMatches(database, queryChildStarEntriesBetween(child.id, startAt, endAt)),
		listAllMatches(database, queryChildMoneyEntriesBetween(child.id, startAt, endAt)),
	])

	// Entries at a former school may be in another currency.
	const ownEntries = moneyEntries.filter(
		({ account, schoolId }) => account !== "parent" && schoolId === child.schoolId,
	)
	const purchaseEntries = ownEntries.filter(({ type }) => type === "purchase" || type === "refund")
	return {
		dueTaskCount: tasks.length,
		approvedTaskCount: tasks.filter(({ status }) => status === "approved").length,
		earnedStarCount: starEntries
			.filter(({ type }) => type === "reward" || type === "reversal")
			.reduce((sum, { starCount }) => sum + starCount, 0),
		// A move to or from savings is two entries that cancel out.
		receivedMinor: sumAmounts(ownEntries) - sumAmounts(purchaseEntries),
		savedMinor: sumAmounts(ownEntries.filter(({ account }) => account === "savings")),
		spentMinor: Math.max(-sumAmounts(purchaseEntries), 0),
	}
}
