import { randomUUID } from "node:crypto"
import { certificatesCollection } from "@najma/domain"
import { issueProgressReports } from "../../../functions/src/subscription/issueProgressReports"
import { getProgressFigures } from "../../../functions/src/subscription/progressFigures"
import { postChildWalletEntry } from "../../../functions/src/wallet/ledger"
import { createTestFamily, type TestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"
import {
	activatePlus,
	buildMoneyEntry,
	buildMoneyRequest,
	createFundedFamily,
	createPlusFamily,
	createSavingsGoal,
} from "../../support/wallet"

/** A Tuesday. */
const START_INSTANT = "2025-03-11T07:00:00.000Z"
const MARCH_REPORT_INSTANT = "2025-04-01T12:00:00.000Z"

const server = createTestServer()

beforeEach(() => server.clock.setTime(START_INSTANT))

describe("issueProgressReports", () => {
	function listReports({ child }: TestFamily) {
		return server.listWhere(certificatesCollection, "childId", child.id)
	}

	it("issues one report after the month ends, however often it runs", async () => {
		const fixture = await createPlusFamily(server, { childMinor: 5000 })
		await issueProgressReports(server)
		server.clock.setTime(MARCH_REPORT_INSTANT)
		await issueProgressReports(server)

		await issueProgressReports(server)

		expect(await listReports(fixture)).toMatchObject([
			{ id: `${fixture.child.id}_progress_2025-03`, kind: "report", schoolId: null },
		])
	})

	it("issues none after Najma Plus has ended", async () => {
		const fixture = await createFundedFamily(server, { childMinor: 5000 })
		await activatePlus(server, fixture, 5)
		await issueProgressReports(server)
		server.clock.setTime(MARCH_REPORT_INSTANT)

		await issueProgressReports(server)

		expect(await listReports(fixture)).toEqual([])
	})
})

describe("getProgressFigures", () => {
	it("totals the month's money net of refunds", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 10_000 })
		await server.callFunction(parent, "transferToChild", buildMoneyRequest(child, 5000))
		await createSavingsGoal(server, child, { savedMinor: 1500 })
		await server.database.runTransaction(async (transaction) => {
			await postChildWalletEntry(transaction, child.id, buildMoneyEntry(-1200, "purchase"))
			await postChildWalletEntry(transaction, child.id, buildMoneyEntry(350, "refund"))
		})

		const figures = await getProgressFigures(server.database, child, "2025-03")

		expect(figures).toMatchObject({ receivedMinor: 5000, savedMinor: 1500, spentMinor: 850 })
	})

	it("counts the month's tasks with the stars that they earned", async () => {
		const { parent, child } = await createTestFamily(server)
		const taskIds: string[] = []
		for (const dueDate of ["2025-03-11", "2025-03-31", "2025-04-01"]) {
			const input = { requestId: randomUUID(), childIds: [child.id], title: "Read", dueDate }
			const result = await server.callFunction(parent, "createTask", {
				...input,
				reward: { type: "points", starCount: 10 },
			})
			taskIds.push(...result.taskIds)
		}
		await server.callFunction(parent, "markTaskDone", { taskId: taskIds[0]!, childId: child.id, revision: 0 })

		const figures = await getProgressFigures(server.database, child, "2025-03")

		expect(figures).toMatchObject({ dueTaskCount: 2, approvedTaskCount: 1, earnedStarCount: 10 })
	})

	it("starts the month at midnight in the school's time zone", async () => {
		server.clock.setTime("2025-03-31T21:30:00.000Z")
		const { child } = await createFundedFamily(server, { childMinor: 5000 })

		const figures = await getProgressFigures(server.database, child, "2025-04")

		expect(figures.receivedMinor).toBe(5000)
	})
})
