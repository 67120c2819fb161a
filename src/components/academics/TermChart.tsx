import { formatPercent } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { BarChart } from "react-native-gifted-charts"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Layout"

type TermBar = { id: string; label: string; percent: number | null }

const PLOT_HEIGHT = 100
const BAR_WIDTH = 40

/** One bar per term on a 0 to 100% scale, oldest first. The last bar is emphasised. */
export function TermChart({ bars }: { bars: TermBar[] }): ReactElement {
	const { t, direction } = useLocale()
	const [width, setWidth] = useState(0)
	const spacing = width / bars.length - BAR_WIDTH
	const data = bars.map(({ percent }, index) => ({
		value: percent ?? 0,
		frontColor: index === bars.length - 1 ? theme.colors.chartBlue : theme.colors.outline,
	}))
	// An empty bar centres the others over their labels; the library applies `initialSpacing` in two nested views.
	const spacerBar = { value: 0, barWidth: spacing / 4, spacing: spacing / 4 }

	return (
		<Column gap="xs">
			<View
				aria-hidden
				style={[styles.plot, { direction: "ltr" }]}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			>
				{width > 0 && (
					<BarChart
						data={[spacerBar, ...(direction === "rtl" ? data.reverse() : data)]}
						width={width}
						height={PLOT_HEIGHT}
						maxValue={100}
						noOfSections={4}
						barWidth={BAR_WIDTH}
						barBorderTopLeftRadius={theme.spacing.md}
						barBorderTopRightRadius={theme.spacing.md}
						spacing={spacing}
						initialSpacing={0}
						endSpacing={0}
						hideYAxisText
						yAxisLabelWidth={0}
						yAxisThickness={0}
						xAxisColor={theme.colors.outline}
						rulesColor={theme.colors.divider}
						disablePress
						disableScroll
					/>
				)}
			</View>
			<Row align="flex-start" style={styles.labels}>
				{bars.map(({ id, label, percent }) => (
					<Column
						key={id}
						fill
						accessible
						aria-label={`${label}: ${percent === null ? t("academics.grades.noMarks") : formatPercent(percent)}`}
					>
						<AppText bold align="center">
							{percent === null ? "–" : formatPercent(percent)}
						</AppText>
						<AppText size="caption" color="textSecondary" align="center" numberOfLines={2}>
							{label}
						</AppText>
					</Column>
				))}
			</Row>
		</Column>
	)
}

const styles = StyleSheet.create({
	// The library does not mirror, so the plot stays left to right and takes reversed data.
	plot: { height: PLOT_HEIGHT + theme.spacing.lg, overflow: "hidden" },
	labels: { gap: 0 },
})
