import { useStaffUser } from "../useCurrentUser"
import { type LiveResult, mapResult } from "../useLiveQuery"
import { useStaffSchool } from "./useSchool"

/** Returns the grades that the user teaches and then, for an administrator, the school's other grades. */
export function useManagedGrades(): LiveResult<string[]> {
	const { permissions, grades } = useStaffUser()
	return mapResult(useStaffSchool(), (school) =>
		permissions.includes("admin") ? [...new Set([...grades, ...school.grades])] : grades,
	)
}
