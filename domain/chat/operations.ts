import * as z from "zod"
import { idSchema, noteSchema, requestIdSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { inboxEntriesCollection } from "./inboxEntry"
import { messageTextSchema } from "./message"
import { chatReportReasonSchema } from "./moderation"
import { threadIdSchema } from "./thread"

export const CHAT_ACCESS = ["parent", "guardian", "teacher"] as const

export const chatReportFieldsSchema = z.object({ reason: chatReportReasonSchema, note: noteSchema })

export const chatOperations = {
	sendMessage: {
		access: CHAT_ACCESS,
		input: z.object({ requestId: requestIdSchema, threadId: threadIdSchema, text: messageTextSchema }),
	},
	markThreadRead: {
		access: CHAT_ACCESS,
		input: z.object({ threadId: threadIdSchema, sequence: z.int().min(1) }),
	},
	openStudentThreads: {
		access: ["teacher"],
		input: z.object({ childId: idSchema }),
		output: z.object({ entries: z.array(inboxEntriesCollection.schema) }),
	},
	setContactBlocked: {
		access: CHAT_ACCESS,
		input: z.object({ threadId: threadIdSchema, isBlocked: z.boolean() }),
	},
	reportThread: {
		access: CHAT_ACCESS,
		input: chatReportFieldsSchema.extend({ requestId: requestIdSchema, threadId: threadIdSchema }),
	},
	resolveChatReport: { access: ["admin"], input: z.object({ reportId: idSchema }) },
} as const satisfies OperationContracts
