import * as z from "zod"
import { defineCollection } from "../common/collections"
import { idSchema, MAX_CHILDREN_PER_CALL, titleSchema } from "../common/fields"
import { childScopeSchema } from "../family/child"

/** For one grade, subject and term. */
export const MAX_ASSESSMENTS_PER_SUBJECT = 50

const MAX_SCORE = 1000

/** A quiz, test or project that a grade is marked on. */
const assessmentSchema = z.object({
	id: z.string(),
	schoolId: z.string(),
	grade: z.string(),
	subjectId: z.string(),
	termId: z.string(),
	title: z.string(),
	maxScore: z.number(),
	markCount: z.int(),
	meanPercent: z.number().nullable(),
	createdAt: z.string(),
})
export type Assessment = z.infer<typeof assessmentSchema>
export const assessmentsCollection = defineCollection("assessments", assessmentSchema)

/** One child's result. It repeats the assessment's details, because a family cannot read the assessment. */
const markSchema = assessmentSchema
	.pick({ id: true, subjectId: true, termId: true, title: true, maxScore: true, createdAt: true })
	.extend({ ...childScopeSchema.shape, assessmentId: z.string(), score: z.number() })
export type Mark = z.infer<typeof markSchema>
export const marksCollection = defineCollection("marks", markSchema)

export const assessmentInputSchema = z
	.object({
		title: titleSchema,
		maxScore: z.number().positive().max(MAX_SCORE),
		/** A null score means that the child has no mark, which is not a zero. */
		scores: z
			.array(z.object({ childId: idSchema, score: z.number().min(0).nullable() }))
			.max(MAX_CHILDREN_PER_CALL),
	})
	.superRefine(({ maxScore, scores }, context) => {
		for (const [index, { score }] of scores.entries()) {
			if (maxScore <= 0 || score === null || score <= maxScore) continue
			const message = `common.validation.tooLarge:${maxScore}`
			context.addIssue({ code: "custom", path: ["scores", index, "score"], message })
		}
	})
