import { countAttendance, formatDate, getLatestSchoolDay, isSchoolDay, type School } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useAttendanceDraft } from "../../hooks/academics/useAttendanceDraft"
import { useRoster } from "../../hooks/academics/useRoster"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useServices } from "../../hooks/useServices"
import { DiscardGuard } from "../form/DiscardGuard"
import { NoStudentsState } from "../school/NoStudentsState"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Layout"
import { Notice } from "../ui/Notice"
import { PagedList } from "../ui/PagedList"
import { Screen } from "../ui/Screen"
import { AttendanceRow } from "./AttendanceRow"
import { AttendanceTotalsRow } from "./AttendanceTotalsRow"

type Props = { school: School; grade: string; initialDate?: string }

export function AttendanceEditor({ school, grade, initialDate }: Props): ReactElement {
	const { t, language } = useLocale()
	const { DatePicker } = useServices()
	const today = useToday(school.timeZone)
	const [date, setDate] = useState(initialDate ?? getLatestSchoolDay(school, today))
	const [isPickingDate, setIsPickingDate] = useState(false)
	const [expandedId, setExpandedId] = useState<string | null>(null)
	const roster = useRoster(grade, date)
	const draft = useAttendanceDraft(grade, date, roster.data ?? [])
	const unsavedCount = draft.unsavedEntries.length
	const hasStudents = !roster.error && Boolean(roster.data?.length)

	function selectDate(nextDate: string): void {
		setIsPickingDate(false)
		setExpandedId(null)
		setDate(nextDate)
	}

	async function saveAttendance(): Promise<void> {
		setExpandedId(null)
		await draft.saveDraft()
		showSuccessToast(t("academics.attendance.saved"))
	}

	const header = (
		<>
			<Row>
				<Column fill>
					<AppText bold size="title">
						{t("common.grade", { grade })}
					</AppText>
					<AppText size="small" color="textSecondary">
						{formatDate(date, language, "weekdayDayMonth")}
					</AppText>
				</Column>
				<IconButton
					icon="calendar-outline"
					accessibilityLabel={t("academics.attendance.changeDate")}
					onPress={() => setIsPickingDate(true)}
				/>
			</Row>
			{date > today && <Notice message={t("errors.attendance-in-future")} />}
			{!isSchoolDay(school, date) && <Notice tone="gold" message={t("academics.attendance.weekendNotice")} />}
			{hasStudents && <AttendanceTotalsRow totals={countAttendance(draft.displayedEntries)} />}
		</>
	)
	const footer =
		unsavedCount === 0 ? (
			<Notice tone="green" icon="checkmark-circle" message={t("academics.attendance.upToDate")} />
		) : (
			<Button
				label={t("academics.attendance.saveAll", { count: unsavedCount })}
				disabled={date > today}
				requiresNetwork
				onPress={saveAttendance}
			/>
		)
	return (
		<Screen title={t("academics.sections.attendance")} isScrollable={false} footer={hasStudents && footer}>
			<PagedList
				result={roster}
				header={header}
				empty={<NoStudentsState school={school} />}
				renderRow={(entry) => (
					<AttendanceRow
						student={entry.student}
						absenceNote={entry.absenceNote}
						status={draft.getStatus(entry)}
						isExpanded={entry.id === expandedId}
						onChangeStatus={draft.setStatus}
						onChangeExpandedId={setExpandedId}
					/>
				)}
			/>
			{isPickingDate && (
				<DatePicker
					mode="date"
					value={date}
					maximumDate={today}
					onConfirm={selectDate}
					onCancel={() => setIsPickingDate(false)}
				/>
			)}
			<DiscardGuard hasUnsavedChanges={draft.hasUnsavedEdits} />
		</Screen>
	)
}
