import { addDays, formatDate, getMonthRange } from "@najma/domain"
import { screen } from "@testing-library/react-native"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { createTaskFixture } from "../support/tasks"
import { getMiddayTimeZone } from "../support/timeZones"

const server = connectAppServer()

describe("acceptance check 3: the parent approves a submitted 10-star task", () => {
	async function approveSubmittedTask() {
		const fixture = await createTaskFixture(server, getMiddayTimeZone())
		const task = await fixture.createSubmittedTask()
		await renderApp({ user: fixture.parent, path: "tasks" })
		await screen.findByRole("tab", { name: "Approved, 0" })
		await pressButton("Approve: Make my bed")
		await screen.findByText("Approved: Make my bed")
		return { fixture, task }
	}

	it("stores the approval with its 10 stars", async () => {
		const { fixture, task } = await approveSubmittedTask()

		expect((await fixture.getTask(task)).status).toBe("approved")
		expect((await fixture.getChild()).starBalance).toBe(10)
	})

	it("raises the Approved count by 1", async () => {
		await approveSubmittedTask()

		expect(await screen.findByRole("tab", { name: "Approved, 1" })).toBeOnTheScreen()
	})
})

describe("acceptance check 4: a 20.00 reward is approved while the parent wallet holds 5.00", () => {
	async function approveUnfundedTask() {
		const fixture = await createTaskFixture(server, getMiddayTimeZone())
		await fixture.setParentBalance(500)
		const task = await fixture.createSubmittedTask({ reward: { type: "wallet", amountMinor: 2000 } })
		await renderApp({ user: fixture.parent, path: `tasks/${task.id}` })
		await pressButton("Approve · SAR 20.00")
		await screen.findByRole("heading", { name: "Balance too low: need SAR 15.00 more" })
		return fixture
	}

	it("offers a top-up under the low-balance message", async () => {
		await approveUnfundedTask()

		expect(await screen.findByRole("button", { name: "Top up SAR 15.00" })).toBeOnTheScreen()
	})

	it("changes no balance", async () => {
		const fixture = await approveUnfundedTask()

		expect(await fixture.getParentBalance()).toBe(500)
		expect((await fixture.getChild()).walletMinor).toBe(0)
	})
})

describe("acceptance check 12: picking a day in the month calendar", () => {
	it("lists only the tasks due that day", async () => {
		const fixture = await createTaskFixture(server, getMiddayTimeZone())
		const { dueDate: today } = await fixture.createTask({ title: "Make my bed" })
		const pickedDate = addDays(getMonthRange(today.slice(0, 7)).lastDate, 10)
		await fixture.createTask({ title: "Water the plants", dueDate: pickedDate })
		await fixture.createTask({ title: "Feed the cat", dueDate: addDays(pickedDate, 1) })
		await renderApp({ user: fixture.parent, path: "tasks" })
		await pressButton("Show calendar")
		await pressButton("Next month")

		await pressButton(`${formatDate(pickedDate, "en")}, 0 of 1 done`)

		expect(await screen.findByText("Water the plants")).toBeOnTheScreen()
		expect(screen.queryByText(/Make my bed|Feed the cat/)).toBeNull()
		expect(screen.getByRole("tab", { name: "Pending, 1" })).toBeOnTheScreen()
	})
})
