import type { Message } from "@najma/domain"
import type { ReactElement, Ref } from "react"
import { ActivityIndicator, FlatList, StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import type { ThreadMessage } from "../../hooks/chat/useThreadMessages"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import type { PagedResult } from "../../hooks/usePagedQuery"
import { AppText } from "../ui/AppText"
import { ErrorState } from "../ui/ErrorState"
import { Column } from "../ui/Layout"
import { MessageBubble } from "./MessageBubble"

// A new message scrolls into view only when the reader is within this distance of the newest one.
const AUTO_SCROLL_DISTANCE = 120

type Props = {
	/** Newest first. */
	messages: ThreadMessage[]
	history: PagedResult<Message>
	timeZone: string | undefined
	ref: Ref<FlatList<ThreadMessage>>
}

function HistoryStatus({ history }: Pick<Props, "history">): ReactElement | null {
	const { t } = useLocale()
	if (history.error?.code === "offline") {
		return (
			<AppText size="small" color="textSecondary" align="center">
				{t("chat.thread.historyOffline")}
			</AppText>
		)
	}
	if (history.error) return <ErrorState isCompact error={history.error} onRetry={history.retryQuery} />
	return history.isLoading ? <ActivityIndicator color={theme.colors.primary} /> : null
}

export function MessageList({ messages, history, timeZone, ref }: Props): ReactElement {
	const { formatInstantDay, formatInstantTime } = useDateFormat(timeZone)

	function renderMessage({ item: message, index }: { item: ThreadMessage; index: number }): ReactElement {
		const dayText = formatInstantDay(message.sentAt)
		const previousMessage = messages[index + 1]
		const startsDay = !previousMessage || formatInstantDay(previousMessage.sentAt) !== dayText
		return (
			<Column style={styles.row}>
				{startsDay && (
					<AppText role="heading" size="caption" color="textSecondary" align="center" style={styles.day}>
						{dayText}
					</AppText>
				)}
				<MessageBubble {...message} timeText={formatInstantTime(message.sentAt)} />
			</Column>
		)
	}

	// An inverted list stays at its newest row when the keyboard opens or an older page loads. FlashList cannot invert.
	return (
		<FlatList
			ref={ref}
			inverted
			testID="message-list"
			data={messages}
			renderItem={renderMessage}
			onEndReached={history.loadNextPage}
			onEndReachedThreshold={0.5}
			maintainVisibleContentPosition={{
				minIndexForVisible: 0,
				autoscrollToTopThreshold: AUTO_SCROLL_DISTANCE,
			}}
			// On Android, clipping a row breaks the selection of its text.
			removeClippedSubviews={false}
			keyboardShouldPersistTaps="handled"
			showsVerticalScrollIndicator={false}
			ListFooterComponent={<HistoryStatus history={history} />}
			contentContainerStyle={styles.content}
		/>
	)
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: theme.spacing.lg },
	row: { paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.xs },
	day: { marginTop: theme.spacing.xs, marginBottom: theme.spacing.md },
})
