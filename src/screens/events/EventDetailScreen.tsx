import type { StaticScreenProps } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { EventCard } from "../../components/events/EventCard"
import { RegisteredChildRow } from "../../components/events/RegisteredChildRow"
import { type RegistrationRequest, RegistrationSheet } from "../../components/events/RegistrationSheet"
import { AutoDirectionText } from "../../components/ui/AutoDirectionText"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Notice } from "../../components/ui/Notice"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { useEventAttendance } from "../../hooks/events/useEventAttendance"
import { type EventWithSchool, useEventWithSchool } from "../../hooks/events/useEventWithSchool"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

function EventDetail({ event, school }: EventWithSchool): ReactElement {
	const { t } = useLocale()
	const isChild = useCurrentUser().role === "child"
	const attendance = useEventAttendance(event)
	const candidates = attendance.data?.registrableChildren ?? []
	const hasRegisteredChild = Boolean(attendance.data?.registeredChildren.length)
	const [registrationRequest, setRegistrationRequest] = useState<RegistrationRequest | null>(null)

	return (
		<Screen
			title={t("events.list.detailTitle")}
			footer={
				candidates.length > 0 && (
					<Button
						label={t(
							hasRegisteredChild ? "events.registration.registerSibling" : "events.registration.register",
						)}
						onPress={() => setRegistrationRequest({ event, candidates })}
					/>
				)
			}
		>
			<EventCard event={event} timeZone={school.timeZone} />
			<QueryView result={attendance} isCompact>
				{({ registeredChildren, isRegistrationOpen }) =>
					registeredChildren.length > 0 && !event.isCancelled ? (
						<RowGroup>
							{registeredChildren.map((child) => (
								<RegisteredChildRow
									key={child.id}
									eventId={event.id}
									child={child}
									canCancel={isRegistrationOpen && !isChild}
								/>
							))}
						</RowGroup>
					) : (
						isRegistrationOpen && isChild && <Notice message={t("events.registration.askAdult")} />
					)
				}
			</QueryView>
			{event.description !== "" && (
				<>
					<SectionHeader title={t("events.list.about")} />
					<Card>
						<AutoDirectionText text={event.description} />
					</Card>
				</>
			)}
			{registrationRequest && (
				<RegistrationSheet {...registrationRequest} onClose={() => setRegistrationRequest(null)} />
			)}
		</Screen>
	)
}

export function EventDetailScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
	const { t } = useLocale()
	return (
		<QueryScreen title={t("events.list.detailTitle")} result={useEventWithSchool(route.params.eventId)}>
			{(data) => <EventDetail {...data} />}
		</QueryScreen>
	)
}
