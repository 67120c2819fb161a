import { certificatesCollection, certificateSummariesCollection, type Child } from "@najma/domain"
import { awardAchievement } from "../../../functions/src/certificates/awardAchievement"
import { issueProgressReport } from "../../../functions/src/certificates/issueProgressReport"
import { createTestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"

const server = createTestServer()

function sendEvent(child: Child, event: Parameters<typeof awardAchievement>[2]) {
	return server.database.runTransaction((transaction) => awardAchievement(transaction, child, event))
}

function listDocuments(child: Child) {
	return server.listWhere(certificatesCollection, "childId", child.id)
}

describe("awardAchievement", () => {
	it.each([
		[{ type: "tasks", previousCount: 9, count: 10 }, "Ten tasks finished and approved. What a start!"],
		[{ type: "streak", previousCount: 5, count: 9 }, "Every task done, seven days running."],
		[
			{ type: "goal", goalId: "zoo", title: "Zoo trip", targetStars: 200 },
			"For collecting 200 stars and reaching the goal “Zoo trip”.",
		],
		[
			{ type: "savings", goalId: "bike", title: "Bike", targetMinor: 25_000 },
			"For patiently saving SAR\u00a0250.00 toward “Bike”.",
		],
	] as const)("issues a family achievement for %j", async (event, expectedCitation) => {
		const { child } = await createTestFamily(server)

		await sendEvent(child, event)

		expect(await listDocuments(child)).toMatchObject([
			{ kind: "achievement", schoolId: null, body: { text: { en: expectedCitation } } },
		])
	})

	it("awards a milestone once when it is crossed again after an undo", async () => {
		const { child } = await createTestFamily(server)
		await sendEvent(child, { type: "tasks", previousCount: 9, count: 10 })
		await sendEvent(child, { type: "tasks", previousCount: 10, count: 9 })

		await sendEvent(child, { type: "tasks", previousCount: 9, count: 10 })

		expect(await server.database.get(certificateSummariesCollection, child.id)).toMatchObject({
			counts: { achievement: 1 },
			milestones: { tasks: 10 },
		})
	})

	it("counts both milestones that one change crosses", async () => {
		const { child } = await createTestFamily(server)

		await sendEvent(child, { type: "streak", previousCount: 3, count: 31 })

		expect(await server.database.get(certificateSummariesCollection, child.id)).toMatchObject({
			counts: { achievement: 2 },
			milestones: { streak: 30 },
		})
	})

	it("reads nothing when no milestone is crossed", async () => {
		const { child } = await createTestFamily(server)

		const findDocument = await server.database.runTransaction(async (transaction) => {
			const spy = jest.spyOn(transaction, "find")
			await awardAchievement(transaction, child, { type: "tasks", previousCount: 10, count: 11 })
			return spy
		})

		expect(findDocument).not.toHaveBeenCalled()
	})
})

describe("issueProgressReport", () => {
	const figures = {
		month: "2027-02",
		dueTaskCount: 40,
		approvedTaskCount: 30,
		earnedStarCount: 310,
		receivedMinor: 5000,
		savedMinor: 2000,
		spentMinor: 1250,
	}

	function issueReport(child: Child) {
		return server.database.runTransaction((transaction) => issueProgressReport(transaction, child, figures))
	}

	it("shows the month's figures to the family only", async () => {
		const { child } = await createTestFamily(server)

		await issueReport(child)

		const rows = ["75%", "SAR 50.00", "SAR 20.00", "SAR 12.50"].map((en) => ({ value: { en } }))
		expect(await listDocuments(child)).toMatchObject([
			{ schoolId: null, title: { en: "Progress in February 2027" }, body: { rows } },
		])
	})

	it("issues one report for a month", async () => {
		const { child } = await createTestFamily(server)
		await issueReport(child)

		await issueReport(child)

		expect((await server.database.get(certificateSummariesCollection, child.id)).counts.report).toBe(1)
	})
})
