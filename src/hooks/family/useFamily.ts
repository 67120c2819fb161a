import { familiesCollection, type Family } from "@najma/domain"
import { useFamilyUser } from "../useCurrentUser"
import { type LiveResult, useLiveDocument } from "../useLiveQuery"

/** For parents and guardians; a child cannot read the family. */
export function useFamily(): LiveResult<Family> {
	return useLiveDocument(familiesCollection, useFamilyUser().familyId)
}
