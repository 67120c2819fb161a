import { countAttendedStudents, getLatestSchoolDay, joinDetails, type School } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useRoster } from "../../hooks/academics/useRoster"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { SummaryRow } from "../ui/SummaryRow"
import { IllustrationTile } from "../ui/Tile"
import { describeRoster } from "./describeRoster"

// Each row loads a whole roster, so a teacher of many grades reaches the rest through the Class tab.
const MAX_ROW_COUNT = 2

function AttendanceWorkRow({ school, grade }: { school: School; grade: string }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { today, formatDay } = useDateFormat(school.timeZone)
	const date = getLatestSchoolDay(school, today)
	const roster = useRoster(grade, date)
	const entries = roster.data ?? []
	const summary = mapResult(roster, () => joinDetails(formatDay(date), describeRoster(entries, t)))

	return (
		<SummaryRow
			illustration="clipboard"
			title={t("academics.attendance.gradeTitle", { grade })}
			summary={summary}
			hasPendingWork={entries.length > 0 && countAttendedStudents(entries) === null}
			onPress={() => navigation.navigate("Attendance", { grade, date })}
		/>
	)
}

export function AcademicsWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { grades } = useStaffUser()
	const { data: school } = useStaffSchool()
	if (!school || grades.length === 0) return null

	return (
		<RowGroup>
			{grades.slice(0, MAX_ROW_COUNT).map((grade) => (
				<AttendanceWorkRow key={grade} school={school} grade={grade} />
			))}
			{grades.length > MAX_ROW_COUNT && (
				<ListRow
					title={t("academics.attendance.otherGrades")}
					subtitle={grades.slice(MAX_ROW_COUNT).join(t("common.listSeparator"))}
					leading={<IllustrationTile name="bustsInSilhouette" />}
					onPress={() => navigation.navigate("Class")}
				/>
			)}
		</RowGroup>
	)
}
