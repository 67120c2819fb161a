import {
	queryChatReports,
	queryInbox,
	queryInboxEntry,
	queryTeacherDirectories,
	queryThreadMessages,
	queryUnreadInboxEntries,
} from "@najma/domain"
import { createRulesFixture } from "../support/rules"

const rules = createRulesFixture()
const THREAD_ID = "child__parent__teacher"
const PARTICIPANTS = [
	["parent", "family:parent"],
	["teacher", "school:teacher"],
]

describe("inboxEntries", () => {
	it.each(PARTICIPANTS)("shows the %s's entry to its owner only", async (owner, ownerKey) => {
		expect(await rules.listReaders("inboxEntries/entry", { ownerKey })).toEqual([owner])
	})

	it.each(["family:removedGuardian", "school:removedStaff", "school:clerk"])(
		"hides the entry of %s, who has lost access",
		async (ownerKey) => {
			expect(await rules.listReaders("inboxEntries/entry", { ownerKey })).toEqual([])
		},
	)

	it.each([
		["the inbox", queryInbox("school:teacher", null)],
		["an inbox search", queryInbox("school:teacher", "lay")],
		["one entry", queryInboxEntry("school:teacher", THREAD_ID)],
		["the unread entries", queryUnreadInboxEntries("school:teacher")],
	])("lets only the owner query %s", async (_description, query) => {
		expect(await rules.listQueryReaders(query)).toEqual(["teacher"])
	})
})

describe("messages", () => {
	it("shows a message to no non-participant", async () => {
		expect(
			await rules.listReaders("messages/message", { readerKeys: ["family:parent", "school:teacher"] }),
		).toEqual(["parent", "teacher"])
	})

	it("hides a message from participants who were removed", async () => {
		expect(
			await rules.listReaders("messages/message", {
				readerKeys: ["family:removedGuardian", "school:removedStaff"],
			}),
		).toEqual([])
	})

	it.each(PARTICIPANTS)("lets only the %s query a thread with their key", async (reader, readerKey) => {
		expect(await rules.listQueryReaders(queryThreadMessages(readerKey, THREAD_ID))).toEqual([reader])
	})

	it("lets nobody query a thread by its id alone", async () => {
		expect(
			await rules.listQueryReaders({
				...queryThreadMessages("", THREAD_ID),
				where: [["threadId", "==", THREAD_ID]],
			}),
		).toEqual([])
	})
})

describe("chatBlocks", () => {
	it("shows a block to its two users", async () => {
		expect(await rules.listReaders("chatBlocks/parent__teacher", { blockerIds: ["teacher"] })).toEqual([
			"parent",
			"teacher",
		])
	})
})

describe("teacherDirectories", () => {
	it("shows a directory to the adults of enrolled families", async () => {
		expect(await rules.listReaders("teacherDirectories/school", { id: "school" })).toEqual([
			"parent",
			"guardian",
			"otherParent",
		])
	})

	it("lets those adults query it", async () => {
		expect(await rules.listQueryReaders(queryTeacherDirectories(["school"]))).toEqual([
			"parent",
			"guardian",
			"otherParent",
		])
	})

	it("denies a query that includes another school", async () => {
		expect(await rules.listQueryReaders(queryTeacherDirectories(["school", "otherSchool"]))).toEqual([])
	})
})

describe("chatReports", () => {
	it("shows a report to the school's administrator only", async () => {
		expect(await rules.listReaders("chatReports/report", { schoolId: "school" })).toEqual(["admin"])
	})

	it("lets only the administrator query reports", async () => {
		expect(await rules.listQueryReaders(queryChatReports("school", "open"))).toEqual(["admin"])
	})
})

describe("writes", () => {
	it.each([
		["inboxEntries/entry", { ownerKey: "family:parent" }],
		["messages/message", { senderId: "parent", readerKeys: ["family:parent", "school:teacher"] }],
		["chatBlocks/parent__teacher", { blockerIds: ["teacher"] }],
		["teacherDirectories/school", { id: "school" }],
		["chatReports/report", { schoolId: "school" }],
	])("lets no client write %s", async (path, data) => {
		expect(await rules.listWriters(path, data)).toEqual([])
	})
})
