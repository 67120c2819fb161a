import {
	chatBlocksCollection,
	chatReportsCollection,
	getThreadId,
	type StaffUser,
	usersCollection,
} from "@najma/domain"
import { createTestChild, createTestStaff } from "../../support/builders"
import { type ChatFixture, createChatFixture } from "../../support/chat"
import { createTestServer } from "../../support/server"

const server = createTestServer()
let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture(server)
})

describe("setContactBlocked", () => {
	beforeEach(async () => {
		await fixture.sendMessage(fixture.parent, "First")
		await fixture.setBlocked(fixture.teacher, true)
	})

	it("rejects a thread that does not exist", async () => {
		const threadId = getThreadId({
			childId: fixture.child.id,
			adultId: fixture.parent.id,
			teacherId: "unknown",
		})

		await expect(
			server.callFunction(fixture.parent, "setContactBlocked", { threadId, isBlocked: true }),
		).rejects.toMatchObject({ code: "not-found" })
	})

	it.each(["parent", "teacher"] as const)("stops messages from the %s", async (role) => {
		await expect(fixture.sendMessage(fixture[role], "Hello")).rejects.toMatchObject({ code: "chat-blocked" })
	})

	it("covers the thread about a sibling", async () => {
		const sibling = await createTestChild(server, fixture)
		const threadId = getThreadId({
			childId: sibling.id,
			adultId: fixture.parent.id,
			teacherId: fixture.teacher.id,
		})

		await expect(
			server.callFunction(fixture.parent, "sendMessage", { requestId: "request", threadId, text: "Hello" }),
		).rejects.toMatchObject({ code: "chat-blocked" })
	})

	it("cannot be removed by the blocked user", async () => {
		await fixture.setBlocked(fixture.parent, false)

		await expect(fixture.sendMessage(fixture.parent, "Hello")).rejects.toMatchObject({ code: "chat-blocked" })
	})

	it("allows messages after the blocker removes it", async () => {
		await fixture.setBlocked(fixture.teacher, false)

		await fixture.sendMessage(fixture.parent, "Hello")

		expect(await fixture.listTexts()).toEqual(["First", "Hello"])
	})

	it("removes a block from a sibling's thread that has no message", async () => {
		const { parent, teacher } = fixture
		const sibling = await createTestChild(server, fixture)
		const threadId = getThreadId({ childId: sibling.id, adultId: parent.id, teacherId: teacher.id })

		await server.callFunction(teacher, "setContactBlocked", { threadId, isBlocked: false })

		expect(await server.listWhere(chatBlocksCollection, "adultId", parent.id)).toEqual([])
	})
})

describe("reports", () => {
	let administrator: StaffUser

	function reportThread(reporter = fixture.parent) {
		return server.callFunction(reporter, "reportThread", {
			requestId: "report",
			threadId: fixture.threadId,
			reason: "spam",
			note: "Adverts",
		})
	}

	function resolveReport(caller = administrator) {
		return server.callFunction(caller, "resolveChatReport", { reportId: `${fixture.parent.id}_report` })
	}

	beforeEach(async () => {
		administrator = await createTestStaff(server, fixture.school, ["admin"])
		await fixture.sendMessage(fixture.teacher, "First")
		await fixture.sendMessage(fixture.parent, "Second")
	})

	it("copies the latest messages into the report, oldest first", async () => {
		await reportThread()

		expect(await server.listWhere(chatReportsCollection, "schoolId", fixture.school.id)).toMatchObject([
			{ reportedName: "Huda Mansour", status: "open", excerpt: [{ text: "First" }, { text: "Second" }] },
		])
	})

	it("notifies the administrator once when the request is sent twice", async () => {
		await reportThread()

		await reportThread()

		expect(await server.listNotifications(administrator)).toMatchObject([{ kind: "chatReported" }])
	})

	it("rejects a report from a non-participant", async () => {
		await expect(reportThread(fixture.guardian)).rejects.toMatchObject({ code: "not-found" })
	})

	it("notifies the reporter when the report is resolved", async () => {
		await reportThread()

		await resolveReport()

		expect(await server.listNotifications(fixture.parent)).toContainEqual(
			expect.objectContaining({ kind: "chatReportResolved" }),
		)
	})

	it("keeps an administrator from resolving a report about themselves", async () => {
		await server.updateDocument(usersCollection, fixture.teacher.id, { permissions: ["teacher", "admin"] })
		await reportThread()

		await expect(resolveReport(fixture.teacher)).rejects.toMatchObject({ code: "chat-report-about-you" })
	})
})
