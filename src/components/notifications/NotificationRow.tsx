import type { Notification } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useOpenNotification } from "../../hooks/notifications/useNotifications"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"

type Props = { notification: Notification; timeText: string }

export const NotificationRow = memo(function NotificationRow({
	notification,
	timeText,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const openNotification = useOpenNotification()

	return (
		<ListRow
			title={notification.title[language]}
			subtitle={notification.body[language]}
			leading={<IllustrationTile name={notification.illustration} />}
			trailing={
				<Column align="flex-end" gap="xs">
					<AppText size="caption" color="textSecondary">
						{timeText}
					</AppText>
					{notification.readAt === null && (
						<View aria-label={t("notifications.unread")} style={styles.unreadDot} />
					)}
				</Column>
			}
			onPress={() => openNotification(notification)}
		/>
	)
})

const styles = StyleSheet.create({
	unreadDot: {
		width: 10,
		height: 10,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
})
