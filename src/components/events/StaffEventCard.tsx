import type { SchoolEvent } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { EventCard } from "./EventCard"
import { SeatUsage } from "./SeatUsage"

type Props = { event: SchoolEvent; timeZone: string }

export const StaffEventCard = memo(function StaffEventCard({ event, timeZone }: Props): ReactElement {
	const navigation = useNavigation()
	return (
		<EventCard
			event={event}
			timeZone={timeZone}
			onPress={() => navigation.navigate("EventAttendees", { eventId: event.id })}
		>
			<SeatUsage event={event} />
		</EventCard>
	)
})
