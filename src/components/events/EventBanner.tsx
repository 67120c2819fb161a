import { formatDate, getSlotTimes, type SchoolEvent } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { illustrations } from "../../helpers/illustrations"
import { theme } from "../../helpers/theme"
import { useLanguage } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Illustration } from "../ui/Illustration"
import { Column } from "../ui/Layout"

type Props = { event: SchoolEvent; timeZone: string }

export function EventBanner({ event, timeZone }: Props): ReactElement {
	const language = useLanguage()
	const [, tone] = illustrations[event.illustration]
	const { date } = getSlotTimes(event, timeZone)

	return (
		<View aria-hidden style={[styles.banner, { backgroundColor: theme.tones[tone].fill }]}>
			<View style={[styles.circle, styles.largeCircle]} />
			<View style={[styles.circle, styles.smallCircle]} />
			<Column align="center" style={styles.date}>
				<AppText bold size="caption" color={tone}>
					{formatDate(date, language, "shortMonth")}
				</AppText>
				<AppText bold size="title">
					{formatDate(date, language, "day")}
				</AppText>
			</Column>
			<View style={[styles.illustration, event.isCancelled && styles.cancelled]}>
				<Illustration name="sparkles" size={22} />
				<Illustration name={event.illustration} size={76} />
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		overflow: "hidden",
		padding: theme.spacing.lg,
		borderRadius: theme.radius.button,
	},
	circle: {
		position: "absolute",
		opacity: 0.55,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surface,
	},
	largeCircle: { top: -26, end: -18, width: 160, height: 160 },
	smallCircle: { bottom: -30, start: "30%", width: 64, height: 64 },
	date: {
		minWidth: 60,
		padding: theme.spacing.sm,
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.surface,
	},
	illustration: { flexDirection: "row", marginEnd: theme.spacing.sm },
	cancelled: { opacity: theme.opacity.disabled },
})
