import { getChatKey, queryChatReports, queryUnreadInboxEntries } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

function MessagesRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: countText } = useRowCountText(queryUnreadInboxEntries(getChatKey(useStaffUser())))
	return (
		<ListRow
			title={t("chat.work.messages")}
			subtitle={countText ? t("chat.work.unreadThreads", { countText }) : t("chat.work.writeToFamilies")}
			leading={<IllustrationTile name="speechBalloon" />}
			onPress={() => navigation.navigate("Chat")}
		/>
	)
}

function ReportsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: countText } = useRowCountText(queryChatReports(useStaffUser().schoolId, "open"))
	return (
		<ListRow
			title={t("chat.reports.title")}
			subtitle={countText ? t("chat.work.openReports", { countText }) : t("chat.work.reportsHint")}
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
