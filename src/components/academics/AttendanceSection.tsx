import { countAttendance, formatDate, getMonthRange, queryChildAttendance } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { ListRow } from "../ui/ListRow"
import { MonthCalendar } from "../ui/MonthCalendar"
import { Notice } from "../ui/Notice"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SkeletonBlock } from "../ui/Skeleton"
import { AbsenceNoteList } from "./AbsenceNoteList"
import { AttendancePill } from "./AttendancePill"
import { getStatusStyle } from "./attendanceStyles"
import { AttendanceTotalsRow } from "./AttendanceTotalsRow"
import type { SectionProps } from "./sections"

export function AttendanceSection({ school, scope }: SectionProps): ReactElement {
	const { t, language } = useLocale()
	const today = useToday(school.timeZone)
	const [month, setMonth] = useState(today.slice(0, 7))
	const { firstDate, lastDate } = getMonthRange(month)
	const result = useLiveQuery(queryChildAttendance(scope, firstDate, lastDate))
	const records = result.data ?? []
	const exceptions = records.filter(({ status }) => status !== "present").reverse()
	const marksByDate = Object.fromEntries(
		records.map(({ date, status }) => [
			date,
			{ label: t(`academics.statuses.${status}`), tone: getStatusStyle(status).tone },
		]),
	)

	return (
		<>
			<MonthCalendar month={month} onChangeMonth={setMonth} today={today} marksByDate={marksByDate} />
			<QueryView
				isCompact
				result={result}
				skeleton={<SkeletonBlock height={64} />}
				empty={<Notice message={t("academics.attendance.emptyMonth")} />}
			>
				{() => <AttendanceTotalsRow totals={countAttendance(records)} />}
			</QueryView>
			{exceptions.length > 0 && (
				<RowGroup>
					{exceptions.map(({ id, date, status }) => (
						<ListRow
							key={id}
							title={formatDate(date, language, "weekdayDayMonth")}
							trailing={<AttendancePill status={status} />}
						/>
					))}
				</RowGroup>
			)}
			{!result.error && <AbsenceNoteList scope={scope} />}
		</>
	)
}
