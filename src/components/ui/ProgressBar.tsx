import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { type ColorName, getColor, theme } from "../../helpers/theme"

type Props = {
	value: number
	max: number
	accessibilityLabel: string
	color?: ColorName
	isOnInverse?: boolean
}

export function ProgressBar({
	value,
	max,
	accessibilityLabel,
	color = "starProgress",
	isOnInverse = false,
}: Props): ReactElement {
	const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0
	const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }))

	return (
		<View
			accessible
			role="progressbar"
			aria-label={accessibilityLabel}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.track, isOnInverse && styles.inverseTrack]}
		>
			<Animated.View style={[styles.fill, { backgroundColor: getColor(color) }, widthStyle]} />
		</View>
	)
}

const styles = StyleSheet.create({
	track: {
		height: 10,
		alignSelf: "stretch",
		flexDirection: "row",
		overflow: "hidden",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.divider,
	},
	inverseTrack: { backgroundColor: theme.colors.surfaceInverseRaised },
	fill: { borderRadius: theme.radius.pill },
})
