import { useEffect } from "react"
import { useConnectivityStore } from "../../stores/connectivity"
import { useServices } from "../useServices"

/**
 * Invalidates this phone's push token; mount it while nobody is signed in. On Android that needs a network, so it
 * runs again at each launch and network change.
 */
export function usePushUnregistration(): void {
	const { pushGateway } = useServices()
	const isNetworkConnected = useConnectivityStore((state) => state.isNetworkConnected)

	useEffect(() => {
		pushGateway.unregister().catch(console.warn)
	}, [isNetworkConnected, pushGateway])
}
