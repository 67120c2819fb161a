import { randomUUID } from "node:crypto"
import { getActiveFilters } from "@najma/domain"
import { act, screen, waitFor } from "@testing-library/react-native"
import { createFakeClock } from "../../dev/fakes/fakeClock"
import { createTestChild, createTestStaff } from "../support/builders"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { createTaskFixture, type TaskFixture } from "../support/tasks"

// The phone is in New York throughout, while the school is in Riyadh.
jest.mock("expo-localization", () => ({
	...jest.requireActual("expo-localization"),
	getCalendars: () => [{ timeZone: "America/New_York" }],
}))

const server = connectAppServer()
const MONEY_TASK = { title: "Wash the car", reward: { type: "wallet", amountMinor: 2000 } } as const
let fixture: TaskFixture

beforeEach(async () => {
	fixture = await createTaskFixture(server)
})

async function postAssignment() {
	const teacher = await createTestStaff(server, fixture.school, ["teacher"])
	const { assignmentId } = await server.callFunction(teacher, "createAssignment", {
		...fixture.buildTaskInput({ title: "Fractions" }),
		grade: "4B",
	})
	return { teacher, assignmentId }
}

describe("taps from the home screen", () => {
	it("approves a task in 1 tap", async () => {
		await fixture.createSubmittedTask()
		await renderApp({ user: fixture.guardian })

		await pressButton("Approve: Make my bed")

		await screen.findByText("Approved: Make my bed")
		expect((await fixture.getChild()).starBalance).toBe(10)
	})

	it("approves all in 3 taps", async () => {
		await fixture.createSubmittedTask()
		await fixture.createSubmittedTask()
		await renderApp({ user: fixture.parent })

		await pressButton("See all 2")
		await pressButton("Approve all tasks")
		await pressButton("Approve all")

		await screen.findByRole("heading", { name: "2 of 2 approved" })
		expect((await fixture.getChild()).starBalance).toBe(20)
	})

	it("creates a task from a template in 4 taps", async () => {
		await renderApp({ user: fixture.parent })

		await pressRole("tab", "Tasks")
		await pressButton("New task")
		await pressButton("Make my bed")
		await pressButton("Create task")

		await screen.findByText("Task created")
		expect(await fixture.listTasks()).toMatchObject([
			{ title: "Make my bed", illustration: "bed", rewardValue: 5 },
		])
	})
})

describe("the task form", () => {
	it("reads an amount typed in Arabic digits", async () => {
		await renderApp({ user: fixture.parent, path: "new-task" })
		await fillField("Title", "Wash the car")
		await pressRole("radio", "Money")
		await fillField("Amount", "١٢٫٥٠")

		await pressButton("Create task")

		await screen.findByText("Task created")
		expect(await fixture.listTasks()).toMatchObject([{ rewardType: "wallet", rewardValue: 1250 }])
	})

	it("shows an error beside each invalid field", async () => {
		await renderApp({ user: fixture.parent, path: "new-task" })
		await fillField("Title", "a".repeat(121))
		await fillField("Number of stars", "0")

		await pressButton("Create task")

		expect(await screen.findByText("Use at most 120 characters")).toBeOnTheScreen()
		expect(screen.getByText("Enter 1 or more")).toBeOnTheScreen()
	})

	it("sets the reward on a linked school assignment", async () => {
		await postAssignment()
		await renderApp({ user: fixture.parent, path: "new-task" })
		await pressButton("School assignment (optional)")
		await pressRole("radio", "Fractions")
		await fillField("Number of stars", "12")

		await pressButton("Save reward")

		await screen.findByText("Changes saved")
		expect(await fixture.listTasks()).toMatchObject([{ source: "school", rewardValue: 12 }])
	})

	it("edits a repeating task from now on", async () => {
		const task = await fixture.createTask({ repeat: { frequency: "daily" } })
		await renderApp({ user: fixture.parent, path: `tasks/${task.id}` })
		await pressButton("Edit")
		await pressButton("All of them from now on")
		await fillField("Title", "Tidy my room")

		await pressButton("Save")

		await screen.findByText("Changes saved")
		expect(await fixture.listTasks()).toMatchObject([{ title: "Tidy my room", seriesId: task.seriesId }])
	})
})

describe("reviewing", () => {
	it("moves to the next task after a decision", async () => {
		const task = await fixture.createSubmittedTask()
		await fixture.createSubmittedTask({ title: "Feed the cat" })
		await renderApp({ user: fixture.parent, path: `tasks/${task.id}` })
		await screen.findByText("1 of 2")
		await pressButton("Add one: Bonus stars")

		await pressButton("Approve · 11 stars")

		expect(await screen.findByRole("heading", { name: "Feed the cat" })).toBeOnTheScreen()
	})

	it("rejects with a quick note", async () => {
		const task = await fixture.createSubmittedTask()
		await renderApp({ user: fixture.parent, path: `tasks/${task.id}` })
		await pressButton("Check it once more")

		await pressButton("Reject")

		await screen.findByText("Sent back: Make my bed")
		expect(await fixture.getTask(task)).toMatchObject({ status: "rejected", note: "Check it once more" })
	})

	it("undoes an approval from its toast", async () => {
		await fixture.createSubmittedTask()
		await renderApp({ user: fixture.parent, path: "approvals" })
		await screen.findByRole("button", { name: "Back" })
		await pressButton("Approve: Make my bed")

		await pressButton("Undo")

		await screen.findByText("Approval undone")
		expect((await fixture.getChild()).starBalance).toBe(0)
	})

	it("finishes the same approval after a top-up", async () => {
		await fixture.setParentBalance(500)
		const task = await fixture.createSubmittedTask(MONEY_TASK)
		await renderApp({ user: fixture.parent, path: `tasks/${task.id}` })
		await pressButton("Well done!")
		await pressButton("Approve · SAR 20.00")
		await pressButton("Top up SAR 15.00")

		await pressButton("Approve payment")

		await screen.findByText("Approved: Wash the car")
		expect(await fixture.getTask(task)).toMatchObject({ status: "approved", note: "Well done!" })
	})

	it("says why an approval is blocked offline", async () => {
		const task = await fixture.createSubmittedTask()
		const { setConnected } = await renderApp({ user: fixture.parent, path: `tasks/${task.id}` })
		await screen.findByRole("heading", { name: "Review task" })
		await setConnected(false)

		await pressButton("Approve · 10 stars")

		expect(await screen.findByText("You’re offline. Try this again when you’re connected.")).toBeOnTheScreen()
	})
})

describe("the approval queue", () => {
	async function openApproveAll() {
		await fixture.createSubmittedTask()
		await fixture.createSubmittedTask(MONEY_TASK)
		await renderApp({ user: fixture.parent, path: "approvals" })
		await pressButton("Approve all tasks")
	}

	it("shows the total before approving all", async () => {
		await openApproveAll()

		expect(await screen.findByText("10 stars + SAR 20.00")).toBeOnTheScreen()
	})

	it("reports the task that approving all could not pay", async () => {
		await openApproveAll()

		await pressButton("Approve all")

		expect(await screen.findByText("Layla · Balance too low: need SAR 20.00 more")).toBeOnTheScreen()
	})

	it("declines a gift request", async () => {
		await fixture.createApprovedTask()
		const gift = {
			requestId: randomUUID(),
			name: "Ice cream",
			starCost: 10,
			illustration: "softIceCream",
			childId: null,
		} as const
		const { giftId } = await server.callFunction(fixture.parent, "createGift", gift)
		await server.callFunction(fixture.child, "redeemGift", { giftId, revision: 0 })
		await renderApp({ user: fixture.parent, path: "approvals" })
		await pressButton("Decline: Ice cream")

		await pressButton("Decline")

		await screen.findByRole("heading", { name: "You’re all caught up" })
		expect((await fixture.getChild()).starBalance).toBe(10)
	})
})

describe("the Tasks screen", () => {
	it("shows only the sibling's tasks when the first child's arrive last", async () => {
		const sibling = await createTestChild(server, fixture, { name: "Omar Haddad" })
		await fixture.createTask({ title: "Make my bed" })
		await fixture.createTask({ title: "Feed the cat", childIds: [sibling.id] })
		const delayedDeliveries: (() => void)[] = []
		await renderApp({
			user: fixture.parent,
			path: "tasks",
			prepareServices({ backend }) {
				const { subscribeToQuery } = backend
				backend.subscribeToQuery = (query, observer) => {
					const isFirstChildQuery = getActiveFilters(query).some(([, , value]) => value === fixture.child.id)
					if (!isFirstChildQuery) return subscribeToQuery(query, observer)
					return subscribeToQuery(query, {
						...observer,
						onData: (rows) => rows.length > 0 && delayedDeliveries.push(() => observer.onData(rows, false)),
					})
				}
			},
		})
		await screen.findByRole("tab", { name: "Pending, 1" })
		await waitFor(() => expect(delayedDeliveries.length).toBeGreaterThanOrEqual(2))
		await pressRole("radio", "Omar")
		await screen.findByText("Feed the cat")

		await act(async () => delayedDeliveries.forEach((deliverRows) => deliverRows()))

		expect(screen.getByText("Feed the cat")).toBeOnTheScreen()
		expect(screen.queryByText("Make my bed")).toBeNull()
	})

	it("shows a date picked at 00:30 in Riyadh unchanged in New York", async () => {
		const riyadhFixture = await createTaskFixture(
			connectAppServer({ clock: createFakeClock("2027-03-09T21:30:00Z") }),
		)
		await riyadhFixture.createTask({ dueDate: "2027-03-10" })

		await renderApp({
			user: riyadhFixture.parent,
			path: "tasks",
			clock: createFakeClock("2027-03-15T02:00:00Z"),
		})

		expect(await screen.findByText("10 Mar · 10 stars")).toBeOnTheScreen()
	})
})

describe("assignments", () => {
	it("posts homework to the teacher's grade", async () => {
		await renderApp({ user: await createTestStaff(server, fixture.school, ["teacher"]), path: "assignments" })
		await pressButton("New assignment")
		await fillField("Title", "Fractions")

		await pressButton("Post to Grade 4B")

		await screen.findByText("0 of 1 done")
		expect(await fixture.listTasks()).toMatchObject([{ title: "Fractions", source: "school" }])
	})

	it("shows a submission to the teacher live", async () => {
		const { teacher, assignmentId } = await postAssignment()
		await renderApp({ user: teacher, path: `assignments/${assignmentId}` })
		await screen.findByRole("heading", { name: "Not done yet" })

		await fixture.submitTask((await fixture.listTasks())[0]!)

		expect(await screen.findByText("1 of 1 done")).toBeOnTheScreen()
	})
})
