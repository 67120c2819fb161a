import {
	addDays,
	type Child,
	childrenCollection,
	countStreakDays,
	getInstant,
	getLocalDate,
	getPreviousMonth,
	getTaskMonthId,
	queryDueStreakRefreshes,
	streakRefreshesCollection,
	taskMonthsCollection,
} from "@najma/domain"
import { awardAchievement } from "../certificates/awardAchievement"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"

/** Reads one summary for each month that the streak spans, newest first. */
async function countStreak(transaction: Transaction, child: Child, today: string): Promise<number> {
	const firstMonth = getLocalDate(new Date(child.createdAt), child.timeZone).slice(0, 7)
	let streakDayCount = 0
	for (let month = today.slice(0, 7); month >= firstMonth; month = getPreviousMonth(month)) {
		const taskMonth = await transaction.find(taskMonthsCollection, getTaskMonthId(child.id, month))
		const { dayCount, hasMissedDate } = countStreakDays(taskMonth?.countsByDate ?? {}, today)
		streakDayCount += dayCount
		if (hasMissedDate) break
	}
	return streakDayCount
}

/** Recounts a child's streak, and schedules the next count for the child's midnight. */
export async function refreshStreak(transaction: Transaction, childId: string): Promise<void> {
	const child = await transaction.get(childrenCollection, childId)
	const today = getLocalDate(transaction.now, child.timeZone)
	const streakDayCount = await countStreak(transaction, child, today)
	transaction.update(childrenCollection, childId, { streakDayCount })
	transaction.set(streakRefreshesCollection, {
		id: childId,
		nextRunAt: getInstant(addDays(today, 1), "00:00", child.timeZone).toISOString(),
	})
	await awardAchievement(transaction, child, {
		type: "streak",
		previousCount: child.streakDayCount,
		count: streakDayCount,
	})
}

export function refreshDueStreaks({ database, clock }: ServerContext): Promise<void> {
	return database.processEach(queryDueStreakRefreshes(clock.getNow().toISOString()), ({ id }) =>
		database.runTransaction((transaction) => refreshStreak(transaction, id)),
	)
}
