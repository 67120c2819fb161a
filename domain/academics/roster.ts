import type { Student } from "../school/student"
import type { AbsenceNote } from "./absenceNote"
import type { Attendance, AttendanceStatus } from "./attendance"

/** One student on one date. */
export type RosterEntry = {
	id: string
	student: Student
	absenceNote: AbsenceNote | null
	savedStatus: AttendanceStatus | null
	/** What the attendance screen opens with. */
	initialStatus: AttendanceStatus | null
}

type RosterSources = { students: Student[]; records: Attendance[]; absenceNotes: AbsenceNote[] }

/**
 * Until attendance is taken, everyone starts present, or excused when a parent sent a note. Afterwards a student
 * with no record gets no status, so that correcting an old date does not mark those who joined later.
 */
export function buildRoster({ students, records, absenceNotes }: RosterSources): RosterEntry[] {
	return students.map((student) => {
		const absenceNote = absenceNotes.find(({ childId }) => childId === student.id) ?? null
		const savedStatus = records.find(({ childId }) => childId === student.id)?.status ?? null
		const defaultStatus = absenceNote ? "excused" : "present"
		const initialStatus = records.length > 0 ? savedStatus : defaultStatus
		return { id: student.id, student, absenceNote, savedStatus, initialStatus }
	})
}

/** Returns how many students came to school, late or not, or null while attendance is not taken. */
export function countAttendedStudents(roster: RosterEntry[]): number | null {
	if (roster.every(({ savedStatus }) => savedStatus === null)) return null
	return roster.filter(({ savedStatus }) => savedStatus === "present" || savedStatus === "late").length
}
