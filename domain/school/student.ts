import * as z from "zod"
import { defineCollection } from "../common/collections"
import { MAX_CHILDREN_PER_CALL } from "../common/fields"
import { getSearchPrefixes } from "../common/search"
import { allergenSchema, type Child } from "../family/child"

/** A whole grade fits in one call. */
export const MAX_STUDENTS_PER_GRADE = MAX_CHILDREN_PER_CALL

/** What staff may read about a child. It has the child's id and exists only while the enrollment is confirmed. */
const studentSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	schoolId: z.string(),
	grade: z.string(),
	name: z.string(),
	photoUrl: z.string().nullable(),
	allergens: z.array(allergenSchema),
	searchPrefixes: z.array(z.string()),
})
export type Student = z.infer<typeof studentSchema>
export const studentsCollection = defineCollection("students", studentSchema)

export function buildStudent({ id, familyId, schoolId, grade, name, photoUrl, allergens }: Child): Student {
	return { id, familyId, schoolId, grade, name, photoUrl, allergens, searchPrefixes: getSearchPrefixes(name) }
}
