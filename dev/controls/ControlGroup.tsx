import type { ReactElement } from "react"
import { Pressable, StyleSheet, Text, View } from "react-native"
import { theme } from "../../src/helpers/theme"

type Props = { title: string; controls: { label: string; onPress: () => unknown }[] }

export function ControlGroup({ title, controls }: Props): ReactElement {
	return (
		<View style={styles.group}>
			<Text style={styles.title}>{title}</Text>
			{controls.map(({ label, onPress }) => (
				<Pressable
					key={label}
					role="button"
					onPress={() => onPress()}
					style={({ pressed }) => [styles.button, pressed && styles.pressed]}
				>
					<Text style={styles.label}>{label}</Text>
				</Pressable>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	group: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	title: { width: "100%", fontWeight: "700", color: theme.colors.textInverseSecondary },
	button: {
		padding: theme.spacing.md,
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.surfaceInverseRaised,
	},
	pressed: { opacity: theme.opacity.pressed },
	label: { color: theme.colors.textInverse },
})
