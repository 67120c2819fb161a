import {
	addDays,
	buildTask,
	type Child,
	childrenCollection,
	getInstant,
	getLocalDate,
	getNextScheduledDate,
	queryPendingSeriesTasks,
	tasksCollection,
	type TaskSeries,
	taskSeriesCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { requireRewardAccess } from "./taskGuards"
import { notifyAboutSeries, type SeriesChange } from "./taskNotifications"
import { deleteTaskProofs } from "./taskProofs"
import { removeTask, saveTask } from "./taskStore"

export function getSeriesTaskId(seriesId: string, dueDate: string): string {
	return `${seriesId}_${dueDate}`
}

/** Creates each missing task from `series.nextDate` through `lastDate`, then saves the series with its next date. */
export async function createSeriesTasks(
	transaction: Transaction,
	child: Child,
	series: Omit<TaskSeries, "nextRunAt">,
	lastDate: string,
): Promise<void> {
	const { familyId, childId, content, reward, schedule } = series
	let { nextDate } = series
	while (nextDate <= lastDate) {
		const id = getSeriesTaskId(series.id, nextDate)
		if (!(await transaction.find(tasksCollection, id))) {
			const createdAt = transaction.now.toISOString()
			await saveTask(
				transaction,
				buildTask({
					id,
					familyId,
					childId,
					...content,
					...reward,
					seriesId: series.id,
					schedule,
					dueDate: nextDate,
					createdAt,
				}),
			)
		}
		nextDate = getNextScheduledDate(schedule, addDays(nextDate, 1))
	}
	const nextRunAt = getInstant(nextDate, "00:00", child.timeZone).toISOString()
	transaction.set(taskSeriesCollection, { ...series, nextDate, nextRunAt })
}

/** Saves a running series and creates its first task at once, even when that is due on a later date. */
export function startSeries(
	transaction: Transaction,
	child: Child,
	series: Omit<TaskSeries, "nextDate" | "nextRunAt">,
): Promise<void> {
	const firstDate = getNextScheduledDate(series.schedule, getLocalDate(transaction.now, child.timeZone))
	return createSeriesTasks(transaction, child, { ...series, nextDate: firstDate }, firstDate)
}

/**
 * Changes a series from now on: deletes its pending tasks that are due today or later, then runs `applyChange` in the
 * same transaction. Overdue, submitted and decided tasks stay.
 */
export async function runSeriesChange(
	context: FamilyContext,
	{ seriesId, change }: { seriesId: string; change: SeriesChange },
	applyChange: (transaction: Transaction, child: Child, series: TaskSeries) => Promise<void> | void,
): Promise<void> {
	const removedTasks = await context.database.runTransaction(async (transaction) => {
		const series = await getFamilyDocument(transaction, context.caller, taskSeriesCollection, seriesId)
		requireRewardAccess(context.caller, series.reward)
		const child = await transaction.get(childrenCollection, series.childId)
		const today = getLocalDate(transaction.now, child.timeZone)
		const pendingTasks = await transaction.list(queryPendingSeriesTasks(seriesId, today))
		for (const task of pendingTasks) {
			requireRewardAccess(context.caller, task)
			await removeTask(transaction, task)
		}
		await applyChange(transaction, child, series)
		notifyAboutSeries(transaction, series, change)
		return pendingTasks
	})
	await deleteTaskProofs(context, removedTasks)
}
