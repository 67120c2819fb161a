import {
	familiesCollection,
	formatMoney,
	formatRewardTotal,
	getAdultIds,
	getFirstName,
	getRewardAmounts,
	joinDetails,
	type NotificationKind,
	type Task,
	type TaskSeries,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { getApprovalRecord } from "./approvalQueue"

type TaskNotification = {
	kind: Extract<NotificationKind, `task${string}` | "assignmentPosted">
	task: Task
	/** The user or child whom the title names. */
	namedUser: { id: string; name: string }
}

export function notifyAboutTask(
	transaction: Transaction,
	userIds: string[],
	{ kind, task, namedUser }: TaskNotification,
): void {
	const showsReward = kind !== "taskRemoved" && kind !== "taskRejected"
	notifyUsers(transaction, userIds, {
		kind,
		childId: task.childId,
		namedIds: namedUser.id === task.childId ? [] : [namedUser.id],
		quotedRecord: kind === "taskSubmitted" ? getApprovalRecord("task", task.id) : undefined,
		linkParams: { taskId: task.id },
		renderText(t, language) {
			const reward = formatRewardTotal([getRewardAmounts(task)], t, (amountMinor, currency) =>
				formatMoney(amountMinor, currency, language),
			)
			const note = task.note && t("tasks.quote", { text: task.note })
			return {
				title: t(`tasks.notifications.${kind}`, { name: getFirstName(namedUser.name) }),
				body: joinDetails(task.title, showsReward && reward, note),
			}
		},
	})
}

export type SeriesChange = "edited" | "paused" | "resumed" | "ended"

export function notifyAboutSeries(transaction: Transaction, series: TaskSeries, change: SeriesChange): void {
	notifyUsers(transaction, [series.childId], {
		kind: "seriesChanged",
		childId: series.childId,
		renderText: (t) => ({
			title: t(`tasks.notifications.seriesChanged.${change}`),
			body: series.content.title,
		}),
	})
}

export async function getFamilyAdultIds(transaction: Transaction, familyId: string): Promise<string[]> {
	return getAdultIds(await transaction.get(familiesCollection, familyId))
}
