import {
	AppError,
	buildTask,
	type Child,
	type FamilyUser,
	getFirstName,
	getLocalDate,
	getNextScheduledDate,
	getRequestDocumentId,
	getRewardAmounts,
	type HandlerInput,
	MAX_SERIES_PER_CHILD,
	type OperationOutput,
	queryTaskSeries,
	type RewardChoice,
	taskContentSchema,
	type TaskReward,
	type TaskSchedule,
	tasksCollection,
	taskSeriesCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import type { Transaction } from "../core/transaction"
import { getSeriesTaskId, startSeries } from "./seriesTasks"
import { requireAvailableDueDate, requireDueDateInRange } from "./taskGuards"
import { notifyAboutTask } from "./taskNotifications"
import { requireReusableReward, reserveTaskReward } from "./taskRewards"
import { saveTask } from "./taskStore"

type Input = HandlerInput<"createTask">

/** One child's part of a request. `id` names the task or series to create. */
type ChildRequest = { id: string; caller: FamilyUser; child: Child; input: Input }

function requireSameReward(saved: TaskReward, choice: RewardChoice): void {
	requireSameRequest(
		{ ...getRewardAmounts(saved), giftId: saved.giftId, type: choice.type },
		{ starCount: 0, amountMinor: 0, giftId: null, ...choice },
	)
}

/** Returns the id of the task that an earlier attempt of this request created, or null when there was none. */
async function findCreatedTaskId(
	transaction: Transaction,
	{ id, input }: ChildRequest,
): Promise<string | null> {
	const { dueDate, repeat, reward } = input
	const requested = { ...taskContentSchema.parse(input), dueDate, repeat }
	const [task, series] = await Promise.all([
		transaction.find(tasksCollection, id),
		transaction.find(taskSeriesCollection, id),
	])
	if (task) {
		requireSameRequest<typeof requested>({ ...task, repeat: null }, requested)
		requireSameReward(task, reward)
		return task.id
	}
	if (series) {
		const { content, schedule } = series
		requireSameRequest<typeof requested>(
			{ ...content, dueDate: schedule.startDate, repeat: schedule.repeat },
			requested,
		)
		requireSameReward(series.reward, reward)
		return getFirstTaskId(id, schedule)
	}
	return null
}

async function createSingleTask(
	transaction: Transaction,
	{ id, caller, child, input }: ChildRequest,
): Promise<string> {
	const { dueDate } = input
	await requireAvailableDueDate(transaction, child, dueDate)
	const task = buildTask({
		id,
		familyId: child.familyId,
		childId: child.id,
		...taskContentSchema.parse(input),
		dueDate,
		...(await reserveTaskReward(transaction, caller, child, input.reward)),
		createdAt: transaction.now.toISOString(),
	})
	await saveTask(transaction, task)
	notifyAboutTask(transaction, [child.id], { kind: "taskAssigned", task, namedUser: caller })
	return id
}

function getFirstTaskId(seriesId: string, schedule: TaskSchedule): string {
	return getSeriesTaskId(seriesId, getNextScheduledDate(schedule, schedule.startDate))
}

async function createSeries(
	transaction: Transaction,
	{ id, caller, child, input }: ChildRequest,
	schedule: TaskSchedule,
): Promise<string> {
	const existingSeries = await transaction.list(queryTaskSeries(child.familyId, child.id))
	requireDueDateInRange(schedule.startDate, getLocalDate(transaction.now, child.timeZone))
	if (existingSeries.length >= MAX_SERIES_PER_CHILD) {
		throw new AppError(
			"task-series-limit",
			`childId=${child.id} already has ${MAX_SERIES_PER_CHILD} series`,
			{
				name: getFirstName(child.name),
				limit: MAX_SERIES_PER_CHILD,
			},
		)
	}

	await startSeries(transaction, child, {
		id,
		familyId: child.familyId,
		childId: child.id,
		content: taskContentSchema.parse(input),
		reward: await reserveTaskReward(transaction, caller, child, input.reward),
		schedule,
		createdAt: transaction.now.toISOString(),
	})
	const task = await transaction.get(tasksCollection, getFirstTaskId(id, schedule))
	notifyAboutTask(transaction, [child.id], { kind: "taskAssigned", task, namedUser: caller })
	return task.id
}

/** Creates a task, or a series when `repeat` is set, for each child. */
export function createTask(
	input: Input,
	{ database, caller }: FamilyContext,
): Promise<OperationOutput<"createTask">> {
	const { requestId, childIds, reward, repeat, dueDate } = input
	return database.runTransaction(async (transaction) => {
		const children = await Promise.all(
			childIds.map((childId) => getFamilyChild(transaction, caller, childId)),
		)
		if (repeat || children.length > 1) requireReusableReward(reward)
		if (reward.type === "wallet" && new Set(children.map(({ currency }) => currency)).size > 1) {
			throw new AppError("task-currency-mismatch", `childIds=${childIds.join(",")} do not share one currency`)
		}

		const taskIds = await Promise.all(
			children.map(async (child) => {
				const request = {
					id: `${getRequestDocumentId(caller.id, requestId)}_${child.id}`,
					caller,
					child,
					input,
				}
				const createdTaskId = await findCreatedTaskId(transaction, request)
				if (createdTaskId) return createdTaskId
				return repeat
					? createSeries(transaction, request, { repeat, startDate: dueDate })
					: createSingleTask(transaction, request)
			}),
		)
		return { taskIds }
	})
}
