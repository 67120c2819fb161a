import { type ChatReport, chatReportsCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { REPORT_STATUS_STYLES } from "../../components/chat/reportStatus"
import { AppText } from "../../components/ui/AppText"
import { AutoDirectionText } from "../../components/ui/AutoDirectionText"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Column, Row } from "../../components/ui/Layout"
import { Pill } from "../../components/ui/Pill"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { ValueRow } from "../../components/ui/ValueRow"
import { theme } from "../../helpers/theme"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

function ReportDetails({ report }: { report: ChatReport }): ReactElement {
	const { t } = useLocale()
	const { formatInstant } = useDateFormat(useStaffSchool().data?.timeZone)

	return (
		<>
			<Card>
				<Row>
					<Column fill>
						<AppText bold size="subtitle">
							{t(`chat.report.reasons.${report.reason}`)}
						</AppText>
						<AppText size="small" color="textSecondary">
							{formatInstant(report.createdAt)}
						</AppText>
					</Column>
					<Pill
						{...REPORT_STATUS_STYLES[report.status]}
						label={t(`chat.reports.statuses.${report.status}`)}
					/>
				</Row>
				{report.note !== "" && <AutoDirectionText text={report.note} />}
			</Card>
			<RowGroup>
				<ValueRow label={t("chat.reports.reporter")} value={report.reporterName} />
				<ValueRow label={t("chat.reports.reported")} value={report.reportedName} />
				<ValueRow label={t("chat.reports.student")} value={report.childName} />
			</RowGroup>
			<SectionHeader title={t("chat.reports.excerpt")} />
			<RowGroup>
				{report.excerpt.map(({ id, senderId, text, sentAt }) => (
					<Column key={id} accessible gap="xs" style={styles.message}>
						<Row wrap gap="xs" justify="space-between">
							<AppText bold size="small" color={senderId === report.reportedId ? "orange" : "blue"}>
								{senderId === report.reportedId ? report.reportedName : report.reporterName}
							</AppText>
							<AppText size="caption" color="textSecondary">
								{formatInstant(sentAt)}
							</AppText>
						</Row>
						<AutoDirectionText text={text} />
					</Column>
				))}
			</RowGroup>
		</>
	)
}

export function ChatReportScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const result = useLiveDocument(chatReportsCollection, route.params.reportId)
	const openReport = result.data?.status === "open" ? result.data : null

	async function resolveReport(report: ChatReport): Promise<void> {
		await callFunction("resolveChatReport", { reportId: report.id })
		showSuccessToast(t("chat.reports.resolved", { name: report.reporterName }))
	}

	return (
		<Screen
			title={t("chat.reports.detailTitle")}
			footer={
				openReport && (
					<Button
						requiresNetwork
						label={t("chat.reports.resolve")}
						onPress={() => resolveReport(openReport)}
					/>
				)
			}
		>
			<QueryView result={result}>{(report) => <ReportDetails report={report} />}</QueryView>
		</Screen>
	)
}

const styles = StyleSheet.create({ message: { paddingVertical: theme.spacing.md } })
