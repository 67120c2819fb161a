import * as z from "zod"
import { defineCollection } from "../common/collections"
import { createNumberTextSchema, idSchema, MAX_CHILDREN_PER_CALL, titleSchema } from "../common/fields"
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

const maxScoreSchema = z.number().positive().max(MAX_SCORE)
const scoreSchema = z.number().min(0)

function checkScoreLimit(
	context: z.RefinementCtx,
	path: (string | number)[],
	score: number | null,
	maxScore: number,
): void {
	// A maxScore of zero has its own error.
	if (score !== null && maxScore > 0 && score > maxScore) {
		context.addIssue({ code: "custom", path, message: `common.validation.tooLarge:${maxScore}` })
	}
}

/** A null score means that the child has no mark, which is not a zero. */
export const assessmentInputSchema = z
	.object({
		title: titleSchema,
		maxScore: maxScoreSchema,
		scores: z
			.array(z.object({ childId: idSchema, score: scoreSchema.nullable() }))
			.max(MAX_CHILDREN_PER_CALL),
	})
	.superRefine(({ maxScore, scores }, context) => {
		scores.forEach(({ score }, index) =>
			checkScoreLimit(context, ["scores", index, "score"], score, maxScore),
		)
	})

const scoreTextSchema = z
	.string()
	.transform((text) => text.trim() || null)
	.pipe(createNumberTextSchema(scoreSchema).nullable())

/** The same rules for typed text, where an empty box is a null score. */
export const assessmentFormSchema = z
	.object({
		title: titleSchema,
		maxScore: createNumberTextSchema(maxScoreSchema),
		scoresByChildId: z.record(z.string(), scoreTextSchema),
	})
	.superRefine(({ maxScore, scoresByChildId }, context) => {
		for (const [childId, score] of Object.entries(scoresByChildId)) {
			checkScoreLimit(context, ["scoresByChildId", childId], score, maxScore)
		}
	})
