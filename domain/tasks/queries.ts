import {
	type Filter,
	LIST_PAGE_SIZE,
	MAX_QUERY_LIMIT,
	type Query,
	WRITE_PAGE_SIZE,
} from "../common/collections"
import { type Approval, type ApprovalKind, approvalsCollection } from "./approval"
import { type Assignment, assignmentsCollection, MAX_ASSIGNMENTS_PER_DAY } from "./assignment"
import { MAX_TASKS_PER_CALL } from "./operations"
import { MAX_SERIES_PER_CHILD, type TaskSeries, taskSeriesCollection } from "./series"
import { type StreakRefresh, streakRefreshesCollection } from "./streak"
import { MAX_TASKS_PER_DAY, OPEN_TASK_STATUSES, type Task, tasksCollection, type TaskStatus } from "./task"
import { type TaskMonth, taskMonthsCollection } from "./taskMonth"

/** Series and teachers can each add to a date that adults have filled. */
const MAX_DAY_TASK_COUNT = MAX_TASKS_PER_DAY + MAX_SERIES_PER_CHILD + MAX_ASSIGNMENTS_PER_DAY

function getChildFilters(familyId: string, childId: string): Filter<{ familyId: string; childId: string }>[] {
	return [
		["familyId", "==", familyId],
		["childId", "==", childId],
	]
}

export function queryDayTasks(familyId: string, childId: string, dueDate: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [...getChildFilters(familyId, childId), ["dueDate", "==", dueDate]],
		orderBy: [["createdAt", "asc"]],
		limit: MAX_DAY_TASK_COUNT,
	}
}

/** Earliest due date first, for work that is still to be done or decided. */
export function queryTaskBacklog(familyId: string, childId: string, status: TaskStatus): Query<Task> {
	return {
		collection: tasksCollection,
		where: [...getChildFilters(familyId, childId), ["status", "==", status]],
		orderBy: [["dueDate", "asc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryApprovedTaskHistory(familyId: string, childId: string): Query<Task> {
	return { ...queryTaskBacklog(familyId, childId, "approved"), orderBy: [["dueDate", "desc"]] }
}

export function querySubmittedTasksInMonth(
	familyId: string,
	childId: string,
	firstDate: string,
	lastDate: string,
): Query<Task> {
	return {
		collection: tasksCollection,
		where: [
			...queryTaskBacklog(familyId, childId, "submitted").where,
			["dueDate", ">=", firstDate],
			["dueDate", "<=", lastDate],
		],
		limit: 31 * MAX_DAY_TASK_COUNT,
	}
}

export function queryUpcomingTasks(familyId: string, childId: string, today: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [...getChildFilters(familyId, childId), ["dueDate", ">", today]],
		orderBy: [["dueDate", "asc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryPastTasks(
	familyId: string,
	childId: string,
	today: string,
	statuses: TaskStatus[] | null,
): Query<Task> {
	return {
		collection: tasksCollection,
		where: [...getChildFilters(familyId, childId), ["dueDate", "<", today]],
		optionalWhere: [["status", "in", statuses]],
		orderBy: [["dueDate", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryOpenSchoolTasks(familyId: string, childId: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [
			...getChildFilters(familyId, childId),
			["source", "==", "school"],
			["status", "in", OPEN_TASK_STATUSES],
		],
		orderBy: [["dueDate", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryUncelebratedTasks(familyId: string, childId: string, sinceDate: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [
			...getChildFilters(familyId, childId),
			["isCelebrationPending", "==", true],
			["decidedAt", ">=", sinceDate],
		],
		orderBy: [["decidedAt", "desc"]],
		limit: MAX_TASKS_PER_CALL,
	}
}

export function queryUnapprovedTasks(childId: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [
			["childId", "==", childId],
			["status", "in", [...OPEN_TASK_STATUSES, "submitted"]],
		],
		limit: MAX_QUERY_LIMIT,
	}
}

export function queryPendingSeriesTasks(seriesId: string, fromDate: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [
			["seriesId", "==", seriesId],
			["status", "==", "pending"],
			["dueDate", ">=", fromDate],
		],
		limit: MAX_QUERY_LIMIT,
	}
}

export function queryTasksByActor(userId: string): Query<Task> {
	return {
		collection: tasksCollection,
		where: [["actorIds", "array-contains", userId]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryTaskMonth(familyId: string, childId: string, month: string): Query<TaskMonth> {
	return {
		collection: taskMonthsCollection,
		where: [...getChildFilters(familyId, childId), ["month", "==", month]],
		limit: 1,
	}
}

export function queryTaskSeries(familyId: string, childId: string): Query<TaskSeries> {
	return {
		collection: taskSeriesCollection,
		where: getChildFilters(familyId, childId),
		orderBy: [["createdAt", "asc"]],
		limit: MAX_SERIES_PER_CHILD,
	}
}

export function queryDueTaskSeries(now: string): Query<TaskSeries> {
	return {
		collection: taskSeriesCollection,
		where: [["nextRunAt", "<=", now]],
		orderBy: [["nextRunAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryDueStreakRefreshes(now: string): Query<StreakRefresh> {
	return {
		collection: streakRefreshesCollection,
		where: [["nextRunAt", "<=", now]],
		orderBy: [["nextRunAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

/** Rows that expire come first, then the longest waiting. */
export function queryApprovals(familyId: string, kind: ApprovalKind | null): Query<Approval> {
	return {
		collection: approvalsCollection,
		where: [["familyId", "==", familyId]],
		optionalWhere: [["kind", "==", kind]],
		orderBy: [
			["expiresAt", "desc"],
			["createdAt", "asc"],
		],
		limit: MAX_TASKS_PER_CALL,
	}
}

export function queryAssignments(schoolId: string, grade: string): Query<Assignment> {
	return {
		collection: assignmentsCollection,
		where: [
			["schoolId", "==", schoolId],
			["grade", "==", grade],
		],
		orderBy: [["dueDate", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryDayAssignments(schoolId: string, grade: string, dueDate: string): Query<Assignment> {
	return {
		collection: assignmentsCollection,
		where: [...queryAssignments(schoolId, grade).where, ["dueDate", "==", dueDate]],
		limit: MAX_ASSIGNMENTS_PER_DAY,
	}
}

export function queryUpcomingAssignments(schoolId: string, grade: string, today: string): Query<Assignment> {
	const query = queryAssignments(schoolId, grade)
	return { ...query, where: [...query.where, ["dueDate", ">=", today]] }
}
