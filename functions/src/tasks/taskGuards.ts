import {
	addDays,
	AppError,
	canManageReward,
	type Child,
	childrenCollection,
	type FamilyUser,
	getFirstName,
	getLocalDate,
	isTaskOpen,
	MAX_DUE_DAYS_AHEAD,
	MAX_TASKS_PER_DAY,
	type Task,
	type TaskReference,
	type TaskReward,
	tasksCollection,
} from "@najma/domain"
import { getFamilyChild, getFamilyDocument } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { getDayCounts } from "./taskStore"

export type ChildTask = { task: Task; child: Child }

/** Reads a task of the caller's family and its child in one round trip. */
export async function getReferencedTask(
	transaction: Transaction,
	caller: FamilyUser,
	{ taskId, childId }: TaskReference,
): Promise<ChildTask> {
	const [task, child] = await Promise.all([
		getFamilyDocument(transaction, caller, tasksCollection, taskId),
		getFamilyChild(transaction, caller, childId),
	])
	if (task.childId !== childId)
		throw new AppError("not-found", `taskId=${taskId} does not belong to childId=${childId}`)
	return { task, child }
}

export function requireRewardAccess(caller: FamilyUser, reward: Pick<TaskReward, "rewardType">): void {
	if (!canManageReward(caller.role, reward)) {
		throw new AppError(
			"owner-only",
			`userId=${caller.id}: rewardType "${reward.rewardType}" requires role "parent"`,
		)
	}
}

/** Returns a task that the caller may edit or delete. Submission fixes the promised reward, so the task must be open. */
export async function getEditableTask(
	transaction: Transaction,
	caller: FamilyUser,
	taskId: string,
): Promise<ChildTask> {
	const task = await getFamilyDocument(transaction, caller, tasksCollection, taskId)
	requireRewardAccess(caller, task)
	if (!isTaskOpen(task))
		throw new AppError("task-locked", `taskId=${taskId}: expected an open status, got "${task.status}"`)
	return { task, child: await transaction.get(childrenCollection, task.childId) }
}

export function requireParentSource(task: Task): void {
	if (task.source === "school")
		throw new AppError("task-from-school", `taskId=${task.id}: expected source "parent", got "school"`)
}

export function requireDueDateInRange(dueDate: string, today: string): void {
	if (dueDate < today) throw new AppError("task-date-past", `dueDate=${dueDate} is before today=${today}`)
	if (dueDate > addDays(today, MAX_DUE_DAYS_AHEAD)) {
		throw new AppError(
			"task-date-too-far",
			`dueDate=${dueDate} is over ${MAX_DUE_DAYS_AHEAD} days after today=${today}`,
		)
	}
}

/** Checks that an adult may give `child` one more task on `dueDate`. */
export async function requireAvailableDueDate(
	transaction: Transaction,
	child: Child,
	dueDate: string,
): Promise<void> {
	requireDueDateInRange(dueDate, getLocalDate(transaction.now, child.timeZone))
	const counts = await getDayCounts(transaction, child.id, dueDate)
	if (counts && counts.taskCount >= MAX_TASKS_PER_DAY) {
		throw new AppError(
			"task-day-full",
			`childId=${child.id} has taskCount=${counts.taskCount} on ${dueDate}`,
			{
				name: getFirstName(child.name),
				limit: MAX_TASKS_PER_DAY,
			},
		)
	}
}
