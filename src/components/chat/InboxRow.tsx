import {
	formatContactRelation,
	getDeliveryState,
	getMessagePreview,
	type InboxEntry,
	type MessageState,
} from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { MessageItem } from "../../hooks/chat/pendingMessages"
import { useUnsentMessages } from "../../hooks/chat/useUnsentMessages"
import { useSchool } from "../../hooks/school/useSchool"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { Touchable } from "../ui/Touchable"
import { MessageStateIcon } from "./MessageStateIcon"

type Props = { entry: InboxEntry; onOpen: (threadId: string) => void }
type Preview = { text: string; sentAt: string; state: MessageState | null }

/** A failed message comes first, so that it is noticed, then a queued one, then the last stored one. */
function getPreview(entry: InboxEntry, unsentItems: MessageItem[]): Preview | null {
	const item = unsentItems.find(({ error }) => error) ?? unsentItems.at(-1)
	if (item)
		return {
			text: getMessagePreview(item.input.text),
			sentAt: item.createdAt,
			state: item.error ? "failed" : "queued",
		}

	const { lastMessage, lastMessageAt } = entry
	if (!lastMessage || !lastMessageAt) return null
	const isOwn = lastMessage.senderId === entry.ownerId
	return {
		text: lastMessage.preview,
		sentAt: lastMessageAt,
		state: isOwn ? getDeliveryState(entry, entry.messageCount) : null,
	}
}

export const InboxRow = memo(function InboxRow({ entry, onOpen }: Props): ReactElement {
	const { t } = useLocale()
	const { today, formatDay, formatInstantDay, formatInstantTime } = useDateFormat(
		useSchool(entry.schoolId).data?.timeZone,
	)
	const preview = getPreview(entry, useUnsentMessages(entry.threadId))
	const isUnread = entry.unreadCount > 0

	function formatSentAt(sentAt: string): string {
		const dayText = formatInstantDay(sentAt)
		return dayText === formatDay(today) ? formatInstantTime(sentAt) : dayText
	}

	return (
		<Touchable onPress={() => onOpen(entry.threadId)} style={styles.row}>
			<Avatar person={{ name: entry.contactName, photoUrl: entry.contactPhotoUrl }} size={52} />
			<Column fill>
				<Row gap="sm" justify="space-between">
					<AppText bold numberOfLines={1}>
						{entry.contactName}
					</AppText>
					{preview && (
						<AppText
							size="caption"
							bold={isUnread}
							color={isUnread ? "pink" : "textSecondary"}
							style={styles.time}
						>
							{formatSentAt(preview.sentAt)}
						</AppText>
					)}
				</Row>
				<AppText size={preview ? "caption" : "small"} color="textSecondary" numberOfLines={2}>
					{formatContactRelation(entry, t)}
				</AppText>
				{preview && (
					<Row gap="xs">
						{preview.state && (
							<MessageStateIcon
								state={preview.state}
								color={preview.state === "failed" ? "red" : "textSecondary"}
							/>
						)}
						<AppText
							size="small"
							bold={isUnread}
							color={isUnread ? "text" : "textSecondary"}
							numberOfLines={1}
							style={styles.preview}
						>
							{preview.text}
						</AppText>
						{isUnread && (
							<View
								role="img"
								aria-label={t("chat.inbox.unread", { count: entry.unreadCount })}
								style={styles.badge}
							>
								<AppText bold size="caption" color="textInverse" align="center">
									{entry.unreadCount}
								</AppText>
							</View>
						)}
					</Row>
				)}
			</Column>
			{!preview && <Icon name="chatbubble-ellipses-outline" color="pink" />}
		</Touchable>
	)
})

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		paddingVertical: theme.spacing.md,
	},
	time: { flexShrink: 0 },
	preview: { flex: 1 },
	badge: {
		minWidth: 22,
		minHeight: 22,
		justifyContent: "center",
		paddingHorizontal: theme.spacing.xs,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
})
