import { type Child, querySavingsGoal, type SavingsGoal } from "@najma/domain"
import { type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"

export function useSavingsGoal(child: Child): LiveResult<SavingsGoal | null> {
	return mapResult(useLiveQuery(querySavingsGoal(child.familyId, child.id)), ([goal]) => goal ?? null)
}
