import { queryGradeStudents, type Student } from "@najma/domain"
import { useStaffUser } from "../useCurrentUser"
import { type LiveResult, useLiveQuery } from "../useLiveQuery"

export function useGradeStudents(grade: string | null): LiveResult<Student[]> {
	const { schoolId } = useStaffUser()
	return useLiveQuery(grade === null ? null : queryGradeStudents(schoolId, grade))
}
