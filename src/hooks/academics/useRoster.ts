import { buildRoster, queryGradeAbsenceNotes, queryGradeAttendance, type RosterEntry } from "@najma/domain"
import { useGradeStudents } from "../school/useGradeStudents"
import { useStaffUser } from "../useCurrentUser"
import { combineResults, type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"

export function useRoster(grade: string, date: string): LiveResult<RosterEntry[]> {
	const { schoolId } = useStaffUser()
	const sources = combineResults({
		students: useGradeStudents(grade),
		records: useLiveQuery(queryGradeAttendance(schoolId, grade, date)),
		absenceNotes: useLiveQuery(queryGradeAbsenceNotes(schoolId, grade, date)),
	})
	return mapResult(sources, buildRoster)
}
