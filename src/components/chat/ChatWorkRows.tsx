import { MAX_COUNTED_THREADS, queryChatReports } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useUnreadThreadCount } from "../../hooks/chat/useUnreadThreadCount"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

function MessagesRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const count = useUnreadThreadCount()
	const unreadText =
		count < MAX_COUNTED_THREADS
			? t("chat.work.unreadThreads", { count })
			: t("chat.work.manyUnreadThreads", { limit: count })
	return (
		<ListRow
			title={t("chat.work.messages")}
			subtitle={count > 0 ? unreadText : t("chat.work.writeToFamilies")}
			leading={<IllustrationTile name="speechBalloon" />}
			onPress={() => navigation.navigate("Chat")}
		/>
	)
}

function ReportsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: openReports } = useLiveQuery({
		...queryChatReports(useStaffUser().schoolId, "open"),
		limit: 1,
	})
	return (
		<ListRow
			title={t("chat.reports.title")}
			subtitle={
				openReports && t(openReports.length > 0 ? "chat.work.hasOpenReports" : "chat.work.noOpenReports")
			}
			leading={<IllustrationTile name="shield" />}
			onPress={() => navigation.navigate("ChatReports")}
		/>
	)
}

export function ChatWorkRows(): ReactElement | null {
	const { permissions } = useStaffUser()
	const isTeacher = permissions.includes("teacher")
	const isAdministrator = permissions.includes("admin")
	if (!isTeacher && !isAdministrator) return null

	return (
		<RowGroup>
			{isTeacher && <MessagesRow />}
			{isAdministrator && <ReportsRow />}
		</RowGroup>
	)
}
