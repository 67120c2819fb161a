import { useNotificationBanners } from "../../hooks/notifications/useNotificationBanners"
import { usePushRegistration } from "../../hooks/notifications/usePushRegistration"

export function NotificationsRuntime(): null {
	useNotificationBanners()
	usePushRegistration()
	return null
}
