import {
	getSlotTimes,
	meetingLinksCollection,
	type VirtualClassDraft,
	virtualClassesCollection,
} from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ClassForm } from "../../components/events/ClassForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function EditVirtualClassScreen({ route }: StaticScreenProps<{ classId: string }>): ReactElement {
	const { classId } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const result = combineResults({
		school: useStaffSchool(),
		virtualClass: useLiveDocument(virtualClassesCollection, classId),
		link: useLiveDocument(meetingLinksCollection, classId),
	})

	async function updateClass(draft: VirtualClassDraft): Promise<void> {
		await callFunction("updateVirtualClass", { ...draft, classId })
		showSuccessToast(t("events.classes.saved"))
		navigation.goBack()
	}

	return (
		<QueryScreen title={t("events.classes.edit")} result={result}>
			{({ school: { timeZone }, virtualClass, link: { meetingUrl } }) => {
				const { title, illustration, grade, roomName } = virtualClass
				return (
					<ClassForm
						title={t("events.classes.edit")}
						submitLabel={t("common.save")}
						timeZone={timeZone}
						grades={[grade]}
						defaultValues={{
							...getSlotTimes(virtualClass, timeZone),
							title,
							illustration,
							grade,
							roomName,
							meetingUrl,
						}}
						onSubmit={updateClass}
					/>
				)
			}}
		</QueryScreen>
	)
}
