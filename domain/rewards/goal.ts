import * as z from "zod"
import { defineCollection } from "../common/collections"
import { illustrationSchema } from "../common/illustrations"
import { currencyCodeSchema, formatMoney } from "../common/money"
import type { Language } from "../common/text"
import type { Translate } from "../locales/translator"

/** The most goals that a child can have before they are completed. */
export const MAX_OPEN_GOALS = 10

const goalRewardSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("points"), starCount: z.int() }),
	z.object({ type: z.literal("wallet"), amountMinor: z.int(), currency: currencyCodeSchema }),
	z.object({ type: z.literal("gift"), giftId: z.string(), giftName: z.string() }),
])
export type GoalReward = z.infer<typeof goalRewardSchema>

const goalSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	childId: z.string(),
	title: z.string(),
	illustration: illustrationSchema,
	targetStars: z.int(),
	/** Null when none was promised, and after a decline. */
	reward: goalRewardSchema.nullable(),
	/** "awaiting" is reached, with its reward in the owner's approval queue. */
	status: z.enum(["active", "awaiting", "completed"]),
	reachedAt: z.string().nullable(),
	createdAt: z.string(),
})
export type Goal = z.infer<typeof goalSchema>
export const goalsCollection = defineCollection("goals", goalSchema)

/** Returns the active goal with the lowest target. */
export function findNextGoal(goals: Goal[]): Goal | null {
	const activeGoals = goals.filter(({ status }) => status === "active")
	return activeGoals.sort((first, second) => first.targetStars - second.targetStars)[0] ?? null
}

export function formatGoalReward(reward: GoalReward, t: Translate, language: Language): string {
	switch (reward.type) {
		case "points":
			return t("common.stars", { count: reward.starCount })
		case "wallet":
			return formatMoney(reward.amountMinor, reward.currency, language)
		case "gift":
			return reward.giftName
	}
}
