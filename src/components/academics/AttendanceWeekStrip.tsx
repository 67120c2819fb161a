import { type Child, formatDate } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { type AttendanceDay, useAttendanceWeek } from "../../hooks/academics/useAttendanceWeek"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { Touchable } from "../ui/Touchable"
import { getStatusStyle } from "./attendanceStyles"

function DayColumn({ date, status, isToday }: AttendanceDay & { isToday: boolean }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const { tone, icon } = getStatusStyle(status)

	return (
		<Touchable
			aria-label={`${formatDate(date, language, "weekday")}: ${t(`academics.statuses.${status ?? "none"}`)}`}
			onPress={() => navigation.navigate("Academics", { section: "attendance" })}
			style={[styles.day, { backgroundColor: theme.tones[tone].fill }, isToday && styles.today]}
		>
			<AppText size="caption" color={tone} numberOfLines={1} adjustsFontSizeToFit>
				{formatDate(date, language, "shortWeekday")}
			</AppText>
			<AppText bold>{formatDate(date, language, "day")}</AppText>
			<Icon name={icon} size={20} color={tone} />
		</Touchable>
	)
}

/** The week's school days with their attendance. It renders nothing until the enrollment is confirmed. */
export function AttendanceWeekStrip({ child }: { child: Child }): ReactElement | null {
	const today = useToday(child.timeZone)
	const week = useAttendanceWeek(child, today)
	if (child.enrollmentStatus !== "confirmed") return null

	return (
		<QueryView isCompact result={week} skeleton={<SkeletonBlock height={100} />}>
			{(days) => (
				<Card style={styles.strip}>
					{days.map((day) => (
						<DayColumn key={day.date} {...day} isToday={day.date === today} />
					))}
				</Card>
			)}
		</QueryView>
	)
}

const styles = StyleSheet.create({
	strip: { flexDirection: "row", gap: theme.spacing.sm, padding: theme.spacing.md },
	day: {
		flex: 1,
		alignItems: "center",
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.field,
		borderWidth: 1.5,
		borderColor: theme.colors.transparent,
	},
	today: { borderColor: theme.colors.accent },
})
