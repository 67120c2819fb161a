import {
	absenceNotesCollection,
	attendanceCollection,
	behaviourNotesCollection,
	marksCollection,
	type OperationInput,
	queryGradeAbsenceNotes,
} from "@najma/domain"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import { createTestStaff } from "../../support/builders"
import { addTestStudents, buildQuizInput, createTestClass, type TestClass } from "../../support/school"
import { createTestServer, TEST_TODAY } from "../../support/server"

const server = createTestServer()

function addBehaviourNotes(
	{ teacher, child }: TestClass,
	fields: Partial<OperationInput<"addBehaviourNotes">> = {},
) {
	return server.callFunction(teacher, "addBehaviourNotes", {
		requestId: "note",
		grade: "4B",
		childIds: [child.id],
		kind: "positive",
		presetId: "teamwork",
		text: "",
		...fields,
	})
}

function sendAbsenceNote(
	{ parent, child }: TestClass,
	fields: Partial<OperationInput<"sendAbsenceNote">> = {},
) {
	return server.callFunction(parent, "sendAbsenceNote", {
		requestId: "note",
		childId: child.id,
		startDate: "2027-03-10",
		endDate: "2027-03-14",
		reason: "travel",
		text: "",
		...fields,
	})
}

function listBehaviourNotes({ school }: TestClass) {
	return server.listWhere(behaviourNotesCollection, "schoolId", school.id)
}

describe("addBehaviourNotes", () => {
	it("writes one note per child when it is retried", async () => {
		const fixture = await createTestClass(server)
		const childIds = (await addTestStudents(server, fixture.child, 3)).map(({ id }) => id)
		await addBehaviourNotes(fixture, { childIds })

		await addBehaviourNotes(fixture, { childIds })

		expect(await listBehaviourNotes(fixture)).toHaveLength(3)
	})

	it("notifies the parent with the preset in both languages", async () => {
		const fixture = await createTestClass(server)

		await addBehaviourNotes(fixture)

		expect(await server.listNotifications(fixture.parent)).toMatchObject([
			{ body: { en: "Great teamwork", ar: "تعاون رائع" } },
		])
	})

	it.each([{ presetId: null, text: " " }, { kind: "concern" }] as const)("refuses %j", async (fields) => {
		const fixture = await createTestClass(server)

		await expect(addBehaviourNotes(fixture, fields)).rejects.toMatchObject({ code: "invalid-input" })
	})
})

describe("deleteBehaviourNote", () => {
	it("deletes the author's own note", async () => {
		const fixture = await createTestClass(server)
		await addBehaviourNotes(fixture)
		const [note] = await listBehaviourNotes(fixture)

		await server.callFunction(fixture.teacher, "deleteBehaviourNote", { noteId: note!.id })

		expect(await listBehaviourNotes(fixture)).toEqual([])
	})

	it("deletes the notification of that note only", async () => {
		const fixture = await createTestClass(server)
		await addBehaviourNotes(fixture, { kind: "concern", presetId: "talking" })
		const [note] = await listBehaviourNotes(fixture)
		await addBehaviourNotes(fixture, { requestId: "praise" })

		await server.callFunction(fixture.teacher, "deleteBehaviourNote", { noteId: note!.id })

		expect(await server.listNotifications(fixture.parent)).toMatchObject([{ kind: "behaviourPraised" }])
	})

	it("refuses another teacher of the grade", async () => {
		const fixture = await createTestClass(server)
		const colleague = await createTestStaff(server, fixture.school, ["teacher"])
		await addBehaviourNotes(fixture)
		const [note] = await listBehaviourNotes(fixture)

		const result = server.callFunction(colleague, "deleteBehaviourNote", { noteId: note!.id })

		await expect(result).rejects.toMatchObject({ code: "permission-denied" })
	})
})

describe("sendAbsenceNote", () => {
	it("reaches the roster of a day within its range", async () => {
		const fixture = await createTestClass(server)

		await sendAbsenceNote(fixture)

		expect(
			await server.database.list(queryGradeAbsenceNotes(fixture.school.id, "4B", "2027-03-11")),
		).toHaveLength(1)
	})

	it("notifies the teacher once when it is retried", async () => {
		const fixture = await createTestClass(server)
		await sendAbsenceNote(fixture)

		await sendAbsenceNote(fixture)

		expect(await server.listNotifications(fixture.teacher)).toMatchObject([
			{ body: { en: "10 Mar – 14 Mar · Travel" }, deepLink: "najma://attendance/4B/2027-03-10" },
		])
	})

	it("notifies the administrator when the grade has no teacher", async () => {
		const fixture = await createTestClass(server, { grade: "5A" })

		await sendAbsenceNote(fixture)

		expect(await server.listNotifications(fixture.admin)).toMatchObject([{ kind: "absenceNoteSent" }])
	})

	it("refuses a day that another note covers", async () => {
		const fixture = await createTestClass(server)
		await sendAbsenceNote(fixture)

		const result = sendAbsenceNote(fixture, {
			requestId: "next",
			startDate: "2027-03-14",
			endDate: "2027-04-12",
		})

		await expect(result).rejects.toMatchObject({ code: "absence-note-exists" })
	})

	it.each([{ endDate: "2027-03-09" }, { endDate: "2027-04-09" }, { reason: "other" }] as const)(
		"refuses %j",
		async (fields) => {
			const fixture = await createTestClass(server)

			await expect(sendAbsenceNote(fixture, fields)).rejects.toMatchObject({ code: "invalid-input" })
		},
	)
})

describe("deleteAbsenceNote", () => {
	it("refuses a guardian who did not write it", async () => {
		const fixture = await createTestClass(server)
		await sendAbsenceNote(fixture)

		const result = server.callFunction(fixture.guardian, "deleteAbsenceNote", {
			noteId: `${fixture.parent.id}_note`,
		})

		await expect(result).rejects.toMatchObject({ code: "owner-only" })
	})

	it("deletes the teacher's notification with an absence note", async () => {
		const fixture = await createTestClass(server)
		await sendAbsenceNote(fixture)

		await server.callFunction(fixture.parent, "deleteAbsenceNote", { noteId: `${fixture.parent.id}_note` })

		expect(await server.listNotifications(fixture.teacher)).toEqual([])
	})
})

describe("lifecycle hooks", () => {
	it("move an absence note to the child's new grade", async () => {
		const fixture = await createTestClass(server)
		await sendAbsenceNote(fixture)

		await server.callFunction(fixture.admin, "moveStudents", { childIds: [fixture.child.id], grade: "5A" })

		expect(
			await server.database.list(queryGradeAbsenceNotes(fixture.school.id, "5A", "2027-03-11")),
		).toHaveLength(1)
	})

	it("anonymise the notes of a deleted teacher", async () => {
		const fixture = await createTestClass(server)
		await addBehaviourNotes(fixture, { text: "Well done, from Ms Huda" })

		await runLifecycleHooks("onUserDelete", server, fixture.teacher)

		expect(await listBehaviourNotes(fixture)).toMatchObject([
			{ presetId: "teamwork", staffName: null, text: "" },
		])
	})

	it("delete every record of a deleted child", async () => {
		const fixture = await createTestClass(server)
		const { teacher, child } = fixture
		await addBehaviourNotes(fixture)
		await sendAbsenceNote(fixture)
		await server.callFunction(teacher, "saveAssessment", buildQuizInput(child.id, 8))
		await server.callFunction(teacher, "saveAttendance", {
			grade: "4B",
			date: TEST_TODAY,
			entries: [{ childId: child.id, status: "late" }],
		})

		await runLifecycleHooks("onChildDelete", server, child)

		const records = await Promise.all([
			server.listWhere(absenceNotesCollection, "childId", child.id),
			server.listWhere(attendanceCollection, "childId", child.id),
			server.listWhere(behaviourNotesCollection, "childId", child.id),
			server.listWhere(marksCollection, "childId", child.id),
		])
		expect(records.flat()).toEqual([])
	})
})
