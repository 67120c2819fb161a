import { useNotificationBanners } from "../../hooks/notifications/useNotificationBanners"
import { usePushRegistration } from "../../hooks/notifications/usePushPermission"

export function NotificationsRuntime(): null {
	useNotificationBanners()
	usePushRegistration()
	return null
}
