import { randomUUID } from "node:crypto"
import { screen, waitFor } from "@testing-library/react-native"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { createTaskFixture, type TaskFixture } from "../support/tasks"
import { getMiddayTimeZone } from "../support/timeZones"

const server = connectAppServer()
const MONEY_TASK = { title: "Wash the car", reward: { type: "wallet", amountMinor: 2000 } } as const
let fixture: TaskFixture

beforeEach(async () => {
	fixture = await createTaskFixture(server, getMiddayTimeZone())
})

describe("approving from the dashboard", () => {
	it("approves a task in 1 tap", async () => {
		await fixture.createSubmittedTask()
		await renderApp({ user: fixture.guardian })

		await pressButton("Approve: Make my bed")

		await screen.findByText("Approved: Make my bed")
		expect((await fixture.getChild()).starBalance).toBe(10)
	})

	it("offers one Approve button for a task submitted today", async () => {
		await fixture.createSubmittedTask()

		await renderApp({ user: fixture.parent })

		await screen.findByText("Waiting for you")
		await screen.findByText("Submitted")
		expect(screen.getAllByRole("button", { name: "Approve: Make my bed" })).toHaveLength(1)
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

		// Not the approval's toast, which the top-up's banner can replace.
		await waitFor(async () =>
			expect(await fixture.getTask(task)).toMatchObject({ status: "approved", note: "Well done!" }),
		)
	})

	it("marks the guardian's notification as read once the parent approves", async () => {
		await fixture.createSubmittedTask()
		await renderApp({ user: fixture.parent })

		await pressButton(/^Approve: /)

		await waitFor(async () =>
			expect(await server.listNotifications(fixture.guardian)).toContainEqual(
				expect.objectContaining({ kind: "taskSubmitted", readAt: expect.any(String) }),
			),
		)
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
	async function openApproveAllSheet() {
		await fixture.createSubmittedTask()
		await fixture.createSubmittedTask(MONEY_TASK)
		await renderApp({ user: fixture.parent, path: "approvals" })
		await pressButton("Approve all tasks")
	}

	it("shows the total before approving all", async () => {
		await openApproveAllSheet()

		expect(await screen.findByText("10 stars + SAR 20.00")).toBeOnTheScreen()
	})

	it("reports the task that approving all could not pay", async () => {
		await openApproveAllSheet()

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
