import { queryAssignments, type School } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { GradePicker } from "../../components/school/GradePicker"
import { AssignmentCard } from "../../components/tasks/AssignmentCard"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { useManagedGrades } from "../../hooks/school/useManagedGrades"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

function GradeAssignments({ school, grades }: { school: School; grades: string[] }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const [chosenGrade, setChosenGrade] = useState<string>()
	const grade = grades.find((candidate) => candidate === chosenGrade) ?? grades[0]
	const result = usePagedQuery(grade === undefined ? null : queryAssignments(school.id, grade))

	if (grade === undefined) {
		return (
			<Screen title={t("tasks.assignments.title")}>
				<EmptyState
					illustration="school"
					title={t("tasks.assignments.noGradesTitle")}
					message={t("tasks.assignments.noGradesMessage")}
				/>
			</Screen>
		)
	}
	return (
		<Screen
			title={t("tasks.assignments.title")}
			isScrollable={false}
			footer={
				<Button
					label={t("tasks.assignments.new")}
					icon="add"
					onPress={() => navigation.navigate("NewAssignment", { grade })}
				/>
			}
		>
			<PagedList
				result={result}
				layout="cards"
				header={<GradePicker grades={grades} selectedGrade={grade} onSelect={setChosenGrade} />}
				renderRow={(assignment) => (
					<AssignmentCard
						assignment={assignment}
						timeZone={school.timeZone}
						onPress={() => navigation.navigate("AssignmentProgress", { assignmentId: assignment.id })}
					/>
				)}
				empty={
					<EmptyState
						illustration="notebook"
						satellites={["abacus", "pencil", "microscope"]}
						title={t("tasks.assignments.emptyTitle")}
						message={t("tasks.assignments.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function AssignmentsScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<QueryScreen
			title={t("tasks.assignments.title")}
			result={combineResults({ school: useStaffSchool(), grades: useManagedGrades() })}
		>
			{(data) => <GradeAssignments {...data} />}
		</QueryScreen>
	)
}
