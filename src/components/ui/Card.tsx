import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { theme } from "../../helpers/theme"
import { Touchable } from "./Touchable"

type Props = ViewProps & { onPress?: () => void }

export function Card({ onPress, style, ...viewProps }: Props): ReactElement {
	if (onPress) return <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />
	return <View {...viewProps} style={[styles.card, style]} />
}

/** The dark card. A screen has at most one. */
export function HeroCard({ style, children, ...cardProps }: Props): ReactElement {
	return (
		<Card {...cardProps} style={[styles.hero, style]}>
			<View style={styles.heroCircle} />
			{children}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: {
		padding: theme.spacing.lg,
		gap: theme.spacing.md,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
		...theme.shadow.card,
	},
	hero: { overflow: "hidden", backgroundColor: theme.colors.surfaceInverse },
	heroCircle: {
		position: "absolute",
		top: -80,
		end: -50,
		width: 200,
		height: 200,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surfaceInverseGlow,
	},
})
