import {
	AppError,
	getLocalDate,
	type OperationInput,
	type OperationName,
	tasksCollection,
} from "@najma/domain"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, waitFor } from "@testing-library/react-native"
import { signInWithEmailAndPassword, signOut } from "firebase/auth"
import type { FakeServices } from "../../dev/fakes/createFakeServices"
import { createAccountStorage } from "../../src/services/accountStorage"
import { loadOutbox } from "../../src/stores/outbox"
import { createTestFamily, TEST_PASSWORD } from "../support/builders"
import { type ChatFixture, createChatFixture } from "../support/chat"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()
let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture(server)
})

async function openThread(options: Parameters<typeof renderApp>[0] = {}) {
	const app = await renderApp({ user: fixture.parent, path: `chat/${fixture.threadId}`, ...options })
	await screen.findByLabelText("Message")
	return app
}

async function sendText(text: string) {
	await fillField("Message", text)
	await pressButton("Send")
	await screen.findByText(text)
}

async function readStoredText() {
	return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

function waitForEmptyOutbox() {
	return waitFor(async () => expect(await readStoredText()).not.toContain("requestId"))
}

describe("a restart", () => {
	function dropReplies({ backend }: FakeServices) {
		const { invokeCallable } = backend
		backend.invokeCallable = async (callableName, data) => {
			await invokeCallable(callableName, data)
			throw new AppError("network", `callable=${callableName}: the test dropped the reply`)
		}
	}

	/** No role may both chat and submit a task, so this sends each submission as the child. Returns the call log. */
	function routeSubmissionsToChild({ backend }: FakeServices) {
		const operations: OperationName[] = []
		backend.invokeCallable = async (_callableName, data) => {
			const { operation, input } = data as { operation: OperationName; input: OperationInput<OperationName> }
			await server.callFunction(operation === "submitTask" ? fixture.child : fixture.parent, operation, input)
			operations.push(operation)
		}
		return operations
	}

	async function queueTaskSubmission() {
		const { parent, child } = fixture
		const dueDate = getLocalDate(server.clock.getNow(), child.timeZone)
		const { taskIds } = await server.callFunction(parent, "createTask", {
			requestId: "task",
			childIds: [child.id],
			title: "Make my bed",
			dueDate,
			reward: { type: "none" },
		})
		const taskId = taskIds[0]!
		const outbox = await loadOutbox(createAccountStorage(parent.id), server.clock.getNow)
		await outbox.enqueueItem({
			id: taskId,
			operation: "submitTask",
			input: { taskId, childId: child.id, revision: 0 },
		})
		return taskId
	}

	it("leaves one message when its reply was lost", async () => {
		await openThread({ prepareServices: dropReplies })
		await sendText("Hello")
		await screen.findByLabelText(/^Hello, .*Sent$/)

		await openThread()

		await waitForEmptyOutbox()
		expect(await fixture.listTexts()).toEqual(["Hello"])
		expect(screen.getAllByText("Hello")).toHaveLength(1)
	})

	it("sends two queued messages and a task submission once each, in order", async () => {
		const firstRun = await openThread()
		await firstRun.setConnected(false)
		await sendText("First")
		await sendText("Second")
		const taskId = await queueTaskSubmission()
		const secondRun = await openThread({ isOffline: true })
		const operations = routeSubmissionsToChild(secondRun.services)

		await secondRun.setConnected(true)

		await waitFor(() => expect(operations).toEqual(["sendMessage", "sendMessage", "submitTask"]))
		expect(await fixture.listTexts()).toEqual(["First", "Second"])
		expect(await server.database.get(tasksCollection, taskId)).toMatchObject({ status: "submitted" })
	})
})

describe("a message that the server rejects", () => {
	beforeEach(async () => {
		await server.callFunction(fixture.teacher, "openStudentThreads", { childId: fixture.child.id })
		const { setConnected } = await openThread()
		await setConnected(false)
		await sendText("Hello")
		await fixture.setBlocked(fixture.teacher, true)
		await setConnected(true)
		await screen.findByText("Messages are blocked in this conversation.")
	})

	it("is sent on Retry", async () => {
		await fixture.setBlocked(fixture.teacher, false)

		await pressButton("Retry")

		expect(await screen.findByLabelText(/^Hello, .*Sent$/)).toBeVisible()
	})

	it("is removed on Delete", async () => {
		await pressButton("Delete")

		expect(await screen.findByText("Say hello")).toBeVisible()
	})
})

describe("a second user signing in", () => {
	beforeEach(async () => {
		const { school, teacher, parent, child } = fixture
		const secondFamily = await createTestFamily(server, { school, child: { name: "Adam Khalil" } })
		await server.callFunction(teacher, "saveAssessment", {
			requestId: "quiz",
			assessmentId: null,
			grade: "4B",
			subjectId: "maths",
			termId: "term2",
			title: "Fractions quiz",
			maxScore: 20,
			scores: [{ childId: child.id, score: 17 }],
		})
		await renderApp({ user: parent, path: "academics/grades" })
		await screen.findAllByText(/85%/)
		const { services, setConnected } = await openThread()
		await setConnected(false)
		await sendText("Private note")

		await act(() => signOut(services.auth))
		await setConnected(true)
		await act(() => signInWithEmailAndPassword(services.auth, secondFamily.parent.email!, TEST_PASSWORD))
		await pressRole("tab", "Chat")
		await pressButton(/Adam’s teacher/)
	})

	it("finds none of the first user's grades or messages on the phone", async () => {
		await screen.findByText("Say hello")

		expect(await readStoredText()).not.toMatch(/Fractions quiz|Private note|Layla/)
		expect(screen.queryByText(/Private note|Layla/, { includeHiddenElements: true })).toBeNull()
	})

	it("sends none of the first user's queued messages", async () => {
		await sendText("Hello")

		await screen.findByLabelText(/^Hello, .*Sent$/)
		expect(await fixture.listTexts()).toEqual([])
	})
})
