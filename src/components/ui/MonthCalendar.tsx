import { addDays, formatDate, getMonthRange } from "@najma/domain"
import { createContext, type ReactElement, useContext } from "react"
import { StyleSheet, View } from "react-native"
import { Calendar, type DateData } from "react-native-calendars"
import { type ColorName, getColor, theme, type Tone } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { Card } from "./Card"
import { IconButton } from "./IconButton"
import { Column, Row } from "./Layout"
import { Touchable } from "./Touchable"

export type DayMark = {
	/** What the mark means, for screen readers. */
	label: string
	dotColors?: ColorName[]
	tone?: Tone
}

type DayProps = {
	today: string
	selectedDate?: string | null
	marksByDate: Record<string, DayMark>
	onSelectDate?: (date: string) => void
}
type Props = DayProps & { month: string; onChangeMonth: (month: string) => void }

const WEEKDAY_LETTERS = { en: [..."SMTWTFS"], ar: [..."حنثرخجس"] }

// The library memoises day cells on its own props, so ours reach them through context.
const DayContext = createContext<DayProps>({ today: "", marksByDate: {} })

function DayCell({ date }: { date?: DateData }): ReactElement | null {
	const { t, language } = useLocale()
	const { today, selectedDate, marksByDate, onSelectDate } = useContext(DayContext)
	if (!date) return null

	const mark = marksByDate[date.dateString]
	const isSelected = date.dateString === selectedDate
	const isToday = date.dateString === today
	const label = [formatDate(date.dateString, language), mark?.label]
		.filter(Boolean)
		.join(t("common.listSeparator"))

	return (
		<Touchable
			aria-label={label}
			aria-selected={isSelected}
			disabled={!onSelectDate}
			onPress={() => onSelectDate?.(date.dateString)}
			style={styles.day}
		>
			<View
				style={[
					styles.disc,
					mark?.tone && { backgroundColor: theme.tones[mark.tone].fill },
					isToday && styles.today,
					isSelected && styles.selected,
				]}
			>
				<AppText
					size="small"
					bold={isSelected || isToday || mark?.tone !== undefined}
					color={isSelected ? "textInverse" : mark?.tone}
					align="center"
					maxFontSizeMultiplier={1.3}
				>
					{date.day}
				</AppText>
			</View>
			<View style={styles.dots}>
				{mark?.dotColors?.map((color) => (
					<View key={color} style={[styles.dot, { backgroundColor: getColor(color) }]} />
				))}
			</View>
		</Touchable>
	)
}

function HiddenHeader(): null {
	return null
}

/** A month grid. `month` is "YYYY-MM". */
export function MonthCalendar({ month, onChangeMonth, ...dayProps }: Props): ReactElement {
	const { t, language } = useLocale()
	const { firstDate, lastDate } = getMonthRange(month)

	return (
		<Card style={styles.card}>
			<Row justify="space-between">
				<IconButton
					icon="chevron-back"
					variant="plain"
					accessibilityLabel={t("common.calendar.previousMonth")}
					onPress={() => onChangeMonth(addDays(firstDate, -1).slice(0, 7))}
				/>
				<AppText role="heading" bold>
					{formatDate(firstDate, language, "monthYear")}
				</AppText>
				<IconButton
					icon="chevron-forward"
					variant="plain"
					accessibilityLabel={t("common.calendar.nextMonth")}
					onPress={() => onChangeMonth(addDays(lastDate, 1).slice(0, 7))}
				/>
			</Row>
			<View aria-hidden style={styles.weekdays}>
				{WEEKDAY_LETTERS[language].map((letter, weekday) => (
					<Column key={weekday} fill>
						<AppText size="caption" color="textSecondary" align="center">
							{letter}
						</AppText>
					</Column>
				))}
			</View>
			<DayContext value={dayProps}>
				<Calendar
					key={month}
					current={firstDate}
					hideExtraDays
					customHeader={HiddenHeader}
					dayComponent={DayCell}
					theme={{ weekVerticalMargin: 0, calendarBackground: theme.colors.transparent }}
				/>
			</DayContext>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, padding: theme.spacing.xs },
	// The library pads its grid by 5.
	weekdays: { flexDirection: "row", paddingHorizontal: 5, paddingBottom: theme.spacing.xs },
	day: { alignSelf: "stretch", alignItems: "center", height: theme.size.touchTarget },
	disc: {
		width: 34,
		height: 34,
		justifyContent: "center",
		borderRadius: theme.radius.pill,
		borderWidth: 1.5,
		borderColor: theme.colors.transparent,
	},
	today: { borderColor: theme.colors.accent },
	selected: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
	dots: { flexDirection: "row", gap: 2, marginTop: 1 },
	dot: { width: 5, height: 5, borderRadius: theme.radius.pill },
})
