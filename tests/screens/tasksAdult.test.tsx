import { addDays, formatDate, getActiveFilters, getMonthRange, tasksCollection } from "@najma/domain"
import { act, screen, waitFor } from "@testing-library/react-native"
import { createFakeClock } from "../../dev/fakes/fakeClock"
import { createTestChild, createTestStaff } from "../support/builders"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { createTaskFixture, type TaskFixture } from "../support/tasks"
import { getMiddayTimeZone } from "../support/timeZones"

// The device's time zone is America/New_York in every test, whatever the school's is.
jest.mock("expo-localization", () => ({
	...jest.requireActual("expo-localization"),
	getCalendars: () => [{ timeZone: "America/New_York" }],
}))

const server = connectAppServer()
let fixture: TaskFixture

beforeEach(async () => {
	fixture = await createTaskFixture(server, getMiddayTimeZone())
})

async function postAssignment(title = "Fractions") {
	const teacher = await createTestStaff(server, fixture.school, ["teacher"])
	const { assignmentId } = await server.callFunction(teacher, "createAssignment", {
		...fixture.buildTaskInput({ title }),
		grade: "4B",
	})
	return { teacher, assignmentId }
}

describe("the task form", () => {
	it("creates a task from a template in 4 taps from home", async () => {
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

	it("offers a guardian no assignment that has a money reward", async () => {
		await postAssignment()
		const [task] = await fixture.listTasks()
		await server.callFunction(fixture.parent, "setTaskReward", {
			taskId: task!.id,
			reward: { type: "wallet", amountMinor: 500 },
		})
		await postAssignment("Spelling")
		await renderApp({ user: fixture.guardian, path: "new-task" })

		await pressButton("School assignment (optional)")

		await screen.findByRole("radio", { name: "Spelling" })
		expect(screen.queryByRole("radio", { name: "Fractions" })).toBeNull()
	})

	it("updates an unedited field when the stored task changes", async () => {
		const task = await fixture.createTask()
		await renderApp({ user: fixture.parent, path: `tasks/${task.id}/edit` })
		await screen.findByDisplayValue("Make my bed")

		await server.updateDocument(tasksCollection, task.id, { title: "Tidy my room" })

		expect(await screen.findByDisplayValue("Tidy my room")).toBeOnTheScreen()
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

	it("counts a repeating task in the summary of a later date", async () => {
		const { dueDate: today } = await fixture.createTask({ repeat: { frequency: "daily" } })
		const laterDate = addDays(getMonthRange(today.slice(0, 7)).lastDate, 10)
		await renderApp({ user: fixture.parent, path: "tasks" })
		await pressButton("Show calendar")
		await pressButton("Next month")

		await pressButton(`${formatDate(laterDate, "en")}, 0 of 1 done`)

		expect(await screen.findByRole("heading", { name: /^10 .+ · 0 of 1 done$/ })).toBeOnTheScreen()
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
