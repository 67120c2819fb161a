import * as z from "zod"
import {
	gradeNameSchema,
	idSchema,
	localDateSchema,
	MAX_CHILDREN_PER_CALL,
	requestIdSchema,
} from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { absenceNoteInputSchema } from "./absenceNote"
import { attendanceStatusSchema } from "./attendance"
import { behaviourNoteInputSchema } from "./behaviour"
import { assessmentInputSchema } from "./marks"

/** The families that may be notified, read early to save a round trip. Recipients always come from `students`. */
const familyIdsSchema = z.array(idSchema).max(MAX_CHILDREN_PER_CALL).default([])

export const academicsOperations = {
	saveAttendance: {
		access: ["admin", "teacher"],
		input: z.object({
			grade: gradeNameSchema,
			date: localDateSchema,
			entries: z
				.array(z.object({ childId: idSchema, status: attendanceStatusSchema }))
				.min(1)
				.max(MAX_CHILDREN_PER_CALL)
				.refine((entries) => new Set(entries.map(({ childId }) => childId)).size === entries.length),
			familyIds: familyIdsSchema,
		}),
	},
	saveAssessment: {
		access: ["admin", "teacher"],
		input: assessmentInputSchema.safeExtend({
			requestId: requestIdSchema,
			/** Null creates an assessment. */
			assessmentId: idSchema.nullable(),
			grade: gradeNameSchema,
			subjectId: idSchema,
			termId: idSchema,
		}),
	},
	deleteAssessment: { access: ["admin", "teacher"], input: z.object({ assessmentId: idSchema }) },
	addBehaviourNotes: {
		access: ["admin", "teacher"],
		input: behaviourNoteInputSchema.safeExtend({
			requestId: requestIdSchema,
			grade: gradeNameSchema,
			familyIds: familyIdsSchema,
		}),
	},
	deleteBehaviourNote: { access: ["admin", "teacher"], input: z.object({ noteId: idSchema }) },
	sendAbsenceNote: {
		access: ["parent", "guardian"],
		input: absenceNoteInputSchema.safeExtend({ requestId: requestIdSchema, childId: idSchema }),
	},
	deleteAbsenceNote: { access: ["parent", "guardian"], input: z.object({ noteId: idSchema }) },
} as const satisfies OperationContracts
