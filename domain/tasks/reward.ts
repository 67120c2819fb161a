import * as z from "zod"
import { idSchema, starCountSchema } from "../common/fields"
import { amountMinorSchema, type CurrencyCode, currencyCodeSchema } from "../common/money"
import type { Translate } from "../locales/translator"

export const MAX_BONUS_STARS = 20

/** The reward as a task or series stores it. Zero points means no reward. */
export const taskRewardSchema = z.object({
	rewardType: z.enum(["points", "wallet", "gift"]),
	/** Stars for "points", minor units of `currency` for "wallet", 0 for "gift". */
	rewardValue: z.int(),
	giftId: z.string().nullable(),
	giftName: z.string().nullable(),
	currency: currencyCodeSchema,
	/** The school whose parent wallet pays a money reward. */
	schoolId: z.string(),
})
export type TaskReward = z.infer<typeof taskRewardSchema>

/** The reward as an adult chooses it. */
export const rewardChoiceSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("points"), starCount: starCountSchema }),
	z.object({ type: z.literal("wallet"), amountMinor: amountMinorSchema }),
	z.object({ type: z.literal("gift"), giftId: idSchema }),
	z.object({ type: z.literal("none") }),
])
export type RewardChoice = z.infer<typeof rewardChoiceSchema>

export const NO_REWARD = { rewardType: "points", rewardValue: 0, giftId: null, giftName: null } as const

export type RewardAmounts = {
	starCount: number
	amountMinor: number
	currency: CurrencyCode
	giftName: string | null
}

export function getRewardAmounts(reward: TaskReward & { bonusStars?: number }): RewardAmounts {
	const { rewardType, rewardValue, currency, giftName, bonusStars = 0 } = reward
	return {
		starCount: (rewardType === "points" ? rewardValue : 0) + bonusStars,
		amountMinor: rewardType === "wallet" ? rewardValue : 0,
		currency,
		giftName,
	}
}

export function sumRewardStars(rewards: RewardAmounts[]): number {
	return rewards.reduce((sum, { starCount }) => sum + starCount, 0)
}

/** Returns the total of `rewards` as "12 stars + SAR 20.00 + Paint set", or "" when they hold nothing. */
export function formatRewardTotal(
	rewards: RewardAmounts[],
	t: Translate,
	formatMoney: (amountMinor: number, currency: CurrencyCode) => string,
): string {
	const starCount = sumRewardStars(rewards)
	const totalsByCurrency = new Map<CurrencyCode, number>()
	for (const { amountMinor, currency } of rewards) {
		if (amountMinor > 0) totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + amountMinor)
	}
	return [
		...(starCount > 0 ? [t("common.stars", { count: starCount })] : []),
		...[...totalsByCurrency].map(([currency, totalMinor]) => formatMoney(totalMinor, currency)),
		...rewards.flatMap(({ giftName }) => giftName ?? []),
	].join(" + ")
}
