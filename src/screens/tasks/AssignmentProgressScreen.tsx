import { assignmentsCollection, type Student } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AssignmentCard } from "../../components/tasks/AssignmentCard"
import { AppText } from "../../components/ui/AppText"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { DeleteButton } from "../../components/ui/DeleteButton"
import { Icon } from "../../components/ui/Icon"
import { ListRow } from "../../components/ui/ListRow"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { showSuccessToast } from "../../helpers/toasts"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

function StudentSection({ students, isDone }: { students: Student[]; isDone: boolean }): ReactElement | null {
	const { t } = useLocale()
	if (students.length === 0) return null
	return (
		<>
			<SectionHeader
				title={t(isDone ? "tasks.assignments.done" : "tasks.assignments.notDone")}
				caption={t("common.students", { count: students.length })}
			/>
			<RowGroup>
				{students.map((student) => (
					<ListRow
						key={student.id}
						title={student.name}
						leading={<Avatar person={student} size={40} />}
						trailing={
							isDone ? (
								<Icon name="checkmark-circle" size={26} color="green" />
							) : (
								<Icon name="time-outline" size={26} color="inputBorder" />
							)
						}
					/>
				))}
			</RowGroup>
		</>
	)
}

export function AssignmentProgressScreen({
	route,
}: StaticScreenProps<{ assignmentId: string }>): ReactElement {
	const { assignmentId } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const assignmentResult = useLiveDocument(assignmentsCollection, assignmentId)
	const result = combineResults({
		school: useStaffSchool(),
		assignment: assignmentResult,
		students: useGradeStudents(assignmentResult.data?.grade ?? null),
	})
	const title = t("tasks.assignments.assignment")

	async function deleteAssignment(): Promise<void> {
		await callFunction("deleteAssignment", { assignmentId })
		showSuccessToast(t("tasks.assignments.deleted"))
		navigation.goBack()
	}

	return (
		<QueryScreen title={title} result={result}>
			{({ school, assignment, students }) => (
				<Screen
					title={title}
					headerActions={
						<DeleteButton
							label={t("tasks.assignments.delete")}
							title={t("tasks.assignments.deleteTitle")}
							message={t("tasks.assignments.deleteMessage")}
							onDelete={deleteAssignment}
						/>
					}
					footer={
						<Button
							label={t("tasks.assignments.editTitle")}
							icon="create-outline"
							variant="secondary"
							onPress={() => navigation.navigate("EditAssignment", { assignmentId })}
						/>
					}
				>
					<AssignmentCard assignment={assignment} timeZone={school.timeZone}>
						{assignment.instructions !== "" && <AppText>{assignment.instructions}</AppText>}
					</AssignmentCard>
					<StudentSection
						isDone={false}
						students={students.filter(
							({ id }) => assignment.childIds.includes(id) && !assignment.doneChildIds.includes(id),
						)}
					/>
					<StudentSection
						isDone
						students={students.filter(({ id }) => assignment.doneChildIds.includes(id))}
					/>
				</Screen>
			)}
		</QueryScreen>
	)
}
