import { isSlotClosed, queryEventRegistrations } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { CancelEventButton } from "../../components/events/CancelEventButton"
import { EventCard } from "../../components/events/EventCard"
import { SeatUsage } from "../../components/events/SeatUsage"
import { AutoDirectionText } from "../../components/ui/AutoDirectionText"
import { Avatar } from "../../components/ui/Avatar"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { Row } from "../../components/ui/Layout"
import { ListRow } from "../../components/ui/ListRow"
import { PagedList } from "../../components/ui/PagedList"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { type EventWithSchool, useEventWithSchool } from "../../hooks/events/useEventWithSchool"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { usePagedQuery } from "../../hooks/usePagedQuery"

const PAGE_SIZE = 30

const AttendeeRow = memo(function AttendeeRow(attendee: {
	name: string
	photoUrl: string | null
}): ReactElement {
	return <ListRow leading={<Avatar person={attendee} />} title={attendee.name} />
})

function EventAttendees({ event, school }: EventWithSchool): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isClosed = isSlotClosed(event, useNow())
	const result = usePagedQuery({ ...queryEventRegistrations(school.id, event.id), limit: PAGE_SIZE })

	const footer = (
		<Row align="stretch">
			<CancelEventButton eventId={event.id} />
			<Button
				label={t("events.staff.edit")}
				fill
				onPress={() => navigation.navigate("EditEvent", { eventId: event.id })}
			/>
		</Row>
	)

	return (
		<Screen title={t("events.list.detailTitle")} isScrollable={false} footer={!isClosed && footer}>
			<PagedList
				result={result}
				header={
					<>
						<EventCard event={event} timeZone={school.timeZone}>
							{event.description !== "" && <AutoDirectionText size="small" text={event.description} />}
							<SeatUsage event={event} />
						</EventCard>
						<SectionHeader
							title={t("events.staff.attendees")}
							caption={t("common.students", { count: event.registeredCount })}
						/>
					</>
				}
				getSectionTitle={({ grade }) => t("common.grade", { grade })}
				renderRow={({ name, photoUrl }) => <AttendeeRow name={name} photoUrl={photoUrl} />}
				empty={
					<EmptyState
						isCompact
						illustration="ticket"
						title={t("events.staff.noAttendeesTitle")}
						message={t("events.staff.noAttendeesMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function EventAttendeesScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
	const { t } = useLocale()
	return (
		<QueryScreen title={t("events.list.detailTitle")} result={useEventWithSchool(route.params.eventId)}>
			{(data) => <EventAttendees {...data} />}
		</QueryScreen>
	)
}
