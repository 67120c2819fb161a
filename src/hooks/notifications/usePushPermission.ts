import { useEffect } from "react"
import { AppState, Linking, Platform } from "react-native"
import useSWR from "swr"
import { showSuccessToast } from "../../helpers/toasts"
import { callFunction } from "../../services/backend"
import type { PushPermission } from "../../services/pushGateway"
import { usePushPermissionStore } from "../../stores/pushPermission"
import { useCurrentUser } from "../useCurrentUser"
import { useIsOffline } from "../useIsOffline"
import { useLocale } from "../useLocale"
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

/** `enablePush` shows the system's prompt, or opens Settings once the system no longer asks. */
export function usePushPermission(): {
	permission: PushPermission | "unavailable" | null
	enablePush: () => Promise<void>
} {
	const { t } = useLocale()
	const { backend, pushGateway } = useServices()
	const { data: availability } = useSWR(
		"pushAvailability",
		() => callFunction(backend, "getPushAvailability", {}),
		{ shouldRetryOnError: false },
	)
	const userId = useCurrentUser().id
	const permission = usePushPermissionStore((state) => state.permission)

	async function enablePush(): Promise<void> {
		if (permission !== "undetermined") return Linking.openSettings()
		const token = await pushGateway.register(userId)
		usePushPermissionStore.setState({ permission: await pushGateway.getPermission() })
		if (token) showSuccessToast(t("notifications.push.turnedOn"))
	}

	if (!availability) return { permission: null, enablePush }
	return { permission: availability.isAvailable ? permission : "unavailable", enablePush }
}
