import { certificatesCollection, getTaskReference, type Task, taskSeriesCollection } from "@najma/domain"
import { generateSeriesTasks } from "../../../functions/src/tasks/generateSeriesTasks"
import { refreshDueStreaks } from "../../../functions/src/tasks/streaks"
import { createTestServer } from "../../support/server"
import { createTaskFixture, type TaskFixture } from "../../support/tasks"

const server = createTestServer()
const DAILY = { frequency: "daily" } as const
let fixture: TaskFixture

function setRiyadhTime(localDate: string, localTime = "10:00") {
	server.clock.setTime(`${localDate}T${localTime}:00+03:00`)
}

async function runGenerator(localDate: string) {
	setRiyadhTime(localDate, "00:00")
	await generateSeriesTasks(server)
}

async function listDueDates() {
	return (await fixture.listTasks()).map(({ dueDate }) => dueDate)
}

async function getStreakDayCount() {
	return (await fixture.getChild()).streakDayCount
}

function setSeriesPaused({ seriesId }: Task, isPaused: boolean) {
	return server.callFunction(fixture.parent, "setTaskSeriesPaused", { seriesId: seriesId!, isPaused })
}

function submitTaskOnDate(localDate: string) {
	setRiyadhTime(localDate)
	return fixture.createSubmittedTask()
}

beforeEach(async () => {
	setRiyadhTime("2027-01-31")
	fixture = await createTaskFixture(server)
})

// The generator advances every series in the database, so a leftover one would slow the later tests.
afterEach(() => server.database.deleteWhere(taskSeriesCollection, "childId", fixture.child.id))

describe("generateSeriesTasks", () => {
	it("creates one task when it runs twice just after midnight in Riyadh", async () => {
		await fixture.createTask({ dueDate: "2027-02-28", repeat: { frequency: "weekly", weekdays: [0] } })
		server.clock.setTime("2027-03-06T21:30:00Z")
		await generateSeriesTasks(server)

		await generateSeriesTasks(server)

		expect(await listDueDates()).toEqual(["2027-02-28", "2027-03-07"])
	})

	it("uses the last day of short months for a series on the 31st", async () => {
		await fixture.createTask({ repeat: { frequency: "monthly" } })

		await runGenerator("2027-04-30")

		expect(await listDueDates()).toEqual(["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"])
	})

	it("skips the dates on which a series was paused", async () => {
		const task = await fixture.createTask({ repeat: DAILY })
		await setSeriesPaused(task, true)
		await runGenerator("2027-02-03")

		await setSeriesPaused(task, false)

		expect(await listDueDates()).toEqual(["2027-02-03"])
	})

	it("creates nothing after a series has ended", async () => {
		const { seriesId } = await fixture.createSubmittedTask({ repeat: DAILY })
		await server.callFunction(fixture.parent, "endTaskSeries", { seriesId: seriesId! })

		await runGenerator("2027-02-03")

		expect(await listDueDates()).toEqual(["2027-01-31"])
	})
})

describe("updateTaskSeries", () => {
	function raiseReward({ seriesId }: Task) {
		const input = fixture.buildTaskInput({ dueDate: "2027-01-31", reward: { type: "points", starCount: 25 } })
		return server.callFunction(fixture.parent, "updateTaskSeries", {
			...input,
			seriesId: seriesId!,
			repeat: DAILY,
		})
	}

	it("changes tasks from today on", async () => {
		const task = await fixture.createTask({ repeat: DAILY })
		await runGenerator("2027-02-01")

		await raiseReward(task)

		expect(await fixture.listTasks()).toMatchObject([{ rewardValue: 10 }, { rewardValue: 25 }])
	})

	it("keeps the reward of work that was submitted today", async () => {
		await raiseReward(await fixture.createSubmittedTask({ repeat: DAILY }))

		expect(await fixture.listTasks()).toMatchObject([{ status: "submitted", rewardValue: 10 }])
	})
})

describe("a daily task submitted on Monday at 21:00 and approved on Tuesday at 07:00", () => {
	beforeEach(async () => {
		setRiyadhTime("2027-02-01", "21:00")
		const mondayTask = await fixture.createSubmittedTask({ repeat: DAILY })
		await runGenerator("2027-02-02")
		setRiyadhTime("2027-02-02", "07:00")
		await refreshDueStreaks(server)
		await fixture.decideTask("approveTask", mondayTask)
	})

	it("is paid once", async () => {
		expect((await fixture.getChild()).starBalance).toBe(10)
	})

	it("counts for Monday", async () => {
		expect(await getStreakDayCount()).toBe(1)
	})

	it("leaves Tuesday's task pending", async () => {
		expect((await fixture.listTasks()).at(-1)).toMatchObject({ dueDate: "2027-02-02", status: "pending" })
	})
})

describe("streaks", () => {
	it("spans a weekend with nothing due", async () => {
		setRiyadhTime("2027-03-04")
		await fixture.createSubmittedTask({ repeat: { frequency: "weekly", weekdays: [0, 1, 2, 3, 4] } })
		await runGenerator("2027-03-07")

		await fixture.submitTask((await fixture.listTasks()).at(-1)!)

		expect(await getStreakDayCount()).toBe(2)
	})

	it("spans the end of a month", async () => {
		await submitTaskOnDate("2027-01-31")

		await submitTaskOnDate("2027-02-01")

		expect(await getStreakDayCount()).toBe(2)
	})

	it("holds while today's tasks are still open", async () => {
		await submitTaskOnDate("2027-01-31")
		await fixture.createTask({ dueDate: "2027-02-01" })
		setRiyadhTime("2027-02-01", "23:59")

		await refreshDueStreaks(server)

		expect(await getStreakDayCount()).toBe(1)
	})

	it("ends at the midnight after a missed task", async () => {
		await submitTaskOnDate("2027-01-31")
		await fixture.createTask({ dueDate: "2027-02-01" })
		setRiyadhTime("2027-02-02", "00:00")

		await refreshDueStreaks(server)

		expect(await getStreakDayCount()).toBe(0)
	})

	it("does not count overdue work", async () => {
		const task = await fixture.createTask()
		setRiyadhTime("2027-02-01")

		await fixture.submitTask(task)

		expect(await getStreakDayCount()).toBe(0)
	})

	it("counts work that waited offline overnight", async () => {
		const task = await fixture.createTask()
		setRiyadhTime("2027-02-01")

		await server.callFunction(fixture.child, "submitTask", {
			...getTaskReference(task),
			doneAt: "2027-01-31T18:00:00.000Z",
		})

		expect(await getStreakDayCount()).toBe(1)
	})

	it("drops a day whose task is rejected", async () => {
		await fixture.decideTask("rejectTask", await submitTaskOnDate("2027-01-31"))

		expect(await getStreakDayCount()).toBe(0)
	})

	it("restores a day whose rejected task is sent again the next day", async () => {
		const task = await submitTaskOnDate("2027-01-31")
		setRiyadhTime("2027-02-01")

		await fixture.submitTask(await fixture.decideTask("rejectTask", task))

		expect(await getStreakDayCount()).toBe(1)
	})

	it("issues an achievement on the seventh day", async () => {
		for (const day of [1, 2, 3, 4, 5, 6]) await submitTaskOnDate(`2027-02-0${day}`)

		await submitTaskOnDate("2027-02-07")

		expect(await server.listWhere(certificatesCollection, "childId", fixture.child.id)).toMatchObject([
			{ kind: "achievement" },
		])
	})
})
