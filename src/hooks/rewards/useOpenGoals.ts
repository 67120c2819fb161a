import { type Goal, queryOpenGoals } from "@najma/domain"
import { useFamilyUser } from "../useCurrentUser"
import { type LiveResult, useLiveQuery } from "../useLiveQuery"

/** Returns the goals that are active or wait for their reward, lowest target first. */
export function useOpenGoals(childId: string): LiveResult<Goal[]> {
	return useLiveQuery(queryOpenGoals(useFamilyUser().familyId, childId))
}
