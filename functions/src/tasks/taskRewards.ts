import {
	AppError,
	type Child,
	type FamilyUser,
	getFirstName,
	getRewardAmounts,
	localizeText,
	NO_REWARD,
	type RewardChoice,
	type Task,
	type TaskReward,
	type TranslationKey,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { grantGift, releaseGift, reserveGift, restoreGiftReservation } from "../rewards/giftReservations"
import { postStarEntry } from "../rewards/starLedger"
import { type MoneyEntry, postChildWalletEntry, postParentWalletEntry } from "../wallet/ledger"
import { type ChildTask, requireRewardAccess } from "./taskGuards"

/** A gift is one item, so it cannot be the reward of a series or of several children's tasks. */
export function requireReusableReward(choice: RewardChoice): void {
	if (choice.type === "gift")
		throw new AppError("task-gift-shared", `giftId=${choice.giftId} cannot reward more than one task`)
}

/** Returns the stored form of `choice`, reserving its gift. Money is not reserved. */
export async function reserveTaskReward(
	transaction: Transaction,
	caller: FamilyUser,
	child: Child,
	choice: RewardChoice,
): Promise<TaskReward> {
	const emptyReward = { ...NO_REWARD, currency: child.currency, schoolId: child.schoolId }
	if (choice.type === "none") return emptyReward

	requireRewardAccess(caller, { rewardType: choice.type })
	if (choice.type === "points") return { ...emptyReward, rewardValue: choice.starCount }
	if (choice.type === "wallet")
		return { ...emptyReward, rewardType: "wallet", rewardValue: choice.amountMinor }
	const gift = await reserveGift(transaction, choice.giftId, child)
	return { ...emptyReward, rewardType: "gift", giftId: gift.id, giftName: gift.name }
}

/** Like `reserveTaskReward`, for a task that already has a reward. */
export async function replaceReward(
	transaction: Transaction,
	caller: FamilyUser,
	{ task, child }: ChildTask,
	choice: RewardChoice,
): Promise<TaskReward> {
	if (task.giftId) await releaseGift(transaction, task.giftId)
	return reserveTaskReward(transaction, caller, child, choice)
}

function describeEntry(task: Task, subtitleKey: TranslationKey): Omit<MoneyEntry, "type" | "amountMinor"> {
	return {
		refId: task.id,
		title: { en: task.title, ar: task.title },
		subtitle: localizeText((t) => t(subtitleKey)),
		illustration: task.illustration,
	}
}

/** Credits the reward and bonus of an approved task. Throws "insufficient-balance". */
export async function payReward(transaction: Transaction, { task, child }: ChildTask): Promise<void> {
	const { starCount, amountMinor } = getRewardAmounts(task)
	const entry = { ...describeEntry(task, "tasks.rewardEntry"), type: "reward" } as const
	if (amountMinor > 0) {
		await postParentWalletEntry(transaction, child, { ...entry, amountMinor: -amountMinor })
		await postChildWalletEntry(transaction, child.id, { ...entry, amountMinor })
	}
	if (starCount > 0) await postStarEntry(transaction, child.id, { ...entry, starCount })
	if (task.giftId) await grantGift(transaction, task.giftId)
}

/** Reverses `payReward`. Throws "task-reward-spent" unless the child's spendable balances cover it. */
export async function reverseReward(transaction: Transaction, { task, child }: ChildTask): Promise<void> {
	const { starCount, amountMinor } = getRewardAmounts(task)
	// Money never leaves its school, so a wallet at a later school cannot repay it.
	const refundableMinor = child.schoolId === task.schoolId ? child.walletMinor : 0
	if (starCount > child.starBalance || amountMinor > refundableMinor) {
		throw new AppError(
			"task-reward-spent",
			`childId=${child.id}: a balance is below starCount=${starCount} or amountMinor=${amountMinor}`,
			{
				name: getFirstName(child.name),
			},
		)
	}

	const entry = describeEntry(task, "tasks.review.undone")
	if (amountMinor > 0) {
		await postChildWalletEntry(transaction, child.id, { ...entry, type: "reward", amountMinor: -amountMinor })
		await postParentWalletEntry(transaction, child, { ...entry, type: "reward", amountMinor })
	}
	if (starCount > 0)
		await postStarEntry(transaction, child.id, { ...entry, type: "reversal", starCount: -starCount })
	if (task.giftId) await restoreGiftReservation(transaction, task.giftId)
}
