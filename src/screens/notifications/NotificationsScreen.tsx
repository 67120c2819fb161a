import type { ReactElement } from "react"
import { NotificationRow } from "../../components/notifications/NotificationRow"
import { PushPrompt } from "../../components/notifications/PushPrompt"
import { EmptyState } from "../../components/ui/EmptyState"
import { IconButton } from "../../components/ui/IconButton"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { showSuccessToast } from "../../helpers/toasts"
import { useNotificationFeed, useUnreadNotifications } from "../../hooks/notifications/useNotifications"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"

export function NotificationsScreen(): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { formatInstantDay, formatInstantTime } = useDateFormat()
	const feed = useNotificationFeed()
	const { data: unreadNotifications = [] } = useUnreadNotifications()

	async function markAllRead(): Promise<void> {
		await callFunction("markAllNotificationsRead", {})
		showSuccessToast(t("notifications.markedAllRead"))
	}

	return (
		<Screen
			title={t("notifications.title")}
			isScrollable={false}
			headerActions={
				unreadNotifications.length > 0 && (
					<IconButton
						icon="checkmark-done"
						variant="secondary"
						accessibilityLabel={t("notifications.markAllRead")}
						requiresNetwork
						onPress={markAllRead}
					/>
				)
			}
		>
			<PagedList
				result={feed}
				header={<PushPrompt />}
				getSectionTitle={({ createdAt }) => formatInstantDay(createdAt)}
				renderRow={(notification) => (
					<NotificationRow notification={notification} timeText={formatInstantTime(notification.createdAt)} />
				)}
				empty={
					<EmptyState
						illustration="bell"
						satellites={["star", "speechBalloon", "school"]}
						title={t("notifications.emptyTitle")}
						message={t("notifications.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}
