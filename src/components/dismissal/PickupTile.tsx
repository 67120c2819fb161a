import { type Child, formatTime, getLocalDate, isSchoolDay } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useOpenPickups, useRecentPickups } from "../../hooks/dismissal/usePickups"
import { useSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { StatTile } from "../ui/StatTile"
import { PICKUP_STATUS_STYLES } from "./pickupStatus"

/** Shows the status of the child's pickup today, or else the school's dismissal time. */
export function PickupTile({ child }: { child: Child }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const today = useToday(child.timeZone)
	const { data: school } = useSchool(child.schoolId)
	const { data: openGroups = [], error } = useOpenPickups()
	const { data: recentGroups = [] } = useRecentPickups()

	const todayHandovers = recentGroups.filter(
		({ status, updatedAt }) =>
			status === "handed_over" && getLocalDate(new Date(updatedAt), child.timeZone) === today,
	)
	const group = [...openGroups, ...todayHandovers].find(({ childIds }) => childIds.includes(child.id))
	const tileProps = { label: t("dismissal.title"), onPress: () => navigation.navigate("Pickup") }

	function formatSchedule(): string {
		if (!school || child.enrollmentStatus !== "confirmed") return t("dismissal.notAvailable")
		if (!isSchoolDay(school, today)) return t("dismissal.noSchoolToday")
		return t("dismissal.atTime", { time: formatTime(school.dismissalTime, language) })
	}

	if (error) return <StatTile {...tileProps} value={t("common.state.errorTitle")} tone="neutral" icon="car" />
	if (group) {
		const { labelKey, tone, icon } = PICKUP_STATUS_STYLES[group.status]
		return <StatTile {...tileProps} value={t(labelKey)} tone={tone} icon={icon} />
	}
	return <StatTile {...tileProps} value={formatSchedule()} tone="blue" icon="car" />
}
