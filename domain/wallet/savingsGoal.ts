import * as z from "zod"
import { defineCollection } from "../common/collections"
import { illustrationSchema } from "../common/illustrations"

/** A child has at most one, stored under the child's id. The saved money is the child's `savingsMinor`. */
const savingsGoalSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	childId: z.string(),
	title: z.string(),
	illustration: illustrationSchema,
	targetMinor: z.int(),
	createdAt: z.string(),
	/** When the savings first met the target. It stays set when money is taken back. */
	reachedAt: z.string().nullable(),
})
export type SavingsGoal = z.infer<typeof savingsGoalSchema>
export const savingsGoalsCollection = defineCollection("savingsGoals", savingsGoalSchema)

export function isSavingsGoalFunded(goal: SavingsGoal, child: { savingsMinor: number }): boolean {
	return child.savingsMinor >= goal.targetMinor
}
