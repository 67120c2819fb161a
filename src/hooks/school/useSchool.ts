import { type School, schoolsCollection } from "@najma/domain"
import { useStaffUser } from "../useCurrentUser"
import { type LiveResult, useLiveDocument } from "../useLiveQuery"

export function useSchool(schoolId: string | null): LiveResult<School> {
	return useLiveDocument(schoolsCollection, schoolId)
}

export function useStaffSchool(): LiveResult<School> {
	return useSchool(useStaffUser().schoolId)
}
