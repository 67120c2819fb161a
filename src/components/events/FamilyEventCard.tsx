import { formatFirstNames, type SchoolEvent } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useEventAttendance } from "../../hooks/events/useEventAttendance"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { AvatarStack } from "../ui/AvatarStack"
import { Button } from "../ui/Button"
import { Row } from "../ui/Layout"
import { EventCard } from "./EventCard"
import type { RegistrationRequest } from "./RegistrationSheet"

type Props = { event: SchoolEvent; timeZone: string; onRegister: (request: RegistrationRequest) => void }

export const FamilyEventCard = memo(function FamilyEventCard({
	event,
	timeZone,
	onRegister,
}: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isChild = useCurrentUser().role === "child"
	const { registeredChildren = [], registrableChildren = [] } = useEventAttendance(event).data ?? {}

	const registerButton = (
		<Button
			label={t("events.registration.register")}
			accessibilityLabel={t("events.registration.registerNamed", { title: event.title })}
			variant="secondary"
			size="small"
			onPress={() => onRegister({ event, candidates: registrableChildren })}
		/>
	)

	return (
		<EventCard
			event={event}
			timeZone={timeZone}
			action={registrableChildren.length > 0 && registerButton}
			onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
		>
			{registeredChildren.length > 0 && !event.isCancelled && (
				<Row gap="sm">
					<AvatarStack people={registeredChildren} size={28} />
					<AppText bold size="small" color="green">
						{isChild
							? t("events.registration.ownGoing")
							: t("events.registration.going", { names: formatFirstNames(registeredChildren, t) })}
					</AppText>
				</Row>
			)}
		</EventCard>
	)
})
