import { chatReportsCollection, getThreadId } from "@najma/domain"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import type { FakeServices } from "../../dev/fakes/createFakeServices"
import { createTestFamily, createTestStaff } from "../support/builders"
import { type ChatFixture, createChatFixture } from "../support/chat"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()
let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture(server)
})

function openThread(user = fixture.parent) {
	return renderApp({ user, path: `chat/${fixture.threadId}` })
}

describe("the inbox", () => {
	it("counts an unread thread on the Chat tab", async () => {
		await renderApp({ user: fixture.parent })

		await fixture.sendMessage(fixture.teacher, "Hello")

		expect(await screen.findByRole("tab", { name: "Chat, 1 new" })).toBeVisible()
	})

	it("finds a teacher's thread by the student's name", async () => {
		const { parent, child } = await createTestFamily(server, {
			school: fixture.school,
			child: { name: "أَحْمَد سالم" },
		})
		const threadId = getThreadId({ childId: child.id, adultId: parent.id, teacherId: fixture.teacher.id })
		await server.callFunction(parent, "sendMessage", { requestId: "request", threadId, text: "About Ahmad" })
		await fixture.sendMessage(fixture.parent, "About Layla")
		await renderApp({ user: fixture.teacher, path: "chat" })
		await screen.findByText("About Layla")

		await fillField("Search by parent or student", "احمد")

		await waitFor(() => expect(screen.queryByText("About Layla")).not.toBeOnTheScreen())
		expect(await screen.findByText("About Ahmad")).toBeVisible()
	})

	it("lets a teacher start a thread with a student's parent", async () => {
		await renderApp({ user: fixture.teacher, path: "new-message" })
		await pressButton(/Layla Haddad/)
		await pressButton(/Sara Haddad/)
		await fillField("Message", "Welcome to 4B")

		await pressButton("Send")

		await screen.findByLabelText(/^Welcome to 4B, .*Sent$/)
		expect(await fixture.listTexts()).toEqual(["Welcome to 4B"])
	})
})

describe("a thread", () => {
	it("sends a read receipt when it opens", async () => {
		await fixture.sendMessage(fixture.teacher, "Hello")

		await openThread()

		await waitFor(async () =>
			expect(await fixture.findEntry(fixture.teacher)).toMatchObject({ contactReadSequence: 1 }),
		)
	})

	it("marks a message as sent on the call's reply, before its snapshot", async () => {
		function dropMessageSnapshots({ backend }: FakeServices) {
			const { subscribeToQuery } = backend
			backend.subscribeToQuery = (query, observer) =>
				query.collection.name === "messages" ? () => {} : subscribeToQuery(query, observer)
		}
		await renderApp({
			user: fixture.parent,
			path: `chat/${fixture.threadId}`,
			prepareServices: dropMessageSnapshots,
		})

		await fillField("Message", "Hello")
		await pressButton("Send")

		expect(await screen.findByLabelText(/^Hello, .*Sent$/)).toBeVisible()
	})

	it("marks a message as read when the teacher reads it", async () => {
		await fixture.sendMessage(fixture.parent, "Hello")
		await openThread()

		await server.callFunction(fixture.teacher, "markThreadRead", { threadId: fixture.threadId, sequence: 1 })

		expect(await screen.findByLabelText(/^Hello, .*Read$/)).toBeVisible()
	})

	it("loads the previous page at the top of the list", async () => {
		await fixture.seedHistory(70)
		await openThread()

		fireEvent(await screen.findByTestId("message-list"), "endReached")

		await waitFor(() => expect(screen.getByTestId("message-list").props.data).toHaveLength(60))
	})

	it("names the limit beside an over-long message", async () => {
		await openThread()

		await fillField("Message", "a".repeat(2001))

		expect(await screen.findByText("Use at most 2000 characters")).toBeVisible()
	})

	it("is unavailable to a non-participant", async () => {
		await fixture.sendMessage(fixture.teacher, "Hello")

		await openThread(fixture.guardian)

		expect(await screen.findByText("No longer available")).toBeVisible()
	})

	it("replaces the composer with Unblock after a block", async () => {
		await fixture.sendMessage(fixture.parent, "Hello")
		await openThread()
		await pressButton("Conversation options")
		await pressButton(/^Block/)

		await pressButton("Block messages")

		expect(await screen.findByRole("button", { name: "Unblock" })).toBeVisible()
		expect(screen.queryByLabelText("Message")).toBeNull()
	})
})

describe("a report", () => {
	it("shows the administrator the reported message", async () => {
		const administrator = await createTestStaff(server, fixture.school, ["admin"])
		await fixture.sendMessage(fixture.teacher, "Buy my book")
		await renderApp({ user: fixture.parent, path: `chat/${fixture.threadId}/report` })
		await pressRole("radio", "Spam or advertising")
		await pressButton("Send report")
		await waitFor(async () =>
			expect(await server.listWhere(chatReportsCollection, "schoolId", fixture.school.id)).toHaveLength(1),
		)
		await renderApp({ user: administrator, path: "chat-reports" })

		await pressButton(/Sara Haddad reported Huda Mansour/)

		expect(await screen.findByText("Buy my book")).toBeVisible()
	})
})
