import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useCallback, useState } from "react"
import { InboxEmptyState } from "../../components/chat/InboxEmptyState"
import { InboxRow } from "../../components/chat/InboxRow"
import { SearchBox } from "../../components/form/SearchBox"
import { IconButton } from "../../components/ui/IconButton"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useInbox } from "../../hooks/chat/useInbox"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useDebouncedValue } from "../../hooks/useDebouncedValue"
import { useLocale } from "../../hooks/useLocale"

export function InboxScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isTeacher = useCurrentUser().role === "staff"
	const [searchText, setSearchText] = useState("")
	const result = useInbox(useDebouncedValue(searchText))
	const openThread = useCallback(
		(threadId: string) => navigation.navigate("ChatThread", { threadId }),
		[navigation],
	)

	return (
		<Screen
			title={t("chat.title")}
			isScrollable={false}
			offlineMessage={t("chat.offline")}
			headerActions={
				isTeacher && (
					<IconButton
						icon="create-outline"
						variant="primary"
						accessibilityLabel={t("chat.newMessage.title")}
						onPress={() => navigation.navigate("NewMessage")}
					/>
				)
			}
		>
			<PagedList
				result={result}
				header={
					isTeacher && (
						<SearchBox placeholder={t("chat.inbox.search")} value={searchText} onChangeText={setSearchText} />
					)
				}
				getSectionTitle={({ lastMessage }) =>
					t(lastMessage ? "chat.inbox.conversations" : "chat.inbox.start")
				}
				renderRow={(entry) => <InboxRow entry={entry} onOpen={openThread} />}
				empty={<InboxEmptyState isSearching={searchText.trim() !== ""} />}
			/>
		</Screen>
	)
}
