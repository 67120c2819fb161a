import * as z from "zod"
import { PERMISSIONS, permissionSchema, type User } from "../auth/user"
import { gradeNameSchema } from "../common/fields"

/** Approved and waiting staff together. */
export const MAX_STAFF_PER_SCHOOL = 300

/** A teacher's grades go into one "in" filter, and rules evaluate once for each of its values. */
export const MAX_GRADES_PER_TEACHER = 20

export const staffAccessSchema = z
	.object({
		permissions: z.array(permissionSchema).min(1).max(PERMISSIONS.length),
		grades: z.array(gradeNameSchema).max(MAX_GRADES_PER_TEACHER),
	})
	.refine(({ permissions, grades }) => !permissions.includes("teacher") || grades.length > 0, {
		path: ["grades"],
		error: "common.validation.choose",
	})

export function isPendingStaff({ permissions }: User): boolean {
	return permissions.length === 0
}
