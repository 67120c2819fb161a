import type { FamilyUser } from "@najma/domain"
import { awardAchievement } from "../certificates/awardAchievement"
import type { Transaction } from "../core/transaction"
import type { ChildTask } from "./taskGuards"
import { notifyAboutTask } from "./taskNotifications"
import { payReward } from "./taskRewards"
import { saveTask } from "./taskStore"

/** Saves a task that has just been approved, pays it and notifies the child. */
export async function completeApproval(
	transaction: Transaction,
	approver: FamilyUser,
	{ task, child }: ChildTask,
): Promise<void> {
	await saveTask(transaction, task)
	await payReward(transaction, { task, child })
	const previousCount = child.taskCounts.approved
	await awardAchievement(transaction, child, { type: "tasks", previousCount, count: previousCount + 1 })
	notifyAboutTask(transaction, [child.id], { kind: "taskApproved", task, namedUser: approver })
}
