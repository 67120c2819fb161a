import { findNextGoal, type Goal } from "@najma/domain"
import { type LiveResult, mapResult } from "../useLiveQuery"
import { useOpenGoals } from "./useOpenGoals"

/** Returns the goal that the child will reach first; the data is null when none is active. */
export function useNextGoal(childId: string): LiveResult<Goal | null> {
	return mapResult(useOpenGoals(childId), findNextGoal)
}
