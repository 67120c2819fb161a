import { hasPlusEntitlement, type Subscription, subscriptionsCollection } from "@najma/domain"
import { useFamily } from "../family/useFamily"
import { type LiveResult, mapResult, useLiveDocument } from "../useLiveQuery"
import { useNow } from "../useNow"

/** Returns the family's current subscription, if it has ever had one. Only the owner can read it. */
export function useSubscription(): LiveResult<{ subscription: Subscription | null; hasPlus: boolean }> {
	const now = useNow()
	const family = useFamily()
	const subscriptionId = family.data?.subscriptionId ?? null
	const result = useLiveDocument(subscriptionsCollection, subscriptionId)
	if (subscriptionId === null) return mapResult(family, () => ({ subscription: null, hasPlus: false }))
	return mapResult(result, (subscription) => ({
		subscription,
		hasPlus: hasPlusEntitlement(subscription, now),
	}))
}
