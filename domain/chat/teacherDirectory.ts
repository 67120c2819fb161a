import * as z from "zod"
import type { User } from "../auth/user"
import { defineCollection } from "../common/collections"
import type { Child } from "../family/child"
import { buildInboxEntry, type InboxEntry } from "./inboxEntry"

/** What enrolled families may read about a school's teachers. It has the school's id. */
const teacherDirectorySchema = z.object({
	id: z.string(),
	teachers: z.array(
		z.object({
			id: z.string(),
			name: z.string(),
			photoUrl: z.string().nullable(),
			grades: z.array(z.string()),
		}),
	),
})
export type TeacherDirectory = z.infer<typeof teacherDirectorySchema>
export const teacherDirectoriesCollection = defineCollection("teacherDirectories", teacherDirectorySchema)

/** Returns an entry with no messages for each teacher of each of the adult's confirmed children. */
export function buildTeacherEntries(
	adult: User,
	children: Child[],
	directories: TeacherDirectory[],
): InboxEntry[] {
	return children
		.filter(({ enrollmentStatus }) => enrollmentStatus === "confirmed")
		.flatMap((child) => {
			const teachers = directories.find(({ id }) => id === child.schoolId)?.teachers ?? []
			return teachers
				.filter(({ grades }) => grades.includes(child.grade))
				.map((teacher) => buildInboxEntry(adult, { ...teacher, role: "staff" }, child, null))
		})
}
