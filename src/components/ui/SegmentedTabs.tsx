import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Touchable } from "./Touchable"

type Props<Value> = {
	tabs: { value: Value; label: string; count?: number }[]
	selectedValue: Value
	onSelect: (value: Value) => void
}

export function SegmentedTabs<Value extends string>({
	tabs,
	selectedValue,
	onSelect,
}: Props<Value>): ReactElement {
	return (
		<View role="tablist" style={styles.track}>
			{tabs.map(({ value, label, count }) => {
				const isSelected = value === selectedValue
				const hasCount = count !== undefined
				return (
					<Touchable
						key={value}
						role="tab"
						aria-selected={isSelected}
						aria-label={hasCount ? `${label}, ${count}` : label}
						onPress={() => onSelect(value)}
						style={[styles.tab, isSelected && styles.selectedTab]}
					>
						{hasCount && (
							<AppText bold color={isSelected ? "textInverse" : "text"} align="center">
								{count}
							</AppText>
						)}
						<AppText
							size={hasCount ? "caption" : "small"}
							bold={!hasCount}
							color={isSelected ? "textInverse" : "textSecondary"}
							align="center"
							numberOfLines={1}
							adjustsFontSizeToFit
						>
							{label}
						</AppText>
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	track: {
		flexDirection: "row",
		padding: theme.spacing.xs,
		borderRadius: theme.radius.button,
		backgroundColor: theme.colors.surface,
	},
	tab: {
		flexGrow: 1,
		flexShrink: 1,
		justifyContent: "center",
		minHeight: theme.size.touchTarget,
		minWidth: theme.size.touchTarget,
		padding: theme.spacing.xs,
		borderRadius: theme.radius.tile,
	},
	selectedTab: { backgroundColor: theme.colors.surfaceInverse },
})
