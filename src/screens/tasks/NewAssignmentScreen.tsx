import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { type AssignmentFields, AssignmentForm } from "../../components/tasks/AssignmentForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"

export function NewAssignmentScreen({ route }: StaticScreenProps<{ grade: string }>): ReactElement {
	const { grade } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const title = t("tasks.assignments.new")

	async function postAssignment(fields: AssignmentFields): Promise<void> {
		await callFunction("createAssignment", { ...fields, requestId, grade })
		showSuccessToast(t("tasks.assignments.posted"))
		navigation.goBack()
	}

	return (
		<QueryScreen title={title} result={useStaffSchool()}>
			{({ timeZone }) => (
				<AssignmentForm
					title={title}
					submitLabel={t("tasks.assignments.post", { grade })}
					timeZone={timeZone}
					onSave={postAssignment}
				/>
			)}
		</QueryScreen>
	)
}
