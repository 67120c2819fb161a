import { countFreeSeats, getSlotPhase, type SchoolEvent } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useSlotText } from "../../hooks/events/useSlotText"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { Touchable } from "../ui/Touchable"
import { EventBanner } from "./EventBanner"
import { IconText } from "./IconText"
import { PhasePill } from "./PhasePill"

type Props = {
	event: SchoolEvent
	timeZone: string
	onPress?: () => void
	/** A button beside the seat count. */
	action?: ReactNode
	/** Shown above the seat count. */
	children?: ReactNode
}

const LOW_SEAT_COUNT = 5

function AvailabilityPill({ event }: { event: SchoolEvent }): ReactElement {
	const { t } = useLocale()
	const phase = getSlotPhase(event, useNow())
	const count = countFreeSeats(event)
	if (phase !== "upcoming") return <PhasePill phase={phase} />
	if (count === 0) return <Pill tone="red" icon="people" label={t("events.list.noSeats")} />
	return (
		<Pill
			tone={count <= LOW_SEAT_COUNT ? "orange" : "blue"}
			icon="people"
			label={t("events.list.seatsLeft", { count })}
		/>
	)
}

export function EventCard({ event, timeZone, onPress, action, children }: Props): ReactElement {
	const slotText = useSlotText(event, timeZone)
	const summary = (
		<Column gap="md">
			<EventBanner event={event} timeZone={timeZone} />
			<Column gap="xs" style={styles.inset}>
				<AppText bold size="subtitle">
					{event.title}
				</AppText>
				<IconText icon="time-outline" text={slotText} />
				<IconText icon="location-outline" text={event.location} />
			</Column>
		</Column>
	)

	return (
		<Card style={styles.card}>
			{onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
			<Column gap="md" style={styles.inset}>
				{children}
				<Row wrap gap="sm" justify="space-between">
					<AvailabilityPill event={event} />
					{action}
				</Row>
			</Column>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingTop: theme.spacing.sm, paddingHorizontal: theme.spacing.sm },
	inset: { paddingHorizontal: theme.spacing.sm },
})
