import {
	buildTeacherEntries,
	type InboxEntry,
	queryFamilyChildren,
	queryTeacherDirectories,
} from "@najma/domain"
import { useMemo } from "react"
import { useCurrentUser } from "../useCurrentUser"
import { combineResults, type LiveResult, useLiveQuery } from "../useLiveQuery"

/** Returns an entry with no messages for each teacher whom an adult can write to. Staff have none. */
export function useTeacherEntries(): LiveResult<InboxEntry[]> {
	const user = useCurrentUser()
	const { familyId, enrolledSchoolIds } = user
	const isEnrolled = familyId !== null && enrolledSchoolIds.length > 0
	const children = useLiveQuery(isEnrolled ? queryFamilyChildren(familyId) : null)
	const directories = useLiveQuery(isEnrolled ? queryTeacherDirectories(enrolledSchoolIds) : null)

	const entries = useMemo(() => {
		if (!isEnrolled) return []
		return children.data && directories.data && buildTeacherEntries(user, children.data, directories.data)
	}, [isEnrolled, user, children.data, directories.data])

	const result = combineResults({ children, directories })
	return { ...result, data: entries, isLoading: isEnrolled && result.isLoading }
}
