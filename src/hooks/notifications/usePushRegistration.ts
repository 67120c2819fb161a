import { useEffect } from "react"
import { AppState, Platform } from "react-native"
import { callFunction } from "../../services/backend"
import { usePushPermissionStore } from "../../stores/pushPermission"
import { useCurrentUser } from "../useCurrentUser"
import { useIsOffline } from "../useIsOffline"
import { useServices } from "../useServices"

/** Follows the permission without asking for it, and registers this phone whenever it is granted. */
export function usePushRegistration(): void {
	const { backend, pushGateway } = useServices()
	const userId = useCurrentUser().id
	const isOffline = useIsOffline()
	const permission = usePushPermissionStore((state) => state.permission)

	useEffect(() => {
		async function refreshPermission(): Promise<void> {
			usePushPermissionStore.setState({ permission: await pushGateway.getPermission() })
		}
		void refreshPermission()
		const subscription = AppState.addEventListener("change", refreshPermission)
		return () => {
			subscription.remove()
			usePushPermissionStore.setState({ permission: null })
		}
	}, [pushGateway])

	useEffect(() => {
		async function registerDevice(): Promise<void> {
			const token = await pushGateway.register(userId)
			if (token)
				await callFunction(backend, "registerDevice", {
					token,
					platform: Platform.OS === "ios" ? "ios" : "android",
				})
		}
		// A failure is tried again at the next launch or reconnection.
		if (permission === "granted" && !isOffline) registerDevice().catch(console.warn)
	}, [permission, isOffline, backend, pushGateway, userId])
}
