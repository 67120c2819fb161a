import * as z from "zod"
import type { Role } from "../auth/user"
import { defineCollection } from "../common/collections"
import { HOUR_MS } from "../common/dates"
import { illustrationSchema } from "../common/illustrations"
import { type TaskReward, taskRewardSchema } from "./reward"
import { taskScheduleSchema } from "./schedule"

export const TASK_STATUSES = ["pending", "submitted", "approved", "rejected"] as const
export type TaskStatus = (typeof TASK_STATUSES)[number]

/** The statuses in which the child still has work to do. */
export const OPEN_TASK_STATUSES: TaskStatus[] = ["pending", "rejected"]

/** Adults cannot add a task to a date on which the child has this many. */
export const MAX_TASKS_PER_DAY = 50
export const MAX_DUE_DAYS_AHEAD = 366
const UNDO_WINDOW_MS = HOUR_MS

const taskEventSchema = z.object({
	type: z.enum(["submitted", "withdrawn", "approved", "markedDone", "rejected", "undone"]),
	/** The task's revision after this event. */
	revision: z.int(),
	actorId: z.string(),
	/** Null once the actor's account is deleted. */
	actorName: z.string().nullable(),
	note: z.string(),
	createdAt: z.string(),
})
export type TaskEvent = z.infer<typeof taskEventSchema>

/** What a task, a series and an assignment say about the work. */
export const taskContentSchema = z.object({
	title: z.string(),
	instructions: z.string(),
	illustration: illustrationSchema,
})
export type TaskContent = z.infer<typeof taskContentSchema>

const taskSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	childId: z.string(),
	...taskContentSchema.shape,
	...taskRewardSchema.shape,
	source: z.enum(["parent", "school"]),
	assignmentId: z.string().nullable(),
	seriesId: z.string().nullable(),
	schedule: taskScheduleSchema.nullable(),
	dueDate: z.string(),
	status: z.enum(TASK_STATUSES),
	/** Increments with each status change. */
	revision: z.int(),
	events: z.array(taskEventSchema),
	/** The actors of `events`, so that a query finds the tasks that name a deleted account. */
	actorIds: z.array(z.string()),
	/** The date on which the work was first done. Streaks compare it with `dueDate`. */
	workDate: z.string().nullable(),
	/** The photo of each attempt, by the revision of its "submitted" event. */
	proofs: z.array(z.object({ revision: z.int(), url: z.string() })),
	/** The photo of the current attempt. */
	proofUrl: z.string().nullable(),
	/** `note`, `bonusStars`, `decidedBy` and `decidedAt` describe the decision that the status holds. */
	note: z.string(),
	bonusStars: z.int(),
	decidedBy: z.string().nullable(),
	decidedAt: z.string().nullable(),
	isCelebrationPending: z.boolean(),
	createdAt: z.string(),
})
export type Task = z.infer<typeof taskSchema>
export const tasksCollection = defineCollection("tasks", taskSchema)

type RequiredTaskFields = Pick<Task, "id" | "familyId" | "childId" | "dueDate" | "createdAt"> &
	TaskContent &
	TaskReward

/** Returns a pending task with no history. */
export function buildTask(fields: RequiredTaskFields & Partial<Task>): Task {
	return {
		source: "parent",
		assignmentId: null,
		seriesId: null,
		schedule: null,
		status: "pending",
		revision: 0,
		events: [],
		actorIds: [],
		workDate: null,
		proofs: [],
		proofUrl: null,
		note: "",
		bonusStars: 0,
		decidedBy: null,
		decidedAt: null,
		isCelebrationPending: false,
		...fields,
	}
}

/** Names a task as the caller saw it. `childId` lets the server read the task and the child together. */
export type TaskReference = { taskId: string; childId: string; revision: number }

export function getTaskReference({ id, childId, revision }: Task): TaskReference {
	return { taskId: id, childId, revision }
}

export function isTaskOpen({ status }: Pick<Task, "status">): boolean {
	return OPEN_TASK_STATUSES.includes(status)
}

export function isTaskOverdue(task: Task, today: string): boolean {
	return isTaskOpen(task) && task.dueDate < today
}

/** Returns the revision of the attempt that is under way: the next submission of an open task, otherwise the last. */
export function getAttemptRevision(task: Task): number {
	if (isTaskOpen(task)) return task.revision + 1
	const attempts = task.events.filter(({ type }) => type === "submitted" || type === "markedDone")
	return attempts.at(-1)?.revision ?? task.revision
}

export function canUndoApproval({ status, decidedAt }: Task, now: Date): boolean {
	return (
		status === "approved" && decidedAt !== null && now.getTime() - Date.parse(decidedAt) <= UNDO_WINDOW_MS
	)
}

/** Only the owner may promise, change or directly pay a money or gift reward. */
export function canManageReward(role: Role, { rewardType }: Pick<TaskReward, "rewardType">): boolean {
	return role === "parent" || rewardType === "points"
}

/** A task counts as done from its submission. */
export function getTaskProgress(tasks: Task[]): { doneCount: number; totalCount: number } {
	return { doneCount: tasks.filter((task) => !isTaskOpen(task)).length, totalCount: tasks.length }
}

const TRANSITIONS: Record<TaskEvent["type"], { from: TaskStatus[]; to: TaskStatus }> = {
	submitted: { from: OPEN_TASK_STATUSES, to: "submitted" },
	withdrawn: { from: ["submitted"], to: "pending" },
	approved: { from: ["submitted"], to: "approved" },
	markedDone: { from: OPEN_TASK_STATUSES, to: "approved" },
	rejected: { from: ["submitted"], to: "rejected" },
	undone: { from: ["approved"], to: "submitted" },
}

export function canApplyTaskEvent(
	task: Task,
	{ type, revision }: Pick<TaskEvent, "type" | "revision">,
): boolean {
	return revision === task.revision + 1 && TRANSITIONS[type].from.includes(task.status)
}

export function applyTaskEvent(task: Task, event: TaskEvent): Task {
	const status = TRANSITIONS[event.type].to
	const isDecision = status === "approved" || status === "rejected"
	return {
		...task,
		status,
		revision: event.revision,
		events: [...task.events, event],
		actorIds: [...new Set([...task.actorIds, event.actorId])],
		proofUrl: isTaskOpen({ status }) ? null : task.proofUrl,
		note: event.note,
		bonusStars: 0,
		decidedBy: isDecision ? event.actorId : null,
		decidedAt: isDecision ? event.createdAt : null,
		isCelebrationPending: status === "approved",
	}
}
