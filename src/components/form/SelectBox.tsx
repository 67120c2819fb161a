import type { ReactElement } from "react"
import { Keyboard, StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Icon, type IconName } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"

type Props = {
	label: string
	valueText: string | null
	placeholder: string
	icon?: IconName
	hasError?: boolean
	onPress: () => void
}

/** Looks like a text box, and opens a picker. */
export function SelectBox({
	label,
	valueText,
	placeholder,
	icon = "chevron-down",
	hasError,
	onPress,
}: Props): ReactElement {
	function openPicker(): void {
		Keyboard.dismiss()
		onPress()
	}

	return (
		<Touchable
			aria-label={label}
			aria-valuetext={valueText ?? placeholder}
			onPress={openPicker}
			style={[styles.box, hasError && styles.invalid]}
		>
			<AppText color={valueText === null ? "textSecondary" : "text"}>{valueText ?? placeholder}</AppText>
			<Icon name={icon} size={20} color="textSecondary" />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	box: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: theme.spacing.sm,
		minHeight: theme.size.button,
		paddingHorizontal: theme.spacing.lg,
		borderRadius: theme.radius.field,
		borderWidth: 1,
		borderColor: theme.colors.inputBorder,
		backgroundColor: theme.colors.surface,
	},
	invalid: { borderColor: theme.tones.red.text },
})
