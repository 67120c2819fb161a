import { randomUUID } from "node:crypto"
import {
	childrenCollection,
	getLocalDate,
	getParentWalletId,
	getTaskReference,
	type OperationInput,
	parentWalletsCollection,
	type Task,
	tasksCollection,
} from "@najma/domain"
import { ONE_PIXEL_PNG_BASE64 } from "../../dev/fakes/samplePhoto"
import { createTestFamily, createTestSchool } from "./builders"
import type { TestServer } from "./server"

export type TaskFields = Partial<OperationInput<"createTask">>

/** Creates a family with task actions bound to it. Each action runs a real handler and returns the stored task. */
export async function createTaskFixture(server: TestServer, timeZone = "Asia/Riyadh") {
	const testFamily = await createTestFamily(server, { school: await createTestSchool(server, { timeZone }) })
	const { family, school, parent, child } = testFamily
	const walletId = getParentWalletId(family.id, school.id)

	function getTask({ id }: { id: string }) {
		return server.database.get(tasksCollection, id)
	}

	/** "Make my bed", due today for 10 stars, unless `fields` differ. */
	function buildTaskInput(fields: TaskFields = {}): OperationInput<"createTask"> {
		return {
			requestId: randomUUID(),
			childIds: [child.id],
			title: "Make my bed",
			dueDate: getLocalDate(server.clock.getNow(), school.timeZone),
			reward: { type: "points", starCount: 10 },
			...fields,
		}
	}

	async function createTask(fields?: TaskFields) {
		const { taskIds } = await server.callFunction(parent, "createTask", buildTaskInput(fields))
		return getTask({ id: taskIds[0]! })
	}

	async function submitTask(task: Task) {
		await server.callFunction({ id: task.childId }, "submitTask", getTaskReference(task))
		return getTask(task)
	}

	async function decideTask(operation: "approveTask" | "rejectTask" | "markTaskDone", task: Task, note = "") {
		await server.callFunction(parent, operation, { ...getTaskReference(task), note })
		return getTask(task)
	}

	async function createSubmittedTask(fields?: TaskFields) {
		return submitTask(await createTask(fields))
	}

	return {
		...testFamily,
		getTask,
		buildTaskInput,
		createTask,
		submitTask,
		decideTask,
		createSubmittedTask,
		createApprovedTask: async (fields?: TaskFields) =>
			decideTask("approveTask", await createSubmittedTask(fields)),
		getChild: () => server.database.get(childrenCollection, child.id),
		async listTasks() {
			const tasks = await server.listWhere(tasksCollection, "familyId", family.id)
			return tasks.sort((first, second) => first.dueDate.localeCompare(second.dueDate))
		},
		getParentBalance: async () => (await server.database.get(parentWalletsCollection, walletId)).balanceMinor,
		setParentBalance: (balanceMinor: number) =>
			server.setDocuments(parentWalletsCollection, [
				{ id: walletId, familyId: family.id, schoolId: school.id, currency: school.currency, balanceMinor },
			]),
		async uploadPhoto(uploader: { id: string } = child) {
			const { url } = await server.callFunction(uploader, "uploadMedia", {
				kind: "taskProof",
				base64: ONE_PIXEL_PNG_BASE64,
			})
			return url
		},
	}
}

export type TaskFixture = Awaited<ReturnType<typeof createTaskFixture>>
