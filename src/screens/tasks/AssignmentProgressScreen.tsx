import { assignmentsCollection } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AssignmentCard } from "../../components/tasks/AssignmentCard"
import { AssignmentStudents } from "../../components/tasks/AssignmentStudents"
import { AppText } from "../../components/ui/AppText"
import { Button } from "../../components/ui/Button"
import { DeleteButton } from "../../components/ui/DeleteButton"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { showSuccessToast } from "../../helpers/toasts"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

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
					<AssignmentStudents
						isDone={false}
						students={students.filter(
							({ id }) => assignment.childIds.includes(id) && !assignment.doneChildIds.includes(id),
						)}
					/>
					<AssignmentStudents
						isDone
						students={students.filter(({ id }) => assignment.doneChildIds.includes(id))}
					/>
				</Screen>
			)}
		</QueryScreen>
	)
}
