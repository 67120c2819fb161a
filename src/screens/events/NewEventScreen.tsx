import type { EventDraft } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { EventForm } from "../../components/events/EventForm"
import { DEFAULT_SLOT_TIMES } from "../../components/events/SlotTimeFields"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"

export function NewEventScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()

	async function createEvent(draft: EventDraft): Promise<void> {
		await callFunction("createEvent", { ...draft, requestId })
		showSuccessToast(t("events.staff.created"))
		navigation.goBack()
	}

	return (
		<QueryScreen title={t("events.staff.create")} result={useStaffSchool()}>
			{({ timeZone }) => (
				<EventForm
					title={t("events.staff.create")}
					submitLabel={t("events.staff.createSubmit")}
					timeZone={timeZone}
					defaultValues={{
						...DEFAULT_SLOT_TIMES,
						title: "",
						illustration: "partyPopper",
						location: "",
						capacity: "",
						description: "",
					}}
					onSubmit={createEvent}
				/>
			)}
		</QueryScreen>
	)
}
