import { AppError, type Task } from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import type { FakeServices } from "../../dev/fakes/createFakeServices"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { createTaskFixture, type TaskFixture } from "../support/tasks"
import { getMiddayTimeZone } from "../support/timeZones"

const server = connectAppServer()
let fixture: TaskFixture

beforeEach(async () => {
	fixture = await createTaskFixture(server, getMiddayTimeZone())
})

function waitForStoredTask(task: Task, expectedFields: object) {
	return waitFor(async () => expect(await fixture.getTask(task)).toMatchObject(expectedFields))
}

describe("marking a task done", () => {
	it("takes 1 tap from Today", async () => {
		const task = await fixture.createTask()
		await renderApp({ user: fixture.child })

		await pressButton("Mark done: Make my bed")

		await waitForStoredTask(task, { status: "submitted" })
	})

	it("sends an offline submission after a restart", async () => {
		const task = await fixture.createTask()
		const { setConnected } = await renderApp({ user: fixture.child })
		await screen.findByText("Make my bed")
		await setConnected(false)
		await pressButton("Mark done: Make my bed")
		await screen.findByText("Queued")

		await renderApp({ user: fixture.child })

		await waitForStoredTask(task, { status: "submitted", revision: 1 })
	})

	it("asks before an unsent photo is discarded", async () => {
		const task = await fixture.createTask()
		await renderApp({ user: fixture.child, path: `tasks/${task.id}` })
		await pressButton("Add a photo")
		await pressButton("Take a photo")
		await screen.findByRole("button", { name: "Change photo" })

		await pressButton("Back")

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
	})

	it("withdraws a submission", async () => {
		const task = await fixture.createSubmittedTask()
		await renderApp({ user: fixture.child, path: `tasks/${task.id}` })

		await pressButton("Take it back")

		await waitForStoredTask(task, { status: "pending" })
	})

	it("shows the parent's note on a rejected task", async () => {
		await fixture.decideTask("rejectTask", await fixture.createSubmittedTask(), "The pillow too")

		await renderApp({ user: fixture.child })

		expect(await screen.findByText("“The pillow too”")).toBeOnTheScreen()
	})
})

describe("a photo whose upload fails", () => {
	function failFirstUpload({ mediaStore }: FakeServices) {
		jest
			.spyOn(mediaStore, "upload")
			.mockRejectedValueOnce(new AppError("file-too-large", "simulated failure"))
	}

	async function submitWithPhoto() {
		const task = await fixture.createTask()
		await renderApp({ user: fixture.child, path: `tasks/${task.id}`, prepareServices: failFirstUpload })
		await pressButton("Add a photo")
		await pressButton("Take a photo")
		await screen.findByRole("button", { name: "Change photo" })
		await pressButton("Mark done")
		return task
	}

	it("does not block the submission", async () => {
		const task = await submitWithPhoto()

		await waitForStoredTask(task, { status: "submitted", proofUrl: null })
	})

	it("is retried alone", async () => {
		const task = await submitWithPhoto()
		await screen.findByRole("heading", { name: "Hi, Layla!" })

		await pressButton("Retry")

		await waitForStoredTask(task, { revision: 1, proofUrl: expect.any(String) })
	})
})

describe("the celebration", () => {
	it("plays when the parent approves", async () => {
		const task = await fixture.createSubmittedTask()
		await renderApp({ user: fixture.child })
		await screen.findByText("Waiting")

		await fixture.decideTask("approveTask", task, "Proud of you")

		expect(await screen.findByText("“Proud of you” from Sara")).toBeOnTheScreen()
	})

	it("does not play again after an offline restart", async () => {
		await fixture.createApprovedTask()
		const { setConnected } = await renderApp({ user: fixture.child })
		await screen.findByRole("heading", { name: "You did it, Layla!" })
		await screen.findByText("All done for today!", { includeHiddenElements: true })
		await setConnected(false)
		await pressButton("Yay!")
		await waitFor(() => expect(screen.queryByText("You did it, Layla!")).not.toBeOnTheScreen())

		await renderApp({ user: fixture.child, isOffline: true })

		await screen.findByText("All done for today!")
		expect(screen.queryByText("You did it, Layla!")).toBeNull()
	})

	it("records its dismissal for the child's other devices", async () => {
		const task = await fixture.createApprovedTask()
		await renderApp({ user: fixture.child })

		await pressButton("Yay!")

		await waitForStoredTask(task, { isCelebrationPending: false })
	})
})
