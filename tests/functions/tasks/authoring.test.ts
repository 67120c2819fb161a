import {
	approvalsCollection,
	getTaskReference,
	mediaRecordsCollection,
	type Task,
	taskMonthsCollection,
} from "@najma/domain"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import { createTestChild, createTestFamily } from "../../support/builders"
import { createTestServer, TEST_TODAY } from "../../support/server"
import { createTaskFixture, type TaskFields, type TaskFixture } from "../../support/tasks"

const server = createTestServer()
let fixture: TaskFixture

beforeEach(async () => {
	fixture = await createTaskFixture(server)
})

async function attachPhoto(task: Task, revision: number) {
	const proofUrl = await fixture.uploadPhoto()
	await server.callFunction(fixture.child, "attachTaskProof", {
		...getTaskReference(task),
		revision,
		proofUrl,
	})
	return proofUrl
}

function listChildMedia() {
	return server.listWhere(mediaRecordsCollection, "ownerId", fixture.child.id)
}

describe("createTask", () => {
	it("creates one task for each child", async () => {
		const sibling = await createTestChild(server, fixture)

		await fixture.createTask({ childIds: [fixture.child.id, sibling.id] })

		expect(new Set((await fixture.listTasks()).map(({ childId }) => childId))).toEqual(
			new Set([fixture.child.id, sibling.id]),
		)
	})

	it("counts a retried request once", async () => {
		await fixture.createTask({ requestId: "request-1" })

		await fixture.createTask({ requestId: "request-1" })

		expect((await fixture.getChild()).taskCounts.pending).toBe(1)
	})

	it.each<[string, TaskFields, string]>([
		["zero stars", { reward: { type: "points", starCount: 0 } }, "invalid-input"],
		["negative stars", { reward: { type: "points", starCount: -5 } }, "invalid-input"],
		["a zero amount", { reward: { type: "wallet", amountMinor: 0 } }, "invalid-input"],
		["a negative amount", { reward: { type: "wallet", amountMinor: -500 } }, "invalid-input"],
		["an over-precise amount", { reward: { type: "wallet", amountMinor: 100.5 } }, "invalid-input"],
		["a huge amount", { reward: { type: "wallet", amountMinor: 1e15 } }, "invalid-input"],
		["a blank title", { title: "  " }, "invalid-input"],
		["a 121-character title", { title: "a".repeat(121) }, "invalid-input"],
		["a date that does not exist", { dueDate: "2027-04-31" }, "invalid-input"],
		["a past date", { dueDate: "2027-03-08" }, "task-date-past"],
		["a date years ahead", { dueDate: "2031-03-09" }, "task-date-too-far"],
		["a repeat on no weekday", { repeat: { frequency: "weekly", weekdays: [] } }, "invalid-input"],
		[
			"a repeating gift",
			{ repeat: { frequency: "daily" }, reward: { type: "gift", giftId: "gift" } },
			"task-gift-shared",
		],
	])("refuses %s", async (_description, fields, expectedCode) => {
		await expect(fixture.createTask(fields)).rejects.toMatchObject({ code: expectedCode })

		expect(await fixture.listTasks()).toEqual([])
	})

	it("creates nothing when one child is another family's", async () => {
		const otherFamily = await createTestFamily(server)

		await expect(
			fixture.createTask({ childIds: [fixture.child.id, otherFamily.child.id] }),
		).rejects.toMatchObject({ code: "not-found" })

		expect(await fixture.listTasks()).toEqual([])
	})

	it("refuses a guardian's money reward", async () => {
		const input = fixture.buildTaskInput({ reward: { type: "wallet", amountMinor: 500 } })

		await expect(server.callFunction(fixture.guardian, "createTask", input)).rejects.toMatchObject({
			code: "owner-only",
		})
	})

	it("refuses one amount for children with different currencies", async () => {
		const sibling = await createTestChild(server, fixture, { currency: "KWD" })

		await expect(
			fixture.createTask({
				childIds: [fixture.child.id, sibling.id],
				reward: { type: "wallet", amountMinor: 500 },
			}),
		).rejects.toMatchObject({ code: "task-currency-mismatch" })
	})

	it("refuses a 51st task on one day", async () => {
		await fixture.createTask()
		await server.updateDocument(taskMonthsCollection, `${fixture.child.id}_2027-03`, {
			countsByDate: { [TEST_TODAY]: { taskCount: 50, doneCount: 0, onTimeCount: 0 } },
		})

		await expect(fixture.createTask()).rejects.toMatchObject({
			code: "task-day-full",
			details: { limit: 50 },
		})
	})
})

describe("editing a task", () => {
	it("moves the calendar's count with the due date", async () => {
		const task = await fixture.createTask()

		await server.callFunction(fixture.parent, "updateTask", {
			...fixture.buildTaskInput({ dueDate: "2027-03-11" }),
			taskId: task.id,
		})

		expect(await server.listWhere(taskMonthsCollection, "childId", fixture.child.id)).toMatchObject([
			{ countsByDate: { "2027-03-09": { taskCount: 0 }, "2027-03-11": { taskCount: 1 } } },
		])
	})

	it("refuses to change the reward of a submitted task", async () => {
		const task = await fixture.createSubmittedTask()

		await expect(
			server.callFunction(fixture.parent, "setTaskReward", { taskId: task.id, reward: { type: "none" } }),
		).rejects.toMatchObject({ code: "task-locked" })
	})

	it("deletes the photos with the task", async () => {
		const task = await fixture.createTask()
		await attachPhoto(task, 1)

		await server.callFunction(fixture.parent, "deleteTask", { taskId: task.id })

		expect(await listChildMedia()).toEqual([])
	})
})

describe("submitTask", () => {
	it.each(["parent", "guardian"] as const)("notifies the %s", async (role) => {
		await fixture.createSubmittedTask()

		expect(await server.listNotifications(fixture[role])).toMatchObject([
			{ title: { en: "Layla finished a task" } },
		])
	})

	it("keeps every attempt of a resubmitted task", async () => {
		const rejectedTask = await fixture.decideTask(
			"rejectTask",
			await fixture.createSubmittedTask(),
			"Try again",
		)

		const { events } = await fixture.submitTask(rejectedTask)

		expect(events).toMatchObject([
			{ type: "submitted" },
			{ type: "rejected", actorName: "Sara", note: "Try again" },
			{ type: "submitted" },
		])
	})

	it("ignores a retry that arrives after the rejection", async () => {
		const task = await fixture.createTask()
		await fixture.decideTask("rejectTask", await fixture.submitTask(task))

		expect((await fixture.submitTask(task)).status).toBe("rejected")
	})
})

describe("withdrawTask", () => {
	it("removes the task from the approval queue", async () => {
		await server.callFunction(
			fixture.child,
			"withdrawTask",
			getTaskReference(await fixture.createSubmittedTask()),
		)

		expect(await server.listWhere(approvalsCollection, "childId", fixture.child.id)).toEqual([])
	})

	it("deletes the attempt's photo", async () => {
		const task = await fixture.createSubmittedTask()
		await attachPhoto(task, 1)

		await server.callFunction(fixture.child, "withdrawTask", getTaskReference(task))

		expect(await listChildMedia()).toEqual([])
	})
})

describe("attachTaskProof", () => {
	it("keeps a photo that arrives before the submission", async () => {
		const task = await fixture.createTask()
		const proofUrl = await attachPhoto(task, 1)

		expect(await fixture.submitTask(task)).toMatchObject({ proofUrl })
	})

	it("keeps a photo that arrives after the approval", async () => {
		const task = await fixture.createApprovedTask()

		const proofUrl = await attachPhoto(task, 1)

		expect(await fixture.getTask(task)).toMatchObject({ status: "approved", proofUrl })
	})

	it("stores a photo that arrives after a rejection under the rejected attempt", async () => {
		const task = await fixture.decideTask("rejectTask", await fixture.createSubmittedTask())

		const url = await attachPhoto(task, 1)

		expect(await fixture.getTask(task)).toMatchObject({ proofUrl: null, proofs: [{ revision: 1, url }] })
	})

	it("refuses another user's upload", async () => {
		const task = await fixture.createSubmittedTask()
		const proofUrl = await fixture.uploadPhoto(fixture.parent)

		await expect(
			server.callFunction(fixture.child, "attachTaskProof", { ...getTaskReference(task), proofUrl }),
		).rejects.toMatchObject({ code: "not-found" })
	})
})

describe("deleting a member", () => {
	it("leaves no record of a deleted child", async () => {
		await attachPhoto(await fixture.createSubmittedTask(), 1)

		await runLifecycleHooks("onChildDelete", server, fixture.child)

		expect(await fixture.listTasks()).toEqual([])
		expect(await server.listWhere(approvalsCollection, "childId", fixture.child.id)).toEqual([])
		expect(await listChildMedia()).toEqual([])
	})

	it("anonymises the decisions of a deleted adult", async () => {
		const task = await fixture.decideTask("rejectTask", await fixture.createSubmittedTask(), "Try again")

		await runLifecycleHooks("onUserDelete", server, fixture.parent)

		expect(JSON.stringify(await fixture.getTask(task))).not.toMatch(/Sara|Try again/)
	})
})
