import { listParentWallets, type ParentWallet, queryParentWallets } from "@najma/domain"
import { useChildren } from "../family/useChildren"
import { useFamilyUser } from "../useCurrentUser"
import { combineResults, type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"

/** Returns the owner's wallet at each school, including one that has no entry yet. Only the owner can read them. */
export function useParentWallets(): LiveResult<ParentWallet[]> {
	const result = combineResults({
		storedWallets: useLiveQuery(queryParentWallets(useFamilyUser().familyId)),
		children: useChildren(),
	})
	return mapResult(result, ({ storedWallets, children }) => listParentWallets(storedWallets, children))
}
