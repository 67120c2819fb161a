import { getRequestDocumentId, getThreadId } from "@najma/domain"
import type { TestServer } from "../../../support/server"
import {
	type AccessRule,
	ADMIN_RULE,
	ADULTS,
	defineAreaAccess,
	FAMILY_RECORD,
	SCHOOL_RECORD,
} from "../accessRow"
import type { Accounts } from "../accounts"

const REPORT = { reason: "spam", note: "Sent twice a day" } as const

async function createRecords(server: TestServer, { parent, teacher, childId }: Accounts) {
	const threadId = getThreadId({ childId, adultId: parent.id, teacherId: teacher.id })
	await server.callFunction(teacher, "sendMessage", { requestId: "message", threadId, text: "Hello" })
	await server.callFunction(parent, "reportThread", { ...REPORT, requestId: "report", threadId })
	return { threadId, reportId: getRequestDocumentId(parent.id, "report") }
}

const PARTICIPANT_RULE: AccessRule = {
	roles: [...ADULTS, "teacher"],
	outsiders: { ...FAMILY_RECORD, otherGrade: "not-found" },
}

export const chatAccess = defineAreaAccess("chat", createRecords, {
	sendMessage: {
		...PARTICIPANT_RULE,
		buildInput: ({ threadId }) => ({ requestId: "new", threadId, text: "Thank you" }),
	},
	markThreadRead: { ...PARTICIPANT_RULE, buildInput: ({ threadId }) => ({ threadId, sequence: 1 }) },
	setContactBlocked: { ...PARTICIPANT_RULE, buildInput: ({ threadId }) => ({ threadId, isBlocked: true }) },
	reportThread: {
		...PARTICIPANT_RULE,
		buildInput: ({ threadId }) => ({ ...REPORT, requestId: "new", threadId }),
	},
	openStudentThreads: {
		roles: ["teacher"],
		outsiders: { ...SCHOOL_RECORD, otherGrade: "chat-not-your-student" },
		buildInput: ({ childId }) => ({ childId }),
	},
	resolveChatReport: { ...ADMIN_RULE, buildInput: ({ reportId }) => ({ reportId }) },
})
