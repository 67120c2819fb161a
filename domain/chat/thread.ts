import * as z from "zod"
import type { User } from "../auth/user"
import { idSchema } from "../common/fields"
import type { Child } from "../family/child"
import type { Student } from "../school/student"

/** A thread joins one adult and one teacher about one child. */
type ThreadMemberIds = { childId: string; adultId: string; teacherId: string }

// No user id or child id contains two underscores in a row.
const ID_SEPARATOR = "__"

export function joinChatIds(...ids: string[]): string {
	return ids.join(ID_SEPARATOR)
}

/** The id names the members, so a phone can address a thread that does not exist yet, also offline. */
export function getThreadId({ childId, adultId, teacherId }: ThreadMemberIds): string {
	return joinChatIds(childId, adultId, teacherId)
}

export function parseThreadId(threadId: string): ThreadMemberIds {
	const [childId = "", adultId = "", teacherId = ""] = threadId.split(ID_SEPARATOR)
	return { childId, adultId, teacherId }
}

const memberIdsSchema = z.array(idSchema).length(3)
export const threadIdSchema = idSchema.refine(
	(threadId) => memberIdsSchema.safeParse(threadId.split(ID_SEPARATOR)).success,
)

/** Returns what rules match a reader by. It includes the family or school, so leaving either ends access. */
export function getChatKey(user: User): string {
	return `${user.role === "staff" ? user.schoolId : user.familyId}:${user.id}`
}

export function isTeacherOf(user: User, student: Pick<Student, "schoolId" | "grade">): boolean {
	return (
		user.schoolId === student.schoolId &&
		user.permissions.includes("teacher") &&
		user.grades.includes(student.grade)
	)
}

/** True while the child is enrolled, the adult is in the child's family and the teacher teaches the child's grade. */
export function isThreadOpen(child: Child, adult: User, teacher: User): boolean {
	const isFamilyAdult = adult.role !== "child" && adult.familyId === child.familyId
	return child.enrollmentStatus === "confirmed" && isFamilyAdult && isTeacherOf(teacher, child)
}
