// The only code that creates, deletes or changes the status of a task. It also updates the data derived from tasks:
// the child's counts, the approval queue, the month summaries, the streak and the assignment's progress.
// Calls for one child must not overlap, because each reads and then writes that child's counters.
import {
	assignmentsCollection,
	changeTaskDayCounts,
	type Child,
	childrenCollection,
	getLocalDate,
	getRewardAmounts,
	getStreakDayOutcome,
	getTaskMonthId,
	isTaskOpen,
	type Task,
	type TaskDayCounts,
	taskMonthsCollection,
	tasksCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { releaseGift } from "../rewards/giftReservations"
import { dequeueApproval, enqueueApproval } from "./approvalQueue"
import { refreshStreak } from "./streaks"

/** A task before and after a write; null where it does not exist. */
type TaskChange = { previous: Task | null; next: Task | null }

export async function getDayCounts(
	transaction: Transaction,
	childId: string,
	dueDate: string,
): Promise<TaskDayCounts | undefined> {
	const taskMonth = await transaction.find(taskMonthsCollection, getTaskMonthId(childId, dueDate.slice(0, 7)))
	return taskMonth?.countsByDate[dueDate]
}

/** Returns whether the change alters what the task's due date means for the streak. */
async function changeDayCounts(
	transaction: Transaction,
	task: Task,
	delta: 1 | -1,
	today: string,
): Promise<boolean> {
	const { familyId, childId, dueDate } = task
	const month = dueDate.slice(0, 7)
	const id = getTaskMonthId(childId, month)
	const countsByDate = (await transaction.find(taskMonthsCollection, id))?.countsByDate ?? {}
	const counts = changeTaskDayCounts(countsByDate[dueDate], task, delta)
	transaction.set(taskMonthsCollection, {
		id,
		familyId,
		childId,
		month,
		countsByDate: { ...countsByDate, [dueDate]: counts },
	})
	return (
		getStreakDayOutcome(countsByDate[dueDate], dueDate, today) !== getStreakDayOutcome(counts, dueDate, today)
	)
}

async function syncMonthsAndStreak(
	transaction: Transaction,
	child: Child,
	{ previous, next }: TaskChange,
): Promise<void> {
	const today = getLocalDate(transaction.now, child.timeZone)
	const hasRemovalEffect = previous !== null && (await changeDayCounts(transaction, previous, -1, today))
	const hasAdditionEffect = next !== null && (await changeDayCounts(transaction, next, 1, today))
	if (hasRemovalEffect || hasAdditionEffect) await refreshStreak(transaction, child.id)
}

async function syncApprovalQueue(transaction: Transaction, { previous, next }: TaskChange): Promise<void> {
	if (previous?.status === "submitted") {
		await dequeueApproval(transaction, { kind: "task", refId: previous.id, childId: previous.childId })
	}
	if (next?.status === "submitted") {
		const { id, revision, familyId, childId, title, illustration } = next
		const { starCount, amountMinor, giftName } = getRewardAmounts(next)
		await enqueueApproval(transaction, {
			kind: "task",
			refId: id,
			revision,
			familyId,
			childId,
			title: { en: title, ar: title },
			illustration,
			starCount,
			amountMinor,
			giftName,
			expiresAt: null,
			// A task that is saved again while submitted keeps its position and its notifications.
			createdAt: next.events.at(-1)?.createdAt,
		})
	}
}

async function syncAssignmentProgress(transaction: Transaction, task: Task): Promise<void> {
	const assignment = task.assignmentId && (await transaction.find(assignmentsCollection, task.assignmentId))
	if (!assignment) return
	const otherChildIds = assignment.doneChildIds.filter((childId) => childId !== task.childId)
	transaction.update(assignmentsCollection, assignment.id, {
		doneChildIds: isTaskOpen(task) ? otherChildIds : [...otherChildIds, task.childId],
	})
}

async function syncDerivedDocuments(
	transaction: Transaction,
	childId: string,
	change: TaskChange,
): Promise<void> {
	const { previous, next } = change
	const child = await transaction.get(childrenCollection, childId)
	const taskCounts = { ...child.taskCounts }
	if (previous) taskCounts[previous.status] -= 1
	if (next) taskCounts[next.status] += 1
	transaction.update(childrenCollection, childId, { taskCounts })
	await syncApprovalQueue(transaction, change)

	// An approval changes neither of these, so it reads only the task and the child.
	const hasProgressChanged = previous !== null && next !== null && isTaskOpen(previous) !== isTaskOpen(next)
	const hasDueDateChanged = previous?.dueDate !== next?.dueDate
	if (hasProgressChanged || hasDueDateChanged) await syncMonthsAndStreak(transaction, child, change)
	if (hasProgressChanged) await syncAssignmentProgress(transaction, next)
}

/** Creates or replaces a task. */
export async function saveTask(transaction: Transaction, task: Task): Promise<void> {
	const previous = await transaction.find(tasksCollection, task.id)
	transaction.set(tasksCollection, task)
	await syncDerivedDocuments(transaction, task.childId, { previous, next: task })
}

/** Deletes an open task and releases its gift. The caller deletes its photos after the commit. */
export async function removeTask(transaction: Transaction, task: Task): Promise<void> {
	transaction.delete(tasksCollection, task.id)
	if (task.giftId) await releaseGift(transaction, task.giftId)
	await syncDerivedDocuments(transaction, task.childId, { previous: task, next: null })
}
