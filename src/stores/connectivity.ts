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
