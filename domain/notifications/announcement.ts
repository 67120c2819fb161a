import * as z from "zod"
import { canManageGrade, type User } from "../auth/user"
import { defineCollection } from "../common/collections"
import { gradeNameSchema, titleSchema } from "../common/fields"

const MAX_ANNOUNCEMENT_LENGTH = 2000

/** The audience of an announcement for every grade. */
export const WHOLE_SCHOOL = "*"

export const announcementDraftSchema = z.object({
	/** A grade, or WHOLE_SCHOOL. */
	audience: gradeNameSchema,
	title: titleSchema,
	body: z.string().trim().min(1).max(MAX_ANNOUNCEMENT_LENGTH),
})

const announcementSchema = z.object({
	id: z.string(),
	schoolId: z.string(),
	audience: z.string(),
	title: z.string(),
	body: z.string(),
	authorId: z.string(),
	/** Null once the author's account is deleted. */
	authorName: z.string().nullable(),
	createdAt: z.string(),
})
export type Announcement = z.infer<typeof announcementSchema>
export const announcementsCollection = defineCollection("announcements", announcementSchema)

/** An administrator posts to any audience, and a teacher to their own grades. */
export function canPostToAudience(user: User, audience: string): boolean {
	return audience === WHOLE_SCHOOL ? user.permissions.includes("admin") : canManageGrade(user, audience)
}
