import { randomUUID } from "node:crypto"
import {
	approvalsCollection,
	assignmentsCollection,
	type Child,
	childrenCollection,
	DAY_MS,
	type StaffUser,
	tasksCollection,
} from "@najma/domain"
import { leaveSchool, requestEnrollment } from "../../../functions/src/school/enrollment"
import { createTestChild, createTestStaff } from "../../support/builders"
import { createTestServer, TEST_NOW, TEST_TODAY } from "../../support/server"
import { createTaskFixture, type TaskFixture } from "../../support/tasks"

const server = createTestServer()
let fixture: TaskFixture

beforeEach(async () => {
	server.clock.setTime(TEST_NOW)
	fixture = await createTaskFixture(server)
})

async function postAssignment() {
	const teacher = await createTestStaff(server, fixture.school, ["teacher"])
	const input = { requestId: randomUUID(), grade: "4B", title: "Fractions", dueDate: TEST_TODAY }
	const { assignmentId } = await server.callFunction(teacher, "createAssignment", input)
	return { teacher, assignmentId, task: await fixture.getTask({ id: `${assignmentId}_${fixture.child.id}` }) }
}

describe("assignments", () => {
	it("creates an unrewarded task only for the grade's students", async () => {
		await createTestChild(server, fixture, { grade: "5A" })

		await postAssignment()

		expect(await fixture.listTasks()).toMatchObject([
			{ childId: fixture.child.id, source: "school", rewardValue: 0 },
		])
	})

	it("records who has done the work", async () => {
		const { assignmentId, task } = await postAssignment()

		await fixture.submitTask(task)

		expect((await server.database.get(assignmentsCollection, assignmentId)).doneChildIds).toEqual([
			fixture.child.id,
		])
	})

	it("keeps the family's reward through the teacher's edit", async () => {
		const { teacher, assignmentId, task } = await postAssignment()
		await server.callFunction(fixture.parent, "setTaskReward", {
			taskId: task.id,
			reward: { type: "points", starCount: 7 },
		})

		await server.callFunction(teacher, "updateAssignment", {
			assignmentId,
			title: "Decimals",
			dueDate: "2027-03-11",
		})

		expect(await fixture.getTask(task)).toMatchObject({
			title: "Decimals",
			dueDate: "2027-03-11",
			rewardValue: 7,
		})
	})

	it("refuses a parent's deletion of a school task", async () => {
		const { task } = await postAssignment()

		await expect(
			server.callFunction(fixture.parent, "deleteTask", { taskId: task.id }),
		).rejects.toMatchObject({ code: "task-from-school" })
	})

	it("keeps only done work when the teacher deletes the assignment", async () => {
		await createTestChild(server, fixture)
		const { teacher, assignmentId, task } = await postAssignment()
		await fixture.submitTask(task)

		await server.callFunction(teacher, "deleteAssignment", { assignmentId })

		expect(await fixture.listTasks()).toMatchObject([{ id: task.id, status: "submitted" }])
	})
})

describe("a change of the grade's roster", () => {
	let admin: StaffUser

	beforeEach(async () => {
		admin = await createTestStaff(server, fixture.school, ["admin"])
	})

	function moveStudent({ id }: Child, grade: string) {
		return server.callFunction(admin, "moveStudents", { childIds: [id], grade })
	}

	async function enrollChild({ id }: Child) {
		await server.database.runTransaction((transaction) =>
			requestEnrollment(transaction, id, fixture.school, "4B"),
		)
		await server.callFunction(admin, "confirmEnrollment", { childId: id })
	}

	function listChildTasks({ id }: Child) {
		return server.listWhere(tasksCollection, "childId", id)
	}

	it("gives a newly enrolled student the assignment that is due today", async () => {
		const { assignmentId } = await postAssignment()
		const sibling = await createTestChild(server, fixture, { enrollmentStatus: "pending" })

		await enrollChild(sibling)

		expect(await listChildTasks(sibling)).toMatchObject([
			{ assignmentId, title: "Fractions", status: "pending" },
		])
	})

	it("gives a newly enrolled student no overdue assignment", async () => {
		await postAssignment()
		const sibling = await createTestChild(server, fixture, { enrollmentStatus: "pending" })
		server.clock.advanceTime(DAY_MS)

		await enrollChild(sibling)

		expect(await listChildTasks(sibling)).toEqual([])
	})

	it("gives a newly enrolled student an overdue assignment once it is extended", async () => {
		const { teacher, assignmentId } = await postAssignment()
		const sibling = await createTestChild(server, fixture, { enrollmentStatus: "pending" })
		server.clock.advanceTime(DAY_MS)
		await enrollChild(sibling)

		await server.callFunction(teacher, "updateAssignment", {
			assignmentId,
			title: "Fractions",
			dueDate: "2027-03-11",
		})

		expect(await listChildTasks(sibling)).toMatchObject([{ assignmentId, dueDate: "2027-03-11" }])
	})

	it("gives a moved student one task when the move is retried", async () => {
		await postAssignment()
		const sibling = await createTestChild(server, fixture, { grade: "5A" })

		await moveStudent(sibling, "4B")
		await moveStudent(sibling, "4B")

		expect((await server.database.get(childrenCollection, sibling.id)).taskCounts.pending).toBe(1)
	})

	it("adds a moved student to the assignment's list", async () => {
		const { assignmentId } = await postAssignment()
		const sibling = await createTestChild(server, fixture, { grade: "5A" })

		await moveStudent(sibling, "4B")

		expect((await server.database.get(assignmentsCollection, assignmentId)).childIds).toEqual([
			fixture.child.id,
			sibling.id,
		])
	})

	it("keeps a moved student's pending homework from the previous grade", async () => {
		const { task } = await postAssignment()

		await moveStudent(fixture.child, "5A")

		expect(await listChildTasks(fixture.child)).toEqual([task])
	})

	it("keeps the submission of a student who is enrolled again", async () => {
		await fixture.submitTask((await postAssignment()).task)
		await server.callFunction(admin, "withdrawStudent", { childId: fixture.child.id })

		await enrollChild(fixture.child)

		expect(await listChildTasks(fixture.child)).toMatchObject([{ status: "submitted" }])
	})
})

describe("leaving the school", () => {
	it("cancels a queued money reward when the child leaves the school", async () => {
		const task = await fixture.createSubmittedTask({ reward: { type: "wallet", amountMinor: 2000 } })

		await server.database.runTransaction((transaction) => leaveSchool(transaction, fixture.child.id))

		expect(await fixture.getTask(task)).toMatchObject({ rewardType: "points", rewardValue: 0 })
		expect(await server.listWhere(approvalsCollection, "refId", task.id)).toMatchObject([{ amountMinor: 0 }])
	})

	it("deletes pending homework when the child leaves the school", async () => {
		await postAssignment()

		await server.database.runTransaction((transaction) => leaveSchool(transaction, fixture.child.id))

		expect(await fixture.listTasks()).toEqual([])
	})
})
