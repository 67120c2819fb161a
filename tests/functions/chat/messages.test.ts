import { getThreadId, usersCollection } from "@najma/domain"
import { createTestChild, createTestFamily } from "../../support/builders"
import { type ChatFixture, createChatFixture } from "../../support/chat"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()
let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture(server)
})

describe("sendMessage", () => {
	function sendMessageAboutChild(childId: string) {
		const threadId = getThreadId({ childId, adultId: fixture.parent.id, teacherId: fixture.teacher.id })
		return server.callFunction(fixture.parent, "sendMessage", {
			requestId: "request",
			threadId,
			text: "Hello",
		})
	}

	it("puts the first message in the teacher's inbox as unread", async () => {
		await fixture.sendMessage(fixture.parent, "Hello")

		expect(await fixture.findEntry(fixture.teacher)).toMatchObject({
			contactName: "Sara Haddad",
			childName: "Layla Haddad",
			unreadCount: 1,
			lastMessage: { preview: "Hello" },
			lastMessageAt: TEST_NOW,
		})
	})

	it("leaves the sender's unread count at zero", async () => {
		await fixture.sendMessage(fixture.parent, "Hello")

		expect(await fixture.findEntry(fixture.parent)).toMatchObject({ unreadCount: 0 })
	})

	it("notifies the recipient with a link to the thread", async () => {
		await fixture.sendMessage(fixture.teacher, "Hello")

		expect(await server.listNotifications(fixture.parent)).toMatchObject([
			{
				title: { en: "Huda Mansour, about Layla" },
				body: { en: "Hello" },
				deepLink: `najma://chat/${fixture.threadId}?child=${fixture.child.id}`,
			},
		])
	})

	it("stores one message when the request is sent twice", async () => {
		await fixture.sendMessage(fixture.parent, "Hello", "request")

		await fixture.sendMessage(fixture.parent, "Hello", "request")

		expect(await fixture.listTexts()).toEqual(["Hello"])
	})

	it("counts both messages when both sides send at once", async () => {
		await Promise.all([
			fixture.sendMessage(fixture.parent, "Hello"),
			fixture.sendMessage(fixture.teacher, "Hi"),
		])

		expect(await fixture.findEntry(fixture.parent)).toMatchObject({ messageCount: 2, unreadCount: 1 })
	})

	it("stores markup and line breaks as typed", async () => {
		await fixture.sendMessage(fixture.parent, "<b>{{child}}</b>\nمرحبا")

		expect(await fixture.listTexts()).toEqual(["<b>{{child}}</b>\nمرحبا"])
	})

	it.each([
		["white space", " \n "],
		["2,001 characters", "a".repeat(2001)],
	])("rejects %s", async (_description, text) => {
		await expect(fixture.sendMessage(fixture.parent, text)).rejects.toMatchObject({ code: "invalid-input" })
	})

	it("rejects a thread id that names two members", async () => {
		await expect(
			server.callFunction(fixture.parent, "sendMessage", {
				requestId: "request",
				threadId: `child__${fixture.parent.id}`,
				text: "Hello",
			}),
		).rejects.toMatchObject({ code: "invalid-input" })
	})

	it("rejects a guardian in the parent's thread", async () => {
		await expect(fixture.sendMessage(fixture.guardian, "Hello")).rejects.toMatchObject({ code: "not-found" })
	})

	it("rejects a thread about another family's child", async () => {
		const otherFamily = await createTestFamily(server, { school: fixture.school })

		await expect(sendMessageAboutChild(otherFamily.child.id)).rejects.toMatchObject({ code: "chat-closed" })
	})

	it("rejects a thread about a child whose enrollment is pending", async () => {
		const sibling = await createTestChild(server, fixture, { enrollmentStatus: "pending" })

		await expect(sendMessageAboutChild(sibling.id)).rejects.toMatchObject({ code: "chat-closed" })
	})

	it("rejects a teacher who has moved to another grade", async () => {
		await server.updateDocument(usersCollection, fixture.teacher.id, { grades: ["5A"] })

		await expect(fixture.sendMessage(fixture.teacher, "Hello")).rejects.toMatchObject({ code: "chat-closed" })
	})
})

describe("markThreadRead", () => {
	function markThreadRead(sequence: number, reader: { id: string } = fixture.parent) {
		return server.callFunction(reader, "markThreadRead", { threadId: fixture.threadId, sequence })
	}

	beforeEach(async () => {
		await fixture.sendMessage(fixture.teacher, "First")
		await fixture.sendMessage(fixture.teacher, "Second")
	})

	it("clears the reader's unread count", async () => {
		await markThreadRead(2)

		expect(await fixture.findEntry(fixture.parent)).toMatchObject({ unreadCount: 0 })
	})

	it("leaves a later message unread", async () => {
		await markThreadRead(1)

		expect(await fixture.findEntry(fixture.parent)).toMatchObject({ unreadCount: 1 })
	})

	it("shows the sender no receipt past the last message", async () => {
		await markThreadRead(99)

		expect(await fixture.findEntry(fixture.teacher)).toMatchObject({ contactReadSequence: 2 })
	})

	it("marks the thread's notifications as read", async () => {
		await markThreadRead(2)

		expect(await server.listNotifications(fixture.parent)).toMatchObject([
			{ readAt: TEST_NOW },
			{ readAt: TEST_NOW },
		])
	})

	it("rejects a non-participant", async () => {
		await expect(markThreadRead(2, fixture.guardian)).rejects.toMatchObject({ code: "not-found" })
	})
})

describe("openStudentThreads", () => {
	function openThreads() {
		return server.callFunction(fixture.teacher, "openStudentThreads", { childId: fixture.child.id })
	}

	it("returns an entry for each adult of the student", async () => {
		expect((await openThreads()).entries).toMatchObject([
			{ contactName: "Sara Haddad", contactRole: "parent" },
			{ contactName: "Karim Haddad", contactRole: "guardian" },
		])
	})

	it("keeps the unread count of an existing thread", async () => {
		await fixture.sendMessage(fixture.parent, "Hello")

		await openThreads()

		expect(await fixture.findEntry(fixture.teacher)).toMatchObject({ unreadCount: 1 })
	})
})
