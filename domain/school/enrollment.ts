import * as z from "zod"
import type { User } from "../auth/user"
import { defineCollection } from "../common/collections"
import { normalizeSearchText } from "../common/text"
import { type Child, childScopeSchema } from "../family/child"

/** A family's request for a place at a school, and its outcome. It has the child's id, and is deleted on leaving. */
const enrollmentSchema = childScopeSchema.extend({
	id: z.string(),
	status: z.enum(["pending", "confirmed", "declined"]),
	child: z.object({ name: z.string(), birthDate: z.string(), photoUrl: z.string().nullable() }),
	parentId: z.string(),
	parent: z.object({ name: z.string(), email: z.string().nullable(), phone: z.string().nullable() }),
	declineNote: z.string(),
	requestedAt: z.string(),
})
export type Enrollment = z.infer<typeof enrollmentSchema>
export const enrollmentsCollection = defineCollection("enrollments", enrollmentSchema)

export function getEnrollmentChild({ name, birthDate, photoUrl }: Child): Enrollment["child"] {
	return { name, birthDate, photoUrl }
}

export function getEnrollmentParent({ name, email, phone }: User): Enrollment["parent"] {
	return { name, email, phone }
}

/** Ignores spelling variants and spaces, so "عبد الله" equals "عبدالله". */
export function isSameName(name: string, otherName: string): boolean {
	const [first, second] = [name, otherName].map((text) => normalizeSearchText(text).replace(/ /g, ""))
	return first === second
}
