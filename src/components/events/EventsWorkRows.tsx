import {
	isSlotClosed,
	queryScheduledClasses,
	queryScheduledEvents,
	type SchoolEvent,
	type VirtualClass,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

// More than one, because the first rows may have ended since the last run of the archiving job.
const PREVIEW_ROW_COUNT = 3

export function EventsWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const now = useNow()
	const { id, schoolId, permissions } = useStaffUser()
	const isAdmin = permissions.includes("admin")
	const canScheduleClasses = isAdmin || permissions.includes("teacher")
	const { data: virtualClasses } = useLiveQuery(
		canScheduleClasses
			? { ...queryScheduledClasses(schoolId, isAdmin ? null : id), limit: PREVIEW_ROW_COUNT }
			: null,
	)
	const { data: events } = useLiveQuery(
		isAdmin ? { ...queryScheduledEvents(schoolId), limit: PREVIEW_ROW_COUNT } : null,
	)
	if (!canScheduleClasses) return null

	function describeNextSlot(slots: (VirtualClass | SchoolEvent)[]): string {
		const nextSlot = slots.find((slot) => !isSlotClosed(slot, now))
		return nextSlot ? t("events.next", { title: nextSlot.title }) : t("events.nothingScheduled")
	}

	return (
		<RowGroup>
			<ListRow
				leading={<IllustrationTile name="laptop" />}
				title={t("events.classes.title")}
				subtitle={virtualClasses && describeNextSlot(virtualClasses)}
				onPress={() => navigation.navigate("StaffClasses")}
			/>
			{isAdmin && (
				<ListRow
					leading={<IllustrationTile name="partyPopper" />}
					title={t("events.list.title")}
					subtitle={events && describeNextSlot(events)}
					onPress={() => navigation.navigate("StaffEvents")}
				/>
			)}
		</RowGroup>
	)
}
