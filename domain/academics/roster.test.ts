import type { Student } from "../school/student"
import type { AbsenceNote } from "./absenceNote"
import type { Attendance } from "./attendance"
import { buildRoster } from "./roster"

const students = [{ id: "adam" }, { id: "layla" }] as Student[]
const absenceNotes = [{ childId: "layla" }] as AbsenceNote[]
const records = [{ childId: "layla", status: "late" }] as Attendance[]

describe("buildRoster", () => {
	it("starts everyone present", () => {
		const roster = buildRoster({ students, records: [], absenceNotes: [] })

		expect(roster.map(({ initialStatus }) => initialStatus)).toEqual(["present", "present"])
	})

	it("starts a student with a parent's note excused", () => {
		const [, layla] = buildRoster({ students, records: [], absenceNotes })

		expect(layla?.initialStatus).toBe("excused")
	})

	it("prefers a saved status to a parent's note", () => {
		const [, layla] = buildRoster({ students, records, absenceNotes })

		expect(layla?.initialStatus).toBe("late")
	})

	it("gives no status to a student who joined after attendance was taken", () => {
		const [adam] = buildRoster({ students, records, absenceNotes: [] })

		expect(adam?.initialStatus).toBeNull()
	})
})
