import { type Assessment, assessmentFormSchema, type Mark, type Student } from "@najma/domain"
import type * as z from "zod"
import { useCallFunction } from "../useCallFunction"
import { useRequestId } from "../useRequestId"
import { useZodForm, type ZodForm } from "../useZodForm"

export type AssessmentSource = {
	/** `id` is null until the assessment is first saved. */
	assessment: Pick<Assessment, "grade" | "subjectId" | "termId" | "title" | "maxScore"> & {
		id: string | null
	}
	students: Student[]
	marks: Mark[]
}

type FormInput = z.input<typeof assessmentFormSchema>
export type AssessmentZodForm = ZodForm<FormInput, z.output<typeof assessmentFormSchema>>

export function useAssessmentForm(
	{ assessment, students, marks }: AssessmentSource,
	onSaved: () => void,
): AssessmentZodForm {
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const { id: assessmentId, grade, subjectId, termId } = assessment

	function getSavedScore(childId: string): number | null {
		return marks.find((mark) => mark.childId === childId)?.score ?? null
	}

	const savedValues: FormInput = {
		title: assessment.title,
		maxScore: String(assessment.maxScore),
		scoresByChildId: Object.fromEntries(students.map(({ id }) => [id, String(getSavedScore(id) ?? "")])),
	}
	return useZodForm({
		schema: assessmentFormSchema,
		defaultValues: savedValues,
		syncsDefaultValues: true,
		async onSubmit({ title, maxScore, scoresByChildId }) {
			// Sending only changes keeps the marks that another teacher entered meanwhile.
			const scores = students
				.map(({ id }) => ({ childId: id, score: scoresByChildId[id] ?? null }))
				.filter(({ childId, score }) => assessmentId === null || score !== getSavedScore(childId))
			await callFunction("saveAssessment", {
				requestId,
				assessmentId,
				grade,
				subjectId,
				termId,
				title,
				maxScore,
				scores,
			})
			onSaved()
		},
	})
}
