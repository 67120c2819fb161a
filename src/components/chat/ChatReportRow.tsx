import type { ChatReport } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IconTile } from "../ui/Tile"
import { REPORT_STATUS_STYLES } from "./reportStatus"

export const ChatReportRow = memo(function ChatReportRow({ report }: { report: ChatReport }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { icon, tone } = REPORT_STATUS_STYLES[report.status]

	return (
		<ListRow
			title={t(`chat.report.reasons.${report.reason}`)}
			subtitle={t("chat.reports.summary", { reporter: report.reporterName, reported: report.reportedName })}
			leading={<IconTile name={icon} tone={tone} />}
			onPress={() => navigation.navigate("ChatReport", { reportId: report.id })}
		/>
	)
})
