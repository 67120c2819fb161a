import {
	assessmentsCollection,
	attendanceCollection,
	type AttendanceStatus,
	marksCollection,
} from "@najma/domain"
import { getTermResults } from "../../../functions/src/academics/termResults"
import { addTestStudents, buildQuizInput, createTestClass, type TestClass } from "../../support/school"
import { createTestServer, TEST_TODAY } from "../../support/server"

const server = createTestServer()

function saveStatus({ teacher, child }: TestClass, status: AttendanceStatus, date = TEST_TODAY) {
	return server.callFunction(teacher, "saveAttendance", {
		grade: "4B",
		date,
		entries: [{ childId: child.id, status }],
	})
}

/** Creates a class in which the child scored 8 of 10. */
async function createMarkedClass() {
	const fixture = await createTestClass(server)
	await server.callFunction(fixture.teacher, "saveAssessment", buildQuizInput(fixture.child.id, 8))
	return { ...fixture, assessmentId: `${fixture.teacher.id}_quiz` }
}

function listMarks(child: { id: string }) {
	return server.listWhere(marksCollection, "childId", child.id)
}

describe("saveAttendance", () => {
	it("corrects the day's record instead of adding one", async () => {
		const fixture = await createTestClass(server)
		await saveStatus(fixture, "absent")

		await saveStatus(fixture, "late")

		expect(await server.listWhere(attendanceCollection, "childId", fixture.child.id)).toMatchObject([
			{ date: "2027-03-09", status: "late" },
		])
	})

	it("notifies a guardian of an absence once when it is retried", async () => {
		const fixture = await createTestClass(server)
		await saveStatus(fixture, "absent")

		await saveStatus(fixture, "absent")

		expect(await server.listNotifications(fixture.guardian)).toMatchObject([
			{ title: { en: "Layla was marked absent" } },
		])
	})

	it("sends no notification for a child who is present", async () => {
		const fixture = await createTestClass(server)

		await saveStatus(fixture, "present")

		expect(await server.listNotifications(fixture.parent)).toEqual([])
	})

	it("refuses two entries for one child", async () => {
		const { teacher, child } = await createTestClass(server)
		const entry = { childId: child.id, status: "absent" } as const

		const result = server.callFunction(teacher, "saveAttendance", {
			grade: "4B",
			date: TEST_TODAY,
			entries: [entry, entry],
		})

		await expect(result).rejects.toMatchObject({ code: "invalid-input" })
	})

	it("refuses a future date", async () => {
		const fixture = await createTestClass(server)

		await expect(saveStatus(fixture, "present", "2027-03-10")).rejects.toMatchObject({
			code: "attendance-in-future",
		})
	})

	it("refuses a student of another grade", async () => {
		const fixture = await createTestClass(server, { grade: "5A" })

		await expect(saveStatus(fixture, "absent")).rejects.toMatchObject({ code: "student-moved" })
	})
})

describe("saveAssessment", () => {
	it("notifies the parent of a mark once when it is retried", async () => {
		const { teacher, parent, child } = await createMarkedClass()

		await server.callFunction(teacher, "saveAssessment", buildQuizInput(child.id, 8))

		expect(await server.listNotifications(parent)).toMatchObject([{ body: { en: "Quiz 1: 8 of 10" } }])
	})

	it("deletes a mark whose score is cleared", async () => {
		const { teacher, child, assessmentId } = await createMarkedClass()

		await server.callFunction(teacher, "saveAssessment", { ...buildQuizInput(child.id, null), assessmentId })

		expect(await listMarks(child)).toEqual([])
	})

	it("copies a new maxScore to the marks that the call omits", async () => {
		const { teacher, child, assessmentId } = await createMarkedClass()

		await server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(child.id, 8),
			assessmentId,
			maxScore: 20,
			scores: [],
		})

		expect(await listMarks(child)).toMatchObject([{ score: 8, maxScore: 20 }])
	})

	it("averages a late mark with the saved ones", async () => {
		const { teacher, child, assessmentId } = await createMarkedClass()
		const [classmate] = await addTestStudents(server, child, 1)

		await server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(classmate!.id, 5),
			assessmentId,
		})

		expect(await server.database.get(assessmentsCollection, assessmentId)).toMatchObject({
			markCount: 2,
			meanPercent: 65,
		})
	})

	it.each([
		{ score: 0, maxScore: 0, field: "maxScore" },
		{ score: 11, maxScore: 10, field: "scores.0.score" },
	])("refuses $score out of $maxScore", async ({ score, maxScore, field }) => {
		const { teacher, child } = await createTestClass(server)

		const result = server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(child.id, score),
			maxScore,
		})

		await expect(result).rejects.toMatchObject({ code: "invalid-input", details: { field } })
	})

	it("refuses a maxScore below a saved score", async () => {
		const { teacher, child, assessmentId } = await createMarkedClass()

		const result = server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(child.id, 8),
			assessmentId,
			maxScore: 5,
			scores: [],
		})

		await expect(result).rejects.toMatchObject({ code: "max-score-too-low" })
	})

	it("refuses the assessment of another school", async () => {
		const [{ assessmentId }, { teacher, child }] = await Promise.all([
			createMarkedClass(),
			createTestClass(server),
		])

		const result = server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(child.id, 8),
			assessmentId,
		})

		await expect(result).rejects.toMatchObject({ code: "not-found" })
	})

	it("refuses the 51st assessment of a subject in a term", async () => {
		const { teacher, child, assessmentId } = await createMarkedClass()
		const assessment = await server.database.get(assessmentsCollection, assessmentId)
		const copies = Array.from({ length: 49 }, (_, index) => ({
			...assessment,
			id: `${assessmentId}${index}`,
		}))
		await server.setDocuments(assessmentsCollection, copies)

		const result = server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(child.id, 8),
			requestId: "next",
		})

		await expect(result).rejects.toMatchObject({ code: "too-many-assessments" })
	})
})

describe("deleteAssessment", () => {
	it("deletes its marks", async () => {
		const { teacher, child, assessmentId } = await createMarkedClass()

		await server.callFunction(teacher, "deleteAssessment", { assessmentId })

		expect(await listMarks(child)).toEqual([])
	})

	it("deletes the family's notification with an assessment", async () => {
		const { teacher, parent, child } = await createTestClass(server)
		await server.callFunction(teacher, "saveAssessment", buildQuizInput(child.id, 8))

		await server.callFunction(teacher, "deleteAssessment", { assessmentId: `${teacher.id}_quiz` })

		expect(await server.listNotifications(parent)).toEqual([])
	})
})

describe("deleting a child", () => {
	it("removes their mark from the assessment's summary", async () => {
		const { teacher, parent, child, assessmentId } = await createMarkedClass()
		const [classmate] = await addTestStudents(server, child, 1)
		await server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(classmate!.id, 5),
			assessmentId,
		})

		await server.callFunction(parent, "removeChild", { childId: child.id })

		expect(await server.database.get(assessmentsCollection, assessmentId)).toMatchObject({
			markCount: 1,
			meanPercent: 50,
		})
	})
})

describe("getTermResults", () => {
	it("includes the marks from before a move to another grade", async () => {
		const { school, child, admin } = await createMarkedClass()
		await server.callFunction(admin, "moveStudents", { childIds: [child.id], grade: "5A" })

		const results = await getTermResults(server.database, school, school.terms[1]!, child.id)

		expect(results.meanPercent).toBe(80)
	})

	it("counts only the attendance within the term", async () => {
		const fixture = await createTestClass(server)
		const { school, child } = fixture
		await saveStatus(fixture, "late")
		await saveStatus(fixture, "absent", school.terms[0]!.endDate)

		const results = await getTermResults(server.database, school, school.terms[1]!, child.id)

		expect(results.attendanceTotals).toEqual({ present: 0, late: 1, absent: 0, excused: 0 })
	})
})
