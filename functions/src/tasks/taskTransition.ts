import {
	AppError,
	applyTaskEvent,
	canApplyTaskEvent,
	type FamilyUser,
	getFirstName,
	type Task,
	type TaskEvent,
	type TaskReference,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { type ChildTask, getReferencedTask } from "./taskGuards"

type Transition = TaskReference & { type: TaskEvent["type"]; note?: string }
type CompleteTransition<Result> = (
	transaction: Transaction,
	next: ChildTask,
	previousTask: Task,
) => Promise<Result>

/** True for a repeat of the caller's own call, and for a queued submission that another change has superseded. */
function isLateRetry(task: Task, { type, revision, actorId }: TaskEvent): boolean {
	const storedEvent = task.events.find((event) => event.revision === revision)
	if (!storedEvent) return false
	return type === "submitted" || (storedEvent.type === type && storedEvent.actorId === actorId)
}

function buildConflictError(task: Task, { type, revision }: Transition): AppError {
	const message = `taskId=${task.id}: cannot apply "${type}" at revision=${revision} to status "${task.status}" at revision=${task.revision}`
	const approverName = task.status === "approved" && task.events.at(-1)?.actorName
	return approverName
		? new AppError("task-already-approved", message, { name: approverName })
		: new AppError("task-changed", message)
}

/**
 * Applies one status change. `completeTransition` receives the task with the event applied and must save it. It is
 * skipped for a late retry; any other stale revision throws "task-changed" or "task-already-approved".
 */
export async function applyTaskTransition<Result>(
	transaction: Transaction,
	caller: FamilyUser,
	transition: Transition,
	completeTransition: CompleteTransition<Result>,
): Promise<Result | undefined> {
	const { task, child } = await getReferencedTask(transaction, caller, transition)
	const event: TaskEvent = {
		type: transition.type,
		revision: transition.revision + 1,
		actorId: caller.id,
		actorName: getFirstName(caller.name),
		note: transition.note ?? "",
		createdAt: transaction.now.toISOString(),
	}
	if (isLateRetry(task, event)) return undefined
	if (!canApplyTaskEvent(task, event)) throw buildConflictError(task, transition)
	return completeTransition(transaction, { task: applyTaskEvent(task, event), child }, task)
}

/** Runs `applyTaskTransition` in a transaction of its own. */
export function runTaskTransition<Result>(
	{ database, caller }: FamilyContext,
	transition: Transition,
	completeTransition: CompleteTransition<Result>,
): Promise<Result | undefined> {
	return database.runTransaction((transaction) =>
		applyTaskTransition(transaction, caller, transition, completeTransition),
	)
}
