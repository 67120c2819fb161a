import { type Assignment, queryAssignments } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import {
	type GradeScreenProps,
	type GradeSelection,
	ManagedGradeGate,
} from "../../components/school/ManagedGradeGate"
import { AssignmentCard } from "../../components/tasks/AssignmentCard"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

type RowProps = { assignment: Assignment; timeZone: string }

const AssignmentRow = memo(function AssignmentRow({ assignment, timeZone }: RowProps): ReactElement {
	const navigation = useNavigation()
	return (
		<AssignmentCard
			assignment={assignment}
			timeZone={timeZone}
			onPress={() => navigation.navigate("AssignmentProgress", { assignmentId: assignment.id })}
		/>
	)
})

function GradeAssignments({ school, grade, gradePicker }: GradeSelection): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = usePagedQuery(queryAssignments(school.id, grade))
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
				header={gradePicker}
				renderRow={(assignment) => <AssignmentRow assignment={assignment} timeZone={school.timeZone} />}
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

export function AssignmentsScreen({ route }: GradeScreenProps): ReactElement {
	const { t } = useLocale()

	return (
		<ManagedGradeGate route={route} title={t("tasks.assignments.title")}>
			{(selection) => <GradeAssignments {...selection} />}
		</ManagedGradeGate>
	)
}
