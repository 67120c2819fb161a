import { getChatKey, queryChatReports, queryUnreadInboxEntries } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { RowGroup } from "../ui/RowGroup"
import { SummaryRow } from "../ui/SummaryRow"

function MessagesRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const unreadCount = useRowCountText(queryUnreadInboxEntries(getChatKey(useStaffUser())))
	return (
		<SummaryRow
			illustration="speechBalloon"
			title={t("chat.work.messages")}
			hasPendingWork={Boolean(unreadCount.data)}
			summary={mapResult(unreadCount, (countText) =>
				countText ? t("chat.work.unreadThreads", { countText }) : t("chat.work.writeToFamilies"),
			)}
			onPress={() => navigation.navigate("Chat")}
		/>
	)
}

function ReportsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const openCount = useRowCountText(queryChatReports(useStaffUser().schoolId, "open"))
	return (
		<SummaryRow
			illustration="shield"
			title={t("chat.reports.title")}
			hasPendingWork={Boolean(openCount.data)}
			summary={mapResult(openCount, (countText) =>
				countText ? t("chat.work.openReports", { countText }) : t("chat.work.reportsHint"),
			)}
			onPress={() => navigation.navigate("ChatReports")}
		/>
	)
}

export function ChatWorkRows(): ReactElement | null {
	const { permissions } = useStaffUser()
	const isTeacher = permissions.includes("teacher")
	const isAdmin = permissions.includes("admin")
	if (!isTeacher && !isAdmin) return null

	return (
		<RowGroup>
			{isTeacher && <MessagesRow />}
			{isAdmin && <ReportsRow />}
		</RowGroup>
	)
}
