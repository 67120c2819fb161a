import { assignmentsCollection } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { type AssignmentFields, AssignmentForm } from "../../components/tasks/AssignmentForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function EditAssignmentScreen({ route }: StaticScreenProps<{ assignmentId: string }>): ReactElement {
	const { assignmentId } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const result = combineResults({
		school: useStaffSchool(),
		assignment: useLiveDocument(assignmentsCollection, assignmentId),
	})
	const title = t("tasks.assignments.editTitle")

	async function saveAssignment(fields: AssignmentFields): Promise<void> {
		await callFunction("updateAssignment", { ...fields, assignmentId })
		showSuccessToast(t("tasks.form.saved"))
		navigation.goBack()
	}

	return (
		<QueryScreen title={title} result={result}>
			{({ school, assignment }) => (
				<AssignmentForm
					title={title}
					submitLabel={t("common.save")}
					timeZone={school.timeZone}
					assignment={assignment}
					onSave={saveAssignment}
				/>
			)}
		</QueryScreen>
	)
}
