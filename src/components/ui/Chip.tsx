import type { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Touchable } from "./Touchable"

type Props = {
	label: string
	onPress: () => void
	role?: "button" | "radio" | "checkbox"
	isSelected?: boolean
	leading?: ReactNode
}

export function Chip({ label, onPress, role = "button", isSelected = false, leading }: Props): ReactElement {
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={role === "button" ? undefined : isSelected}
			onPress={onPress}
			style={[styles.chip, leading !== undefined && styles.withLeading, isSelected && styles.selected]}
		>
			{leading}
			<AppText bold size="small" color={isSelected ? "pink" : "text"} numberOfLines={1}>
				{label}
			</AppText>
		</Touchable>
	)
}

/** A row that scrolls sideways from one screen edge to the other. */
export function ScrollRow({ children }: { children: ReactNode }): ReactElement {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scrollRow}
			contentContainerStyle={styles.scrollContent}
		>
			{children}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.sm,
		minHeight: theme.size.touchTarget,
		maxWidth: 280,
		paddingHorizontal: theme.spacing.lg,
		borderRadius: theme.radius.pill,
		borderWidth: 1.5,
		borderColor: theme.colors.divider,
		backgroundColor: theme.colors.surface,
	},
	withLeading: { paddingStart: 5 },
	selected: { borderColor: theme.colors.accent, backgroundColor: theme.tones.pink.fill },
	scrollRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.lg },
	scrollContent: { flexGrow: 1, gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
})
