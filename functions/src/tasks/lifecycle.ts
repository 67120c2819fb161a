import {
	approvalsCollection,
	assignmentsCollection,
	type Child,
	NO_REWARD,
	queryTasksByActor,
	queryTaskSeries,
	queryUnapprovedTasks,
	streakRefreshesCollection,
	type Task,
	taskMonthsCollection,
	tasksCollection,
	taskSeriesCollection,
	type User,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import type { Transaction } from "../core/transaction"
import { unlinkAssignment } from "./assignmentTasks"
import { removeTask, saveTask } from "./taskStore"

async function removeFromAssignment(
	transaction: Transaction,
	assignmentId: string,
	childId: string,
): Promise<void> {
	const { childIds, doneChildIds } = await transaction.get(assignmentsCollection, assignmentId)
	transaction.update(assignmentsCollection, assignmentId, {
		childIds: childIds.filter((id) => id !== childId),
		doneChildIds: doneChildIds.filter((id) => id !== childId),
	})
}

/** Deletes pending homework, unlinks attempted homework from its assignment, and cancels a money reward. */
async function detachTaskFromSchool(transaction: Transaction, task: Task): Promise<void> {
	if (task.assignmentId) await removeFromAssignment(transaction, task.assignmentId, task.childId)

	if (task.assignmentId && task.status === "pending") await removeTask(transaction, task)
	else if (task.rewardType === "wallet")
		await saveTask(transaction, { ...unlinkAssignment(task), ...NO_REWARD })
	else if (task.assignmentId) await saveTask(transaction, unlinkAssignment(task))
}

async function detachChildFromSchool(transaction: Transaction, child: Child): Promise<void> {
	const [tasks, childSeries] = await Promise.all([
		transaction.list(queryUnapprovedTasks(child.id)),
		transaction.list(queryTaskSeries(child.familyId, child.id)),
	])
	for (const task of tasks) await detachTaskFromSchool(transaction, task)
	for (const { id, reward } of childSeries) {
		if (reward.rewardType === "wallet")
			transaction.update(taskSeriesCollection, id, { reward: { ...reward, ...NO_REWARD } })
	}
}

/** The media area's hook deletes the child's files, task photos included. */
async function deleteChildTasks({ database }: ServerContext, child: Child): Promise<void> {
	// The series are deleted first, so that the generator creates no task after the others are deleted.
	await database.deleteWhere(taskSeriesCollection, "childId", child.id)
	await database.deleteWhere(streakRefreshesCollection, "id", child.id)
	await database.deleteWhere(approvalsCollection, "childId", child.id)
	await database.deleteWhere(tasksCollection, "childId", child.id)
	await database.deleteWhere(taskMonthsCollection, "childId", child.id)
}

async function anonymizeTaskActor(transaction: Transaction, taskId: string, userId: string): Promise<void> {
	const task = await transaction.find(tasksCollection, taskId)
	if (!task) return
	transaction.update(tasksCollection, taskId, {
		events: task.events.map((event) =>
			event.actorId === userId ? { ...event, actorName: null, note: "" } : event,
		),
		actorIds: task.actorIds.filter((actorId) => actorId !== userId),
		note: task.decidedBy === userId ? "" : task.note,
	})
}

async function anonymizeTaskHistory({ database }: ServerContext, user: User): Promise<void> {
	for await (const tasks of database.listPages(queryTasksByActor(user.id))) {
		await database.runTransaction((transaction) =>
			Promise.all(tasks.map(({ id }) => anonymizeTaskActor(transaction, id, user.id))),
		)
	}
}

export const tasksLifecycle: LifecycleHooks = {
	onChildLeaveSchool: detachChildFromSchool,
	onChildDelete: deleteChildTasks,
	onUserDelete: anonymizeTaskHistory,
}
