import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"

const MAX_SHOWN_COUNT = 9

export function formatBadgeCount(count: number): string {
	return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count)
}

/** A count on the top corner of its parent, whose accessibility label must include it. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
	if (count === 0) return null
	return (
		<View aria-hidden style={styles.badge}>
			<AppText bold size="caption" color="textInverse" align="center" allowFontScaling={false}>
				{formatBadgeCount(count)}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		position: "absolute",
		top: -3,
		end: -3,
		minWidth: 22,
		minHeight: 22,
		paddingHorizontal: 3,
		justifyContent: "center",
		borderRadius: theme.radius.pill,
		borderWidth: 1.5,
		borderColor: theme.colors.surface,
		backgroundColor: theme.colors.primary,
	},
})
