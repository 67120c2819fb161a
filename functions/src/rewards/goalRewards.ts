import { type Child, type Goal, type GoalReward, type GoalRewardInput, localizeText } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { postChildWalletEntry, postParentWalletEntry } from "../wallet/ledger"
import { grantGift, releaseGift, reserveGift } from "./giftReservations"
import { postStarEntry } from "./starLedger"

/** Returns the reward to store on a goal. A gift is reserved; money is not. */
export async function reserveGoalReward(
	transaction: Transaction,
	child: Child,
	input: GoalRewardInput | null,
): Promise<GoalReward | null> {
	if (input?.type === "wallet") return { ...input, currency: child.currency }
	if (input?.type === "gift") {
		const gift = await reserveGift(transaction, input.giftId, child)
		return { ...input, giftName: gift.name }
	}
	return input
}

export async function releaseGoalReward(transaction: Transaction, { reward }: Goal): Promise<void> {
	if (reward?.type === "gift") await releaseGift(transaction, reward.giftId)
}

/** Throws "insufficient-balance" when the parent wallet cannot cover a money reward. */
export async function payGoalReward(transaction: Transaction, child: Child, goal: Goal): Promise<void> {
	const { reward } = goal
	const entry = {
		type: "reward",
		refId: goal.id,
		title: localizeText(() => goal.title),
		subtitle: localizeText((t) => t("rewards.ledger.goalReward")),
		illustration: goal.illustration,
	} as const

	switch (reward?.type) {
		case "points":
			return postStarEntry(transaction, child.id, { ...entry, starCount: reward.starCount })
		case "wallet":
			await postParentWalletEntry(transaction, child, { ...entry, amountMinor: -reward.amountMinor })
			return postChildWalletEntry(transaction, child.id, { ...entry, amountMinor: reward.amountMinor })
		case "gift":
			return grantGift(transaction, reward.giftId)
	}
}
