import { getLatestSchoolDay, joinDetails, type RosterEntry } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { AttendanceHero } from "../../components/academics/AttendanceHero"
import { AttendancePill } from "../../components/academics/AttendancePill"
import { RosterRow } from "../../components/academics/RosterRow"
import { ClassShortcuts } from "../../components/school/ClassShortcuts"
import {
	type GradeScreenProps,
	type GradeSelection,
	ManagedGradeGate,
} from "../../components/school/ManagedGradeGate"
import { NoStudentsState } from "../../components/school/NoStudentsState"
import { EnrollmentRequestsRow } from "../../components/school/RequestRows"
import { PagedList } from "../../components/ui/PagedList"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useRoster } from "../../hooks/academics/useRoster"
import { usePendingEnrollmentCount } from "../../hooks/school/usePendingEnrollments"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

const ClassStudentRow = memo(function ClassStudentRow({
	student,
	absenceNote,
	savedStatus,
}: Pick<RosterEntry, "student" | "absenceNote" | "savedStatus">): ReactElement {
	const navigation = useNavigation()
	return (
		<RosterRow
			student={student}
			absenceNote={absenceNote}
			trailing={savedStatus && <AttendancePill status={savedStatus} />}
			onPress={() => navigation.navigate("Student", { studentId: student.id })}
		/>
	)
})

function GradeRoster({ school, grade, gradePicker }: GradeSelection): ReactElement {
	const { t } = useLocale()
	const date = getLatestSchoolDay(school, useToday(school.timeZone))
	const roster = useRoster(grade, date)
	const hasRequests = usePendingEnrollmentCount() > 0
	const entries = roster.data ?? []

	const header = (
		<>
			{gradePicker}
			{roster.isLoading && <SkeletonBlock height={137} />}
			{entries.length > 0 && <AttendanceHero grade={grade} date={date} roster={entries} />}
			<ClassShortcuts grade={grade} />
			{hasRequests && (
				<RowGroup>
					<EnrollmentRequestsRow />
				</RowGroup>
			)}
		</>
	)
	return (
		<Screen title={t("school.class.tab")} isScrollable={false}>
			<PagedList
				result={roster}
				header={header}
				empty={<NoStudentsState isCompact school={school} />}
				getSectionTitle={() =>
					joinDetails(t("common.grade", { grade }), t("common.students", { count: entries.length }))
				}
				renderRow={(entry) => (
					<ClassStudentRow
						student={entry.student}
						absenceNote={entry.absenceNote}
						savedStatus={entry.savedStatus}
					/>
				)}
			/>
		</Screen>
	)
}

export function ClassScreen({ route }: GradeScreenProps): ReactElement {
	const { t } = useLocale()

	return (
		<ManagedGradeGate route={route} title={t("school.class.tab")}>
			{(selection) => <GradeRoster {...selection} />}
		</ManagedGradeGate>
	)
}
