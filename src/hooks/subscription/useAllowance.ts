import { type Allowance, type Child, queryFamilyAllowances } from "@najma/domain"
import { combineResults, type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"
import { useSubscription } from "./useSubscription"

/** Returns a child's allowance, and whether the family has the subscription that pays it. */
export function useAllowance(child: Child): LiveResult<{ allowance: Allowance | null; hasPlus: boolean }> {
	const result = combineResults({
		allowances: useLiveQuery(queryFamilyAllowances(child.familyId)),
		plus: useSubscription(),
	})
	return mapResult(result, ({ allowances, plus }) => ({
		allowance: allowances.find(({ id }) => id === child.id) ?? null,
		hasPlus: plus.hasPlus,
	}))
}
