import { randomUUID } from "node:crypto"
import {
	approvalsCollection,
	certificatesCollection,
	getTaskReference,
	giftsCollection,
	HOUR_MS,
	starTransactionsCollection,
	type Task,
} from "@najma/domain"
import { createTestChild } from "../../support/builders"
import { createTestServer, TEST_NOW } from "../../support/server"
import { createTaskFixture, type TaskFixture } from "../../support/tasks"

const server = createTestServer()
const MONEY_TASK = { reward: { type: "wallet", amountMinor: 2000 } } as const
let fixture: TaskFixture

beforeEach(async () => {
	server.clock.setTime(TEST_NOW)
	fixture = await createTaskFixture(server)
})

function approveTask(caller: { id: string }, task: Task, bonusStars = 0) {
	return server.callFunction(caller, "approveTask", { ...getTaskReference(task), bonusStars })
}

function undoApproval(task: Task) {
	return server.callFunction(fixture.parent, "undoTaskApproval", getTaskReference(task))
}

async function createGift() {
	const input = {
		requestId: randomUUID(),
		name: "Paint set",
		starCost: 10,
		illustration: "artistPalette",
		childId: null,
	} as const
	return (await server.callFunction(fixture.parent, "createGift", input)).giftId
}

describe("approveTask", () => {
	it("credits the reward with its bonus", async () => {
		const task = await fixture.createSubmittedTask()

		await approveTask(fixture.guardian, task, 3)

		expect((await fixture.getChild()).starBalance).toBe(13)
	})

	it("moves the task from the submitted count to the approved count", async () => {
		await fixture.createApprovedTask()

		expect((await fixture.getChild()).taskCounts).toEqual({
			pending: 0,
			submitted: 0,
			approved: 1,
			rejected: 0,
		})
	})

	it("removes the task from the approval queue", async () => {
		await fixture.createApprovedTask()

		expect(await server.listWhere(approvalsCollection, "childId", fixture.child.id)).toEqual([])
	})

	it("notifies the child in both languages", async () => {
		await fixture.createApprovedTask()

		expect(await server.listNotifications(fixture.child)).toContainEqual(
			expect.objectContaining({
				title: { en: "Sara approved your task!", ar: "موافقة من Sara على مهمتك!" },
			}),
		)
	})

	it("issues an achievement for the first approved task", async () => {
		await fixture.createApprovedTask()

		expect(await server.listWhere(certificatesCollection, "childId", fixture.child.id)).toMatchObject([
			{ kind: "achievement" },
		])
	})

	it("credits once when two adults race, one of them twice", async () => {
		const { parent, guardian, child } = fixture
		const task = await fixture.createSubmittedTask()

		await Promise.allSettled([parent, guardian, parent].map((adult) => approveTask(adult, task)))

		expect((await fixture.getChild()).starBalance).toBe(10)
		expect(await server.listWhere(starTransactionsCollection, "childId", child.id)).toHaveLength(1)
	})

	it("tells the second adult who approved first", async () => {
		const task = await fixture.createSubmittedTask()
		await approveTask(fixture.parent, task)

		await expect(approveTask(fixture.guardian, task)).rejects.toMatchObject({
			code: "task-already-approved",
			details: { name: "Sara" },
		})
	})

	it("ignores a retry that arrives after an undo", async () => {
		const task = await fixture.createSubmittedTask()
		await undoApproval(await fixture.decideTask("approveTask", task))

		await approveTask(fixture.parent, task)

		expect((await fixture.getChild()).starBalance).toBe(0)
	})

	it("pays a money reward from the parent wallet", async () => {
		await fixture.setParentBalance(5000)

		await fixture.createApprovedTask(MONEY_TASK)

		expect((await fixture.getChild()).walletMinor).toBe(2000)
		expect(await fixture.getParentBalance()).toBe(3000)
	})

	it("leaves the task submitted when the parent balance is insufficient", async () => {
		await fixture.setParentBalance(500)
		const task = await fixture.createSubmittedTask(MONEY_TASK)

		await expect(approveTask(fixture.parent, task)).rejects.toMatchObject({
			code: "insufficient-balance",
			details: { shortfallMinor: 1500 },
		})

		expect(await fixture.getTask(task)).toEqual(task)
	})

	it("grants a gift reward", async () => {
		const giftId = await createGift()

		await fixture.createApprovedTask({ reward: { type: "gift", giftId } })

		expect((await server.database.get(giftsCollection, giftId)).status).toBe("granted")
	})

	it("refuses a task that was not submitted", async () => {
		await expect(approveTask(fixture.parent, await fixture.createTask())).rejects.toMatchObject({
			code: "task-changed",
		})
	})

	it("refuses a child", async () => {
		await expect(approveTask(fixture.child, await fixture.createSubmittedTask())).rejects.toMatchObject({
			code: "permission-denied",
		})
	})

	it("refuses to credit a sibling", async () => {
		const sibling = await createTestChild(server, fixture)
		const task = await fixture.createSubmittedTask()

		await expect(approveTask(fixture.parent, { ...task, childId: sibling.id })).rejects.toMatchObject({
			code: "not-found",
		})
	})

	it.each([-1, 1.5, 21])("refuses a bonus of %d stars", async (bonusStars) => {
		await expect(
			approveTask(fixture.parent, await fixture.createSubmittedTask(), bonusStars),
		).rejects.toMatchObject({ code: "invalid-input" })
	})
})

describe("approveTasks", () => {
	it("continues past a task that the wallet cannot cover", async () => {
		const moneyTask = await fixture.createSubmittedTask(MONEY_TASK)
		const starTask = await fixture.createSubmittedTask()

		const { failures } = await server.callFunction(fixture.parent, "approveTasks", {
			tasks: [moneyTask, starTask].map(getTaskReference),
		})

		expect(failures).toMatchObject([{ taskId: moneyTask.id, code: "insufficient-balance" }])
		expect((await fixture.getTask(starTask)).status).toBe("approved")
	})
})

describe("markTaskDone", () => {
	it("pays a task that the child never submitted", async () => {
		const task = await fixture.createTask()

		await server.callFunction(fixture.guardian, "markTaskDone", getTaskReference(task))

		expect((await fixture.getChild()).starBalance).toBe(10)
	})

	it("refuses a guardian when the reward is money", async () => {
		const task = await fixture.createTask(MONEY_TASK)

		await expect(
			server.callFunction(fixture.guardian, "markTaskDone", getTaskReference(task)),
		).rejects.toMatchObject({ code: "owner-only" })
	})
})

describe("undoTaskApproval", () => {
	it("reverses the stars with their bonus", async () => {
		const task = await fixture.createSubmittedTask()
		await approveTask(fixture.parent, task, 3)

		await undoApproval(await fixture.getTask(task))

		expect((await fixture.getChild()).starBalance).toBe(0)
	})

	it("returns the task to the queue at its new revision", async () => {
		const task = await fixture.createApprovedTask()

		await undoApproval(task)

		expect(await server.listWhere(approvalsCollection, "childId", fixture.child.id)).toMatchObject([
			{ refId: task.id, revision: 3, starCount: 10 },
		])
	})

	it("returns a money reward to the parent wallet", async () => {
		await fixture.setParentBalance(5000)

		await undoApproval(await fixture.createApprovedTask(MONEY_TASK))

		expect((await fixture.getChild()).walletMinor).toBe(0)
		expect(await fixture.getParentBalance()).toBe(5000)
	})

	it("reserves a gift again", async () => {
		const giftId = await createGift()

		await undoApproval(await fixture.createApprovedTask({ reward: { type: "gift", giftId } }))

		expect((await server.database.get(giftsCollection, giftId)).status).toBe("reserved")
	})

	it("refuses once the child has spent the stars", async () => {
		const task = await fixture.createApprovedTask()
		await server.callFunction(fixture.child, "redeemGift", { giftId: await createGift(), revision: 0 })

		await expect(undoApproval(task)).rejects.toMatchObject({ code: "task-reward-spent" })

		expect((await fixture.getChild()).starBalance).toBe(0)
	})

	it("refuses after an hour", async () => {
		const task = await fixture.createApprovedTask()
		server.clock.advanceTime(HOUR_MS + 1)

		await expect(undoApproval(task)).rejects.toMatchObject({ code: "task-undo-expired" })
	})
})

describe("a gift reward before approval", () => {
	it("cannot be promised for a second task", async () => {
		const reward = { type: "gift", giftId: await createGift() } as const
		await fixture.createTask({ reward })

		await expect(fixture.createTask({ reward })).rejects.toMatchObject({ code: "gift-unavailable" })
	})

	it("stays reserved through an edit that keeps it", async () => {
		const reward = { type: "gift", giftId: await createGift() } as const
		const task = await fixture.createTask({ reward })

		await server.callFunction(fixture.parent, "updateTask", {
			...task,
			taskId: task.id,
			title: "Tidy up",
			reward,
		})

		expect((await server.database.get(giftsCollection, reward.giftId)).status).toBe("reserved")
	})

	it("is released when its task is deleted", async () => {
		const giftId = await createGift()
		const task = await fixture.createTask({ reward: { type: "gift", giftId } })

		await server.callFunction(fixture.parent, "deleteTask", { taskId: task.id })

		expect((await server.database.get(giftsCollection, giftId)).status).toBe("available")
	})
})
