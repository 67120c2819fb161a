import NetInfo from "@react-native-community/netinfo"
import type { NetworkMonitor } from "../services/services"

// The app tests reachability against its own server, so NetInfo's requests to a third party are turned off.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const networkMonitor: NetworkMonitor = {
	// `isConnected` is null until the state is known, which must not count as offline.
	subscribe: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
}
