import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useUnreadNotifications } from "../../hooks/notifications/useNotifications"
import { useLocale } from "../../hooks/useLocale"
import { IconButton } from "../ui/IconButton"

export function NotificationBell(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: unreadNotifications = [] } = useUnreadNotifications()
	return (
		<IconButton
			icon="notifications-outline"
			accessibilityLabel={t("notifications.title")}
			badgeCount={unreadNotifications.length}
			onPress={() => navigation.navigate("Notifications")}
		/>
	)
}
