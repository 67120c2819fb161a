import { type EventDraft, getSlotTimes } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { EventForm } from "../../components/events/EventForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useEventWithSchool } from "../../hooks/events/useEventWithSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"

export function EditEventScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
	const { eventId } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()

	async function updateEvent(draft: EventDraft): Promise<void> {
		await callFunction("updateEvent", { ...draft, eventId })
		showSuccessToast(t("events.staff.saved"))
		navigation.goBack()
	}

	return (
		<QueryScreen title={t("events.staff.edit")} result={useEventWithSchool(eventId)}>
			{({ event, school: { timeZone } }) => {
				const { title, illustration, location, capacity, description } = event
				return (
					<EventForm
						title={t("events.staff.edit")}
						submitLabel={t("common.save")}
						timeZone={timeZone}
						defaultValues={{
							...getSlotTimes(event, timeZone),
							title,
							illustration,
							location,
							description,
							capacity: String(capacity),
						}}
						onSubmit={updateEvent}
					/>
				)
			}}
		</QueryScreen>
	)
}
