import type { VirtualClassDraft } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ClassForm } from "../../components/events/ClassForm"
import { DEFAULT_SLOT_TIMES } from "../../components/events/SlotTimeFields"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useManagedGrades } from "../../hooks/school/useManagedGrades"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"

export function NewVirtualClassScreen({ route }: StaticScreenProps<{ grade: string }>): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const result = combineResults({ school: useStaffSchool(), grades: useManagedGrades() })
	const title = t("events.classes.schedule")

	async function scheduleClass(draft: VirtualClassDraft): Promise<void> {
		await callFunction("scheduleVirtualClass", { ...draft, requestId })
		showSuccessToast(t("events.classes.scheduled"))
		navigation.navigate("StaffClasses", { grade: draft.grade }, { pop: true })
	}

	return (
		<QueryScreen title={title} result={result}>
			{({ school, grades }) => (
				<ClassForm
					title={title}
					submitLabel={t("events.classes.scheduleSubmit")}
					timeZone={school.timeZone}
					grades={grades}
					defaultValues={{
						...DEFAULT_SLOT_TIMES,
						title: "",
						illustration: "laptop",
						grade: route.params.grade,
						roomName: "",
						meetingUrl: "",
					}}
					onSubmit={scheduleClass}
				/>
			)}
		</QueryScreen>
	)
}
