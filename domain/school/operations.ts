import * as z from "zod"
import {
	childIdsSchema,
	gradeNameSchema,
	idSchema,
	localizedTextSchema,
	noteSchema,
	requestIdSchema,
} from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { joinCodeSchema } from "./joinCode"
import { schoolRegistrationSchema, schoolSettingsSchema } from "./schoolFields"
import { staffAccessSchema } from "./staff"
import { studentsCollection } from "./student"

export const schoolOperations = {
	findSchool: {
		access: ["parent", "staff"],
		input: z.object({ joinCode: joinCodeSchema }),
		output: z.object({ id: z.string(), name: localizedTextSchema, grades: z.array(z.string()) }),
	},
	registerSchool: {
		access: ["staff"],
		input: schoolRegistrationSchema.extend({ requestId: requestIdSchema }),
	},
	updateSchool: { access: ["admin"], input: schoolSettingsSchema.partial() },
	replaceJoinCode: { access: ["admin"], input: z.object({}) },

	requestStaffAccess: { access: ["staff"], input: z.object({ joinCode: joinCodeSchema }) },
	cancelStaffRequest: { access: ["staff"], input: z.object({}) },
	setStaffAccess: { access: ["admin"], input: staffAccessSchema.safeExtend({ userId: idSchema }) },
	removeStaff: { access: ["admin"], input: z.object({ userId: idSchema }) },

	getEnrollmentChecks: {
		access: ["admin", "teacher"],
		input: z.object({ childId: idSchema }),
		output: z.object({ isEmailVerified: z.boolean(), matchingStudents: z.array(studentsCollection.schema) }),
	},
	confirmEnrollment: { access: ["admin", "teacher"], input: z.object({ childId: idSchema }) },
	declineEnrollment: {
		access: ["admin", "teacher"],
		input: z.object({ childId: idSchema, note: noteSchema }),
	},
	moveStudents: { access: ["admin"], input: z.object({ childIds: childIdsSchema, grade: gradeNameSchema }) },
	withdrawStudent: { access: ["admin"], input: z.object({ childId: idSchema }) },
} as const satisfies OperationContracts
