import { getRequestDocumentId } from "@najma/domain"
import { uploadTestPhoto } from "../../../support/familyBuilders"
import { TEST_TODAY, type TestServer } from "../../../support/server"
import {
	ADULT_RULE,
	ADULTS,
	CHILD_RULE,
	defineAreaAccess,
	GRADE_NAME,
	GRADE_STAFF,
	GRADE_STAFF_RULE,
} from "../accessRow"
import type { Accounts } from "../accounts"

const FIELDS = {
	title: "Make the bed",
	instructions: "Before school",
	illustration: "bed",
	dueDate: TEST_TODAY,
} as const
const TASK = { ...FIELDS, reward: { type: "points", starCount: 10 } } as const
const SERIES = { ...TASK, repeat: { frequency: "weekly" as const, weekdays: [2] } }
const DECISION = { note: "Well done", bonusStars: 2 }

async function createRecords(server: TestServer, { parent, child, teacher, childId }: Accounts) {
	async function createTask(requestId: string) {
		const { taskIds } = await server.callFunction(parent, "createTask", {
			...TASK,
			requestId,
			childIds: [childId],
		})
		return { taskId: String(taskIds[0]), childId, revision: 0 }
	}

	const submittedTask = await createTask("submitted")
	await server.callFunction(child, "submitTask", submittedTask)
	const approvedTask = await createTask("approved")
	await server.callFunction(parent, "markTaskDone", approvedTask)
	await server.callFunction(parent, "createTask", { ...SERIES, requestId: "series", childIds: [childId] })
	return {
		openTask: await createTask("open"),
		submittedTask: { ...submittedTask, revision: 1 },
		approvedTask: { ...approvedTask, revision: 1 },
		seriesId: `${getRequestDocumentId(parent.id, "series")}_${childId}`,
		proofUrl: await uploadTestPhoto(server, child, "taskProof"),
		assignment: await server.callFunction(teacher, "createAssignment", {
			...FIELDS,
			requestId: "assignment",
			grade: "4B",
		}),
	}
}

const FOREIGN_TASK_SKIPPED = {
	otherSchool: "succeeded",
	otherFamily: "succeeded",
	sibling: "succeeded",
} as const

export const tasksAccess = defineAreaAccess("tasks", createRecords, {
	createTask: {
		...ADULT_RULE,
		buildInput: ({ childId }) => ({ ...SERIES, requestId: "new", childIds: [childId] }),
	},
	updateTask: { ...ADULT_RULE, buildInput: ({ openTask }) => ({ ...TASK, taskId: openTask.taskId }) },
	setTaskReward: {
		...ADULT_RULE,
		buildInput: ({ openTask }) => ({ taskId: openTask.taskId, reward: { type: "wallet", amountMinor: 500 } }),
	},
	deleteTask: { ...ADULT_RULE, buildInput: ({ openTask }) => ({ taskId: openTask.taskId }) },
	updateTaskSeries: { ...ADULT_RULE, buildInput: ({ seriesId }) => ({ ...SERIES, seriesId }) },
	setTaskSeriesPaused: { ...ADULT_RULE, buildInput: ({ seriesId }) => ({ seriesId, isPaused: true }) },
	endTaskSeries: { ...ADULT_RULE, buildInput: ({ seriesId }) => ({ seriesId }) },
	submitTask: {
		...CHILD_RULE,
		buildInput: ({ openTask }) => ({ ...openTask, doneAt: "2027-03-09T06:00:00.000Z" }),
	},
	attachTaskProof: {
		...CHILD_RULE,
		buildInput: ({ submittedTask, proofUrl }) => ({ ...submittedTask, proofUrl }),
	},
	withdrawTask: { ...CHILD_RULE, buildInput: ({ submittedTask }) => submittedTask },
	markTasksCelebrated: {
		roles: ["child"],
		outsiders: FOREIGN_TASK_SKIPPED,
		buildInput: ({ approvedTask }) => ({ tasks: [approvedTask] }),
	},
	approveTask: { ...ADULT_RULE, buildInput: ({ submittedTask }) => ({ ...submittedTask, ...DECISION }) },
	// A foreign task is listed in the result's `failures`.
	approveTasks: {
		roles: ADULTS,
		outsiders: FOREIGN_TASK_SKIPPED,
		buildInput: ({ submittedTask }) => ({ tasks: [submittedTask] }),
	},
	markTaskDone: { ...ADULT_RULE, buildInput: ({ openTask }) => ({ ...openTask, ...DECISION }) },
	rejectTask: { ...ADULT_RULE, buildInput: ({ submittedTask }) => ({ ...submittedTask, note: "Try again" }) },
	undoTaskApproval: { ...ADULT_RULE, buildInput: ({ approvedTask }) => approvedTask },
	createAssignment: {
		roles: GRADE_STAFF,
		outsiders: GRADE_NAME,
		buildInput: () => ({ ...FIELDS, requestId: "new", grade: "4B" }),
	},
	updateAssignment: { ...GRADE_STAFF_RULE, buildInput: ({ assignment }) => ({ ...FIELDS, ...assignment }) },
	deleteAssignment: { ...GRADE_STAFF_RULE, buildInput: ({ assignment }) => assignment },
})
