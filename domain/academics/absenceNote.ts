import * as z from "zod"
import type { User } from "../auth/user"
import { defineCollection } from "../common/collections"
import { countDaysBetween } from "../common/dates"
import { localDateSchema, noteSchema } from "../common/fields"
import { childScopeSchema } from "../family/child"
import type { Translate } from "../locales/translator"

// The most values that one "array-contains-any" filter takes.
const MAX_ABSENCE_DAYS = 30

export const ABSENCE_REASONS = ["illness", "appointment", "travel", "family", "other"] as const
const absenceReasonSchema = z.enum(ABSENCE_REASONS)
export type AbsenceReason = z.infer<typeof absenceReasonSchema>

/** A child has at most one note for a date. */
const absenceNoteSchema = childScopeSchema.extend({
	id: z.string(),
	startDate: z.string(),
	endDate: z.string(),
	/** Every date from `startDate` to `endDate`, for "array-contains". */
	dates: z.array(z.string()),
	reason: absenceReasonSchema,
	text: z.string(),
	authorId: z.string(),
	createdAt: z.string(),
})
export type AbsenceNote = z.infer<typeof absenceNoteSchema>
export const absenceNotesCollection = defineCollection("absenceNotes", absenceNoteSchema)

export const absenceNoteInputSchema = z
	.object({
		startDate: localDateSchema,
		endDate: localDateSchema,
		reason: absenceReasonSchema,
		text: noteSchema,
	})
	.refine(({ startDate, endDate }) => startDate <= endDate, {
		path: ["endDate"],
		error: "school.validation.endBeforeStart",
	})
	.refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_ABSENCE_DAYS, {
		path: ["endDate"],
		error: `school.validation.rangeTooLong:${MAX_ABSENCE_DAYS}`,
	})
	.refine(({ reason, text }) => reason !== "other" || text !== "", {
		path: ["text"],
		error: "common.validation.required",
	})

/** Returns the author's own words, or the reason's name when they wrote none. */
export function describeAbsence(
	{ reason, text }: Pick<AbsenceNote, "reason" | "text">,
	t: Translate,
): string {
	return text || t(`academics.reasons.${reason}`)
}

/** For a user who can read `note`. */
export function canDeleteAbsenceNote(user: User, note: AbsenceNote): boolean {
	return note.authorId === user.id || user.role === "parent"
}
