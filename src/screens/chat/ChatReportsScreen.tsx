import { CHAT_REPORT_STATUSES, type ChatReport, queryChatReports } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { ChatReportRow } from "../../components/chat/ChatReportRow"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

export function ChatReportsScreen(): ReactElement {
	const { t } = useLocale()
	const { formatInstantDay } = useDateFormat(useStaffSchool().data?.timeZone)
	const [status, setStatus] = useState<ChatReport["status"]>("open")
	const result = usePagedQuery(queryChatReports(useStaffUser().schoolId, status))

	return (
		<Screen title={t("chat.reports.title")} isScrollable={false}>
			<PagedList
				result={result}
				header={
					<SegmentedTabs
						tabs={CHAT_REPORT_STATUSES.map((value) => ({
							value,
							label: t(`chat.reports.statuses.${value}`),
						}))}
						selectedValue={status}
						onSelect={setStatus}
					/>
				}
				getSectionTitle={({ createdAt }) => formatInstantDay(createdAt)}
				renderRow={(report) => <ChatReportRow report={report} />}
				empty={
					<EmptyState
						illustration="shield"
						satellites={["speechBalloon", "checkMarkButton"]}
						title={t(`chat.reports.empty.${status}.title`)}
						message={t(`chat.reports.empty.${status}.message`)}
					/>
				}
			/>
		</Screen>
	)
}
