import * as z from "zod"
import { idSchema, requestIdSchema, starCountSchema, titleSchema } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"
import { amountMinorSchema } from "../common/money"
import type { OperationContracts } from "../common/operation"

export const giftFieldsSchema = z.object({
	name: titleSchema,
	illustration: illustrationSchema,
	starCost: starCountSchema,
	/** Null offers the gift to every child. */
	childId: idSchema.nullable(),
})

const goalRewardInputSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("points"), starCount: starCountSchema }),
	z.object({ type: z.literal("wallet"), amountMinor: amountMinorSchema }),
	z.object({ type: z.literal("gift"), giftId: idSchema }),
])
export type GoalRewardInput = z.infer<typeof goalRewardInputSchema>

export const goalFieldsSchema = z.object({
	title: titleSchema,
	illustration: illustrationSchema,
	targetStars: starCountSchema,
	reward: goalRewardInputSchema.nullable(),
})

const giftRevisionSchema = z.object({ giftId: idSchema, revision: z.int().min(0) })

export const rewardsOperations = {
	createGift: {
		access: ["parent"],
		input: giftFieldsSchema.extend({ requestId: requestIdSchema }),
		output: z.object({ giftId: z.string() }),
	},
	updateGift: { access: ["parent"], input: giftFieldsSchema.extend({ giftId: idSchema }) },
	deleteGift: { access: ["parent"], input: z.object({ giftId: idSchema }) },
	redeemGift: { access: ["child"], input: giftRevisionSchema },
	redeemGiftForChild: { access: ["parent"], input: giftRevisionSchema.extend({ childId: idSchema }) },
	cancelRedemption: { access: ["child"], input: giftRevisionSchema },
	decideRedemption: { access: ["parent"], input: giftRevisionSchema.extend({ isApproved: z.boolean() }) },
	createGoal: {
		access: ["parent"],
		input: goalFieldsSchema.extend({ requestId: requestIdSchema, childId: idSchema }),
		output: z.object({ goalId: z.string() }),
	},
	updateGoal: { access: ["parent"], input: goalFieldsSchema.extend({ goalId: idSchema }) },
	deleteGoal: { access: ["parent"], input: z.object({ goalId: idSchema }) },
	decideGoalReward: { access: ["parent"], input: z.object({ goalId: idSchema, isApproved: z.boolean() }) },
} as const satisfies OperationContracts
