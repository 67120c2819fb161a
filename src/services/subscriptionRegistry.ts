import type { AppError } from "@najma/domain"
import type { Cache } from "swr"
import { createStore, type StoreApi } from "zustand"
import { startLiveSubscription, type Subscribe } from "./liveSubscription"

/**
 * Shares one listener among the hooks that read a key. `swr/subscription` cannot do this job: Metro resolves it to a
 * second copy of SWR, which ignores the account's cache.
 */
type SubscriptionRegistry = {
	errorStore: StoreApi<Record<string, AppError | undefined>>
	/** Starts the key's listener unless it is running. Returns a function that releases it. */
	retainSubscription: <Data>(
		key: string,
		subscribe: Subscribe<Data>,
		onData: (data: Data) => void,
	) => () => void
}

function createSubscriptionRegistry(): SubscriptionRegistry {
	const errorStore: SubscriptionRegistry["errorStore"] = createStore(() => ({}))
	const subscriptionsByKey = new Map<string, { referenceCount: number; stopListener: () => void }>()

	function clearError(key: string): void {
		if (errorStore.getState()[key]) errorStore.setState({ [key]: undefined })
	}

	return {
		errorStore,
		retainSubscription(key, subscribe, onData) {
			const subscription = subscriptionsByKey.get(key) ?? {
				referenceCount: 0,
				stopListener: startLiveSubscription(subscribe, {
					onData(data) {
						onData(data)
						clearError(key)
					},
					onError: (error) => errorStore.setState({ [key]: error }),
					onRestart: () => clearError(key),
				}),
			}
			subscription.referenceCount += 1
			subscriptionsByKey.set(key, subscription)

			return () => {
				subscription.referenceCount -= 1
				if (subscription.referenceCount > 0) return
				subscription.stopListener()
				subscriptionsByKey.delete(key)
				clearError(key)
			}
		},
	}
}

const registriesByCache = new WeakMap<Cache, SubscriptionRegistry>()

/** Each account has its own cache, and so its own listeners and errors. */
export function getSubscriptionRegistry(cache: Cache): SubscriptionRegistry {
	const registry = registriesByCache.get(cache) ?? createSubscriptionRegistry()
	registriesByCache.set(cache, registry)
	return registry
}
