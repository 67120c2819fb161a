import { getLatestSchoolDay, joinDetails, type School } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useState } from "react"
import { AttendanceHero } from "../../components/academics/AttendanceHero"
import { AttendancePill } from "../../components/academics/AttendancePill"
import { RosterRow } from "../../components/academics/RosterRow"
import { ClassShortcuts } from "../../components/school/ClassShortcuts"
import { GradePicker } from "../../components/school/GradePicker"
import { NoStudentsState } from "../../components/school/NoStudentsState"
import { EnrollmentRequestsRow } from "../../components/school/RequestRows"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useRoster } from "../../hooks/academics/useRoster"
import { useManagedGrades } from "../../hooks/school/useManagedGrades"
import { usePendingEnrollmentCount } from "../../hooks/school/usePendingEnrollments"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

type GradeRosterProps = { school: School; grade: string; gradePicker: ReactNode }

function GradeRoster({ school, grade, gradePicker }: GradeRosterProps): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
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
		<PagedList
			result={roster}
			header={header}
			empty={<NoStudentsState school={school} />}
			getSectionTitle={() =>
				joinDetails(t("common.grade", { grade }), t("common.students", { count: entries.length }))
			}
			renderRow={(entry) => (
				<RosterRow
					entry={entry}
					trailing={entry.savedStatus && <AttendancePill status={entry.savedStatus} />}
					onPress={() => navigation.navigate("Student", { studentId: entry.id })}
				/>
			)}
		/>
	)
}

export function ClassScreen(): ReactElement {
	const { t } = useLocale()
	const [selectedGrade, setSelectedGrade] = useState<string | null>(null)
	const result = combineResults({ school: useStaffSchool(), grades: useManagedGrades() })

	return (
		<QueryScreen title={t("school.class.tab")} result={result}>
			{({ school, grades }) => {
				const grade = grades.find((name) => name === selectedGrade) ?? grades[0]
				return (
					<Screen title={t("school.class.tab")} isScrollable={grade === undefined}>
						{grade === undefined ? (
							<EmptyState
								illustration="school"
								title={t("school.class.noGradesTitle")}
								message={t("school.class.noGradesMessage")}
							/>
						) : (
							<GradeRoster
								school={school}
								grade={grade}
								gradePicker={
									<GradePicker grades={grades} selectedGrade={grade} onSelect={setSelectedGrade} />
								}
							/>
						)}
					</Screen>
				)
			}}
		</QueryScreen>
	)
}
