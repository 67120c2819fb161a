import {
	isSlotClosed,
	queryScheduledEvents,
	queryScheduledGradeClasses,
	type SchoolEvent,
	type VirtualClass,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { RowGroup } from "../ui/RowGroup"
import { SummaryRow } from "../ui/SummaryRow"

// More than one, because the first rows may have ended since the last run of the archiving job.
const PREVIEW_ROW_COUNT = 3

export function EventsWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const now = useNow()
	const { schoolId, permissions, grades } = useStaffUser()
	const isAdmin = permissions.includes("admin")
	const canScheduleClasses = isAdmin || grades.length > 0
	const virtualClasses = useLiveQuery(
		canScheduleClasses
			? { ...queryScheduledGradeClasses(schoolId, isAdmin ? null : grades), limit: PREVIEW_ROW_COUNT }
			: null,
	)
	const events = useLiveQuery(
		isAdmin ? { ...queryScheduledEvents(schoolId), limit: PREVIEW_ROW_COUNT } : null,
	)
	if (!canScheduleClasses) return null

	const nextClass = virtualClasses.data?.find((slot) => !isSlotClosed(slot, now))

	function describeNextSlot(slots: (VirtualClass | SchoolEvent)[]): string {
		const nextSlot = slots.find((slot) => !isSlotClosed(slot, now))
		return nextSlot ? t("events.next", { title: nextSlot.title }) : t("events.nothingScheduled")
	}

	return (
		<RowGroup>
			<SummaryRow
				illustration="laptop"
				title={t("events.classes.title")}
				summary={mapResult(virtualClasses, describeNextSlot)}
				onPress={() => navigation.navigate("StaffClasses", nextClass && { grade: nextClass.grade })}
			/>
			{isAdmin && (
				<SummaryRow
					illustration="partyPopper"
					title={t("events.list.title")}
					summary={mapResult(events, describeNextSlot)}
					onPress={() => navigation.navigate("StaffEvents")}
				/>
			)}
		</RowGroup>
	)
}
