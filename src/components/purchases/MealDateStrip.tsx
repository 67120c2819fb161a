import { formatDate } from "@najma/domain"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Layout"
import { Touchable } from "../ui/Touchable"

type Props = {
	dates: string[]
	selectedDate: string
	/** Dates that get a check mark. */
	orderedDates?: string[]
	onSelect: (date: string) => void
}

export function MealDateStrip({ dates, selectedDate, orderedDates = [], onSelect }: Props): ReactElement {
	const { t, language } = useLocale()
	return (
		<View style={styles.track}>
			<ScrollView
				horizontal
				role="tablist"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.content}
			>
				{dates.map((date) => {
					const isSelected = date === selectedDate
					const isOrdered = orderedDates.includes(date)
					return (
						<Touchable
							key={date}
							role="tab"
							aria-selected={isSelected}
							aria-label={formatDate(date, language, "weekdayDayMonth")}
							accessibilityHint={isOrdered ? t("purchases.status.placed") : undefined}
							onPress={() => onSelect(date)}
							style={[styles.day, isSelected && styles.selectedDay]}
						>
							<AppText size="caption" color={isSelected ? "textInverse" : "textSecondary"}>
								{formatDate(date, language, "shortWeekday")}
							</AppText>
							<Row gap="xs">
								<AppText bold size="subtitle" color={isSelected ? "textInverse" : "text"}>
									{formatDate(date, language, "day")}
								</AppText>
								{isOrdered && <Icon name="checkmark-circle" size={15} color="moneyProgress" />}
							</Row>
						</Touchable>
					)
				})}
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create({
	track: { overflow: "hidden", borderRadius: theme.radius.button, backgroundColor: theme.colors.surface },
	content: { flexGrow: 1, padding: theme.spacing.xs },
	day: { minWidth: 64, alignItems: "center", padding: theme.spacing.xs, borderRadius: theme.radius.tile },
	selectedDay: { backgroundColor: theme.colors.surfaceInverse },
})
