import { formatContactRelation, type InboxEntry } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import { type ReactElement, useRef } from "react"
import { type FlatList, ScrollView, StyleSheet } from "react-native"
import { MessageList } from "../../components/chat/MessageList"
import { ThreadFooter } from "../../components/chat/ThreadFooter"
import { ThreadMenu } from "../../components/chat/ThreadMenu"
import { ThreadSkeleton } from "../../components/chat/ThreadSkeleton"
import { AppText } from "../../components/ui/AppText"
import { Avatar } from "../../components/ui/Avatar"
import { EmptyState } from "../../components/ui/EmptyState"
import { Column, Row } from "../../components/ui/Layout"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { theme } from "../../helpers/theme"
import { useInboxEntry } from "../../hooks/chat/useInboxEntry"
import { useReadReceipt } from "../../hooks/chat/useReadReceipt"
import { useSendMessage } from "../../hooks/chat/useSendMessage"
import { type ThreadMessage, useThreadMessages } from "../../hooks/chat/useThreadMessages"
import { useSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"

function ThreadContent({ entry }: { entry: InboxEntry }): ReactElement {
	const { t } = useLocale()
	const listRef = useRef<FlatList<ThreadMessage>>(null)
	const { data: school } = useSchool(entry.schoolId)
	const { messages, history } = useThreadMessages(entry)
	const sendMessage = useSendMessage(entry.threadId)
	useReadReceipt(entry, history.data?.[0]?.sequence)

	function sendAndScroll(text: string): Promise<void> {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
		return sendMessage(text)
	}

	const title = (
		<Row>
			<Avatar person={{ name: entry.contactName, photoUrl: entry.contactPhotoUrl }} />
			<Column fill>
				<AppText role="heading" bold numberOfLines={1}>
					{entry.contactName}
				</AppText>
				<AppText size="small" color="textSecondary" numberOfLines={1}>
					{formatContactRelation(entry, t)}
				</AppText>
			</Column>
		</Row>
	)

	return (
		<Screen
			title={title}
			headerActions={entry.messageCount > 0 && <ThreadMenu entry={entry} />}
			isScrollable={false}
			offlineMessage={t("chat.offline")}
			footer={<ThreadFooter entry={entry} onSend={sendAndScroll} />}
		>
			{messages.length > 0 ? (
				<MessageList ref={listRef} messages={messages} history={history} timeZone={school?.timeZone} />
			) : (
				<ScrollView contentContainerStyle={styles.placeholder}>
					<QueryView result={history} skeleton={<ThreadSkeleton />}>
						{() => (
							<EmptyState
								illustration="handshake"
								satellites={["school", "houseWithGarden", "speechBalloon"]}
								title={t("chat.thread.emptyTitle")}
								message={t("chat.thread.emptyMessage", { name: entry.contactName })}
							/>
						)}
					</QueryView>
				</ScrollView>
			)}
		</Screen>
	)
}

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useInboxEntry(route.params.threadId)
	return (
		<QueryScreen title={t("chat.title")} result={result} skeleton={<ThreadSkeleton />}>
			{(entry) => <ThreadContent key={entry.id} entry={entry} />}
		</QueryScreen>
	)
}

const styles = StyleSheet.create({
	placeholder: { flexGrow: 1, justifyContent: "flex-end", padding: theme.spacing.lg },
})
