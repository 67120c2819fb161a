import type { Notification } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useOpenNotification } from "../../hooks/notifications/useNotifications"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"

type Props = { notification: Notification; timeText: string }

export const NotificationRow = memo(function NotificationRow({
	notification,
	timeText,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const openNotification = useOpenNotification()
	const isUnread = notification.readAt === null

	return (
		<ListRow
			title={notification.title[language]}
			subtitle={
				<>
					<AppText size="small" color="textSecondary" numberOfLines={2}>
						{notification.body[language]}
					</AppText>
					<AppText size="caption" bold={isUnread} color={isUnread ? "pink" : "textSecondary"}>
						{timeText}
					</AppText>
				</>
			}
			leading={<IllustrationTile name={notification.illustration} />}
			trailing={isUnread && <View aria-label={t("notifications.unread")} style={styles.unreadDot} />}
			onPress={() => openNotification(notification)}
		/>
	)
})

const styles = StyleSheet.create({
	unreadDot: {
		width: 10,
		height: 10,
		marginHorizontal: theme.spacing.xs,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
})
