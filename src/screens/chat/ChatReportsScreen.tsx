import { CHAT_REPORT_STATUSES, type ChatReport, queryChatReports } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { EmptyState } from "../../components/ui/EmptyState"
import { ListRow } from "../../components/ui/ListRow"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { IconTile } from "../../components/ui/Tile"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

export function ChatReportsScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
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
				renderRow={(report) => (
					<ListRow
						title={t(`chat.report.reasons.${report.reason}`)}
						subtitle={t("chat.reports.summary", {
							reporter: report.reporterName,
							reported: report.reportedName,
						})}
						leading={
							report.status === "open" ? (
								<IconTile name="flag" tone="orange" />
							) : (
								<IconTile name="checkmark" tone="green" />
							)
						}
						onPress={() => navigation.navigate("ChatReport", { reportId: report.id })}
					/>
				)}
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
