import { type Enrollment, queryPendingEnrollments } from "@najma/domain"
import { useStaffUser } from "../useCurrentUser"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"

/** Returns the requests that the user may decide, oldest first. */
export function usePendingEnrollments(): PagedResult<Enrollment> {
	const { schoolId, permissions, grades } = useStaffUser()
	const isAdmin = permissions.includes("admin")
	const managesAnyGrade = isAdmin || grades.length > 0
	const result = usePagedQuery(
		managesAnyGrade ? queryPendingEnrollments(schoolId, isAdmin ? null : grades) : null,
	)
	return managesAnyGrade ? result : { ...result, data: [] }
}

export function usePendingEnrollmentCount(): number {
	return usePendingEnrollments().data?.length ?? 0
}
