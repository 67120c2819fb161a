import { create } from "zustand"

type Connectivity = { isNetworkConnected: boolean; isServerReachable: boolean }

// Both start true, so that the Offline banner does not flash at launch.
export const useConnectivityStore = create<Connectivity>(() => ({
	isNetworkConnected: true,
	isServerReachable: true,
}))

export function isOffline({ isNetworkConnected, isServerReachable }: Connectivity): boolean {
	return !isNetworkConnected || !isServerReachable
}

/** Calls `listener` each time the app stops being offline. Returns a function that unsubscribes. */
export function subscribeToReconnect(listener: () => void): () => void {
	return useConnectivityStore.subscribe((state, previousState) => {
		if (isOffline(previousState) && !isOffline(state)) listener()
	})
}
