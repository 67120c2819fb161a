import {
	childrenCollection,
	getLastEndedMonth,
	getNextMonth,
	hasPlusEntitlement,
	queryFamilyChildren,
	querySubscriptionsWithDueReports,
	type Subscription,
	subscriptionsCollection,
} from "@najma/domain"
import { issueProgressReport } from "../certificates/issueProgressReport"
import type { ServerContext } from "../core/context"
import type { Database } from "../core/database"
import { getProgressFigures } from "./progressFigures"

/** Issues one month's report for each child who had any activity in it. */
async function issueFamilyReports(database: Database, subscription: Subscription): Promise<void> {
	const month = subscription.nextReportMonth
	for (const child of await database.list(queryFamilyChildren(subscription.familyId))) {
		const figures = await getProgressFigures(database, child, month)
		if (Object.values(figures).every((figure) => figure === 0)) continue
		// Reading the child in the transaction prevents a report for one who was deleted meanwhile.
		await database.runTransaction(async (transaction) =>
			issueProgressReport(transaction, await transaction.get(childrenCollection, child.id), {
				...figures,
				month,
			}),
		)
	}
	const nextReportMonth = getNextMonth(month)
	await database.runTransaction((transaction) =>
		transaction.update(subscriptionsCollection, subscription.id, { nextReportMonth }),
	)
}

export function issueProgressReports({ database, clock }: ServerContext): Promise<void> {
	const now = clock.getNow()
	return database.processEach(
		querySubscriptionsWithDueReports(getLastEndedMonth(now)),
		async (subscription) => {
			if (hasPlusEntitlement(subscription, now)) await issueFamilyReports(database, subscription)
		},
	)
}
