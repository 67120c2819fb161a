import {
	familiesCollection,
	formatMoney,
	formatRewardTotal,
	getAdultIds,
	getFirstName,
	getRewardAmounts,
	type NotificationKind,
	type Task,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"

type TaskNotification = {
	kind: Extract<NotificationKind, `task${string}` | "assignmentPosted">
	task: Task
	/** The person whom the title names. */
	person: { id: string; name: string }
}

export function notifyAboutTask(
	transaction: Transaction,
	userIds: string[],
	{ kind, task, person }: TaskNotification,
): void {
	const showsReward = kind !== "taskRemoved" && kind !== "taskRejected"
	notifyUsers(transaction, userIds, {
		kind,
		childId: task.childId,
		namedIds: person.id === task.childId ? [] : [person.id],
		linkParams: { taskId: task.id },
		renderText(t, language) {
			const reward = formatRewardTotal([getRewardAmounts(task)], t, (amountMinor, currency) =>
				formatMoney(amountMinor, currency, language),
			)
			const note = task.note && t("tasks.quote", { text: task.note })
			return {
				title: t(`tasks.notifications.${kind}`, { name: getFirstName(person.name) }),
				body: [task.title, showsReward && reward, note].filter(Boolean).join(" · "),
			}
		},
	})
}

export async function getFamilyAdultIds(transaction: Transaction, familyId: string): Promise<string[]> {
	return getAdultIds(await transaction.get(familiesCollection, familyId))
}
