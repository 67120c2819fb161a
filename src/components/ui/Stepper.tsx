import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { IconButton } from "./IconButton"

type Props = {
	/** Names what is counted, for screen readers. */
	label: string
	value: number
	max: number
	onChange: (value: number) => void
}

/** A quantity control. At zero it is a single plus button. */
export function Stepper({ label, value, max, onChange }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<View style={styles.stepper}>
			{value > 0 && (
				<>
					<IconButton
						icon="remove"
						variant="secondary"
						accessibilityLabel={t("common.field.decrease", { label })}
						onPress={() => onChange(value - 1)}
					/>
					<AppText bold color="pink" aria-live="polite">
						{value}
					</AppText>
				</>
			)}
			<IconButton
				icon="add"
				variant="secondary"
				accessibilityLabel={t("common.field.increase", { label })}
				disabled={value >= max}
				onPress={() => onChange(value + 1)}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	stepper: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.tones.pink.fill,
	},
})
