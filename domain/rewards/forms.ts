import * as z from "zod"
import { createNumberTextSchema, starCountSchema } from "../common/fields"
import { createMoneyTextSchema, type CurrencyCode, formatAmount } from "../common/money"
import type { Goal } from "./goal"
import { giftFieldsSchema, goalFieldsSchema } from "./operations"

export const giftFormSchema = giftFieldsSchema.extend({
	starCost: createNumberTextSchema(giftFieldsSchema.shape.starCost),
})
export type GiftFields = z.output<typeof giftFormSchema>

export type GoalFields = z.output<typeof goalFieldsSchema>

export const GOAL_REWARD_OPTIONS = ["none", "points", "wallet", "gift"] as const

/** The form keeps the text of every reward type, so that switching between them loses none. */
const rewardTextSchema = z.object({
	type: z.enum(GOAL_REWARD_OPTIONS),
	starCount: z.string(),
	amountMinor: z.string(),
	giftId: z.string(),
})

export type GoalFormValues = Pick<Goal, "title" | "illustration"> & {
	targetStars: string
	reward: z.infer<typeof rewardTextSchema>
}

export function createGoalFormSchema(currency: CurrencyCode): z.ZodType<GoalFields, GoalFormValues> {
	const selectedRewardSchema = z.discriminatedUnion("type", [
		z.object({ type: z.literal("none") }),
		z.object({ type: z.literal("points"), starCount: createNumberTextSchema(starCountSchema) }),
		z.object({ type: z.literal("wallet"), amountMinor: createMoneyTextSchema(currency) }),
		z.object({ type: z.literal("gift"), giftId: z.string().min(1, "rewards.goals.chooseGift") }),
	])
	return goalFieldsSchema.extend({
		targetStars: createNumberTextSchema(goalFieldsSchema.shape.targetStars),
		reward: rewardTextSchema
			.transform((reward): z.input<typeof selectedRewardSchema> => reward)
			.pipe(selectedRewardSchema)
			.transform((reward) => (reward.type === "none" ? null : reward)),
	})
}

/** Returns the values that edit `goal`, or those of an empty form. */
export function getGoalFormValues(goal: Goal | null): GoalFormValues {
	const reward = goal?.reward
	return {
		title: goal?.title ?? "",
		illustration: goal?.illustration ?? "trophy",
		targetStars: goal ? String(goal.targetStars) : "",
		reward: {
			type: reward?.type ?? "none",
			starCount: reward?.type === "points" ? String(reward.starCount) : "",
			amountMinor: reward?.type === "wallet" ? formatAmount(reward.amountMinor, reward.currency) : "",
			giftId: reward?.type === "gift" ? reward.giftId : "",
		},
	}
}
