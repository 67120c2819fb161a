import type { Gift, Goal } from "@najma/domain"
import { combineResults, type LiveResult } from "../useLiveQuery"
import { useOpenGifts } from "./useOpenGifts"
import { useOpenGoals } from "./useOpenGoals"

export function useOpenRewards(childId: string): LiveResult<{ gifts: Gift[]; goals: Goal[] }> {
	return combineResults({ gifts: useOpenGifts(childId), goals: useOpenGoals(childId) })
}
