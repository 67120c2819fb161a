import * as z from "zod"
import { defineCollection } from "../common/collections"
import { messageSchema } from "./message"
import { joinChatIds, parseThreadId } from "./thread"

/** One per adult and teacher, so that a block covers their threads about every child. */
const chatBlockSchema = z.object({
	id: z.string(),
	adultId: z.string(),
	teacherId: z.string(),
	blockerIds: z.array(z.string()),
})
export const chatBlocksCollection = defineCollection("chatBlocks", chatBlockSchema)

export function getChatBlockId(threadId: string): string {
	const { adultId, teacherId } = parseThreadId(threadId)
	return joinChatIds(adultId, teacherId)
}

export const CHAT_REPORT_REASONS = ["abuse", "inappropriate", "spam", "other"] as const
export const chatReportReasonSchema = z.enum(CHAT_REPORT_REASONS, "chat.report.chooseReason")

export const CHAT_REPORT_STATUSES = ["open", "resolved"] as const

const chatReportSchema = z.object({
	id: z.string(),
	schoolId: z.string(),
	childId: z.string(),
	childName: z.string(),
	reporterId: z.string(),
	reporterName: z.string(),
	reportedId: z.string(),
	reportedName: z.string(),
	reason: chatReportReasonSchema,
	note: z.string(),
	/** A copy of the thread's latest page, oldest first. Administrators cannot read the thread itself. */
	excerpt: z.array(messageSchema.pick({ id: true, senderId: true, text: true, sentAt: true })),
	status: z.enum(CHAT_REPORT_STATUSES),
	createdAt: z.string(),
})
export type ChatReport = z.infer<typeof chatReportSchema>
export const chatReportsCollection = defineCollection("chatReports", chatReportSchema)
