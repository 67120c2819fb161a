import {
	OPEN_TASK_STATUSES,
	queryApprovals,
	queryApprovedTaskHistory,
	queryAssignments,
	queryDayTasks,
	queryOpenSchoolTasks,
	queryPastTasks,
	querySubmittedTasksInMonth,
	queryTaskBacklog,
	queryTaskMonth,
	queryTaskSeries,
	queryUncelebratedTasks,
	queryUpcomingTasks,
} from "@najma/domain"
import { doc, updateDoc } from "firebase/firestore"
import { CHILD_SCOPE, createRulesFixture } from "../support/rules"

const rules = createRulesFixture()
const TODAY = "2027-03-09"

describe("documents", () => {
	it.each([
		["tasks/1", CHILD_SCOPE, ["parent", "guardian", "child"]],
		["taskSeries/1", CHILD_SCOPE, ["parent", "guardian", "child"]],
		["taskMonths/1", CHILD_SCOPE, ["parent", "guardian"]],
		["approvals/task", { ...CHILD_SCOPE, kind: "task" }, ["parent", "guardian"]],
		["approvals/purchase", { ...CHILD_SCOPE, kind: "purchase" }, ["parent"]],
		["assignments/1", { schoolId: "school", grade: "4B" }, ["admin", "teacher"]],
		["streakRefreshes/child", CHILD_SCOPE, []],
	])("limits the readers of %s", async (path, data, expectedReaders) => {
		expect(await rules.listReaders(path, data)).toEqual(expectedReaders)
	})

	it.each(["tasks", "taskSeries", "taskMonths", "approvals", "assignments", "streakRefreshes"])(
		"lets no client write %s",
		async (collectionName) => {
			expect(await rules.listWriters(`${collectionName}/1`, CHILD_SCOPE)).toEqual([])
		},
	)

	it("lets no client write a task's status", async () => {
		await rules.seedDocuments({ "tasks/1": { ...CHILD_SCOPE, status: "submitted" } })

		expect(
			await rules.listAllowedActors((firestore) =>
				updateDoc(doc(firestore, "tasks/1"), { status: "approved" }),
			),
		).toEqual([])
	})
})

describe("queries", () => {
	it.each([
		["one day", queryDayTasks("family", "child", TODAY)],
		["the backlog", queryTaskBacklog("family", "child", "pending")],
		["the history", queryApprovedTaskHistory("family", "child")],
		["a month", querySubmittedTasksInMonth("family", "child", "2027-03-01", "2027-03-31")],
		["later days", queryUpcomingTasks("family", "child", TODAY)],
		["earlier days", queryPastTasks("family", "child", TODAY, OPEN_TASK_STATUSES)],
		["the school", queryOpenSchoolTasks("family", "child")],
		["the celebration", queryUncelebratedTasks("family", "child", TODAY)],
	])("limits the tasks of %s to the child's adults and the child", async (_description, query) => {
		expect(await rules.listQueryReaders(query)).toEqual(["parent", "guardian", "child"])
	})

	it("limits series to the child's adults and the child", async () => {
		expect(await rules.listQueryReaders(queryTaskSeries("family", "child"))).toEqual([
			"parent",
			"guardian",
			"child",
		])
	})

	it("limits a month summary to the family's adults", async () => {
		expect(await rules.listQueryReaders(queryTaskMonth("family", "child", "2027-03"))).toEqual([
			"parent",
			"guardian",
		])
	})

	it("limits the whole queue to the owner", async () => {
		expect(await rules.listQueryReaders(queryApprovals("family", null))).toEqual(["parent"])
	})

	it("limits the queue's tasks to the family's adults", async () => {
		expect(await rules.listQueryReaders(queryApprovals("family", "task"))).toEqual(["parent", "guardian"])
	})

	it("limits assignments to the staff who manage the grade", async () => {
		expect(await rules.listQueryReaders(queryAssignments("school", "4B"))).toEqual(["admin", "teacher"])
	})
})
