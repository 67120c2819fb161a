import type { Child, TranslationKey } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useAttendanceWeek } from "../../hooks/academics/useAttendanceWeek"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { StatTile } from "../ui/StatTile"
import { getStatusStyle } from "./attendanceStyles"

export function AttendanceTile({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const today = useToday(child.timeZone)
	const week = useAttendanceWeek(child, today)
	const day = week.data?.find(({ date }) => date === today)

	function getValueKey(): TranslationKey {
		if (child.enrollmentStatus !== "confirmed") return `family.enrollment.status.${child.enrollmentStatus}`
		if (week.error) return "common.state.errorTitle"
		if (week.isLoading) return "common.loading"
		if (!day) return "academics.attendance.weekend"
		if (!day.status) return "academics.attendance.notTaken"
		return day.status === "present" ? "academics.attendance.atSchool" : `academics.statuses.${day.status}`
	}

	return (
		<StatTile
			label={t("academics.sections.attendance")}
			value={t(getValueKey())}
			icon="school"
			tone={getStatusStyle(day?.status ?? "present").tone}
			onPress={() => navigation.navigate("Academics", { section: "attendance" })}
		/>
	)
}
