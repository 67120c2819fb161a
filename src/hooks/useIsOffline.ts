import { isOffline, useConnectivityStore } from "../stores/connectivity"

export function useIsOffline(): boolean {
	return useConnectivityStore(isOffline)
}
