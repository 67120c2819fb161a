import { buildStoreAccount, type Child, queryChildStoreAccount, type StoreAccount } from "@najma/domain"
import { type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"

/** For parents and guardians. A child with no stored account gets the defaults. */
export function useStoreAccount(child: Child): LiveResult<StoreAccount> {
	const accounts = useLiveQuery(queryChildStoreAccount(child.familyId, child.id))
	return mapResult(accounts, ([account]) => account ?? buildStoreAccount(child))
}
