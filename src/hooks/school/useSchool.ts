import { type School, schoolsCollection } from "@najma/domain"
import { type LiveResult, useLiveDocument } from "../useLiveQuery"

export function useSchool(schoolId: string | null): LiveResult<School> {
	return useLiveDocument(schoolsCollection, schoolId)
}
