import { attendanceCollection, countAttendance, marksCollection } from "@najma/domain"
import { screen } from "@testing-library/react-native"
import { createFakeClock } from "../../dev/fakes/fakeClock"
import { fillField, pickDate, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { addTestStudents, buildQuizInput, createTestClass } from "../support/school"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

// The server rejects attendance after its own, real date.
const PAST_TUESDAY = "2024-03-12"

describe("taking attendance", () => {
	it("records 30 students with 3 exceptions in 7 taps from home", async () => {
		const { school, teacher, child } = await createTestClass(server)
		await addTestStudents(server, child, 29)
		await renderApp({ user: teacher })

		await pressButton(/Attendance, grade 4B/)
		await pressButton("Layla Haddad: Present")
		await pressButton("Student 01: Present")
		await pressRole("radio", "Late")
		await pressButton("Student 02: Present")
		await pressRole("radio", "Excused")
		await pressButton("Save for 30 students")

		await screen.findByText("Attendance saved")
		const records = await server.listWhere(attendanceCollection, "schoolId", school.id)
		expect(countAttendance(records)).toEqual({ present: 27, late: 1, absent: 1, excused: 1 })
	})

	it("keeps the draft when the save fails", async () => {
		const { teacher } = await createTestClass(server)
		const { setConnected } = await renderApp({ user: teacher, path: "attendance/4B" })
		await pressButton("Layla Haddad: Present")
		await setConnected(false)

		await pressButton("Save for 1 student")

		await screen.findByText(/Try this again when you’re connected/)
		expect(screen.getByRole("button", { name: "Layla Haddad: Absent" })).toBeVisible()
	})

	it("shows a colleague's correction of a status that the teacher saved", async () => {
		const { admin, teacher, child } = await createTestClass(server)
		await renderApp({ user: teacher, path: `attendance/4B/${PAST_TUESDAY}` })
		await pressButton("Layla Haddad: Present")
		await pressButton("Save for 1 student")
		await screen.findByText(/^All saved/)

		await server.callFunction(admin, "saveAttendance", {
			grade: "4B",
			date: PAST_TUESDAY,
			entries: [{ childId: child.id, status: "late" }],
		})

		expect(await screen.findByRole("button", { name: "Layla Haddad: Late" })).toBeVisible()
	})

	it("shows the teacher the note that a parent sent", async () => {
		const { parent, teacher } = await createTestClass(server)
		await renderApp({ user: parent, path: "absence-note" })
		await pickDate("First day", PAST_TUESDAY)
		await fillField("Note for the teacher", "dentist")
		await pressButton("Send to the teacher")
		await screen.findByText("The teacher has your note")

		await renderApp({ user: teacher, path: `attendance/4B/${PAST_TUESDAY}` })

		expect(await screen.findByText("Parent’s note: dentist")).toBeVisible()
	})
})

describe("entering marks", () => {
	it("lists a new assessment with the average of the marked students", async () => {
		const { teacher, child } = await createTestClass(server)
		await addTestStudents(server, child, 2)
		await renderApp({ user: teacher, path: "marks/4B" })
		await pressButton("New assessment")
		await fillField("Assessment", "Quiz 1")
		await fillField("Mark for Layla Haddad", "٩")
		await fillField("Mark for Student 01", "6")

		await pressButton("Save marks")

		expect(await screen.findByText("75%")).toBeVisible()
	})

	it("shows the limit beside a mark that exceeds it", async () => {
		const { teacher } = await createTestClass(server)
		await renderApp({ user: teacher, path: "marks/4B/term2/maths/new" })
		await fillField("Mark for Layla Haddad", "12")

		await pressButton("Save marks")

		expect(await screen.findByText("Enter 10 or less")).toBeVisible()
	})

	it("keeps the mark that a colleague entered meanwhile", async () => {
		const { school, admin, teacher, child } = await createTestClass(server)
		const [classmate] = await addTestStudents(server, child, 1)
		await server.callFunction(admin, "saveAssessment", buildQuizInput(child.id, 8))
		await renderApp({ user: teacher, path: `assessments/${admin.id}_quiz` })
		await fillField("Mark for Layla Haddad", "9")
		await server.callFunction(admin, "saveAssessment", buildQuizInput(classmate!.id, 5))
		await screen.findByDisplayValue("5")

		await pressButton("Save marks")

		await screen.findByText("Marks saved")
		const marks = await server.listWhere(marksCollection, "schoolId", school.id)
		expect(marks.map(({ score }) => score).sort()).toEqual([5, 9])
	})
})

describe("behaviour", () => {
	it("shows a new note on the student page", async () => {
		const { teacher, child } = await createTestClass(server)
		await renderApp({ user: teacher, path: `students/${child.id}` })
		await pressRole("tab", "Behaviour")
		await pressButton("Add a behaviour note")
		await pressRole("radio", "Worked hard")

		await pressButton(/^Send/)

		expect(await screen.findByRole("button", { name: "Delete note: Worked hard" })).toBeVisible()
	})
})

describe("a family's academics", () => {
	it("shows an absence on the dashboard's week strip as it is recorded", async () => {
		const { parent, teacher, child } = await createTestClass(server)
		await renderApp({ user: parent, clock: createFakeClock(`${PAST_TUESDAY}T07:00:00Z`) })
		await screen.findByRole("button", { name: "Tuesday: No record" })

		await server.callFunction(teacher, "saveAttendance", {
			grade: "4B",
			date: PAST_TUESDAY,
			entries: [{ childId: child.id, status: "absent" }],
		})

		expect(await screen.findByRole("button", { name: "Tuesday: Absent" })).toBeVisible()
	})

	it("totals the month that the calendar shows", async () => {
		const { parent, teacher, child } = await createTestClass(server)
		await server.callFunction(teacher, "saveAttendance", {
			grade: "4B",
			date: "2024-02-29",
			entries: [{ childId: child.id, status: "late" }],
		})
		await renderApp({ user: parent, path: "academics", clock: createFakeClock(`${PAST_TUESDAY}T07:00:00Z`) })

		await pressButton("Previous month")

		expect(await screen.findByLabelText("Late: 1")).toBeVisible()
	})

	it("charts a subject's average in an earlier term", async () => {
		const { guardian, teacher, child } = await createTestClass(server)
		await server.callFunction(teacher, "saveAssessment", buildQuizInput(child.id, 9))
		await server.callFunction(teacher, "saveAssessment", {
			...buildQuizInput(child.id, 6),
			requestId: "earlier",
			termId: "term1",
		})

		await renderApp({ user: guardian, path: "academics/grades" })

		expect(await screen.findByLabelText("Term 1: 60%")).toBeVisible()
	})
})
