import { Linking } from "react-native"
import useSWR from "swr"
import { showSuccessToast } from "../../helpers/toasts"
import { callFunction } from "../../services/backend"
import type { PushPermission } from "../../services/pushGateway"
import { usePushPermissionStore } from "../../stores/pushPermission"
import { useCurrentUser } from "../useCurrentUser"
import { useLocale } from "../useLocale"
import { useServices } from "../useServices"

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
