import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Column } from "./Layout"
import { Touchable } from "./Touchable"

type Props = {
	label: string
	isChecked: boolean
	onChange: (isChecked: boolean) => void
	role?: "checkbox" | "radio"
	description?: string
	leading?: ReactNode
}

const ICONS: Record<"checkbox" | "radio", { checked: IconName; unchecked: IconName }> = {
	checkbox: { checked: "checkbox", unchecked: "square-outline" },
	radio: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
}

/** A whole row that toggles or selects. */
export function CheckRow({
	label,
	isChecked,
	onChange,
	role = "checkbox",
	description,
	leading,
}: Props): ReactElement {
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={isChecked}
			accessibilityHint={description}
			onPress={() => onChange(!isChecked)}
			style={styles.row}
		>
			{leading}
			<Column fill>
				<AppText bold>{label}</AppText>
				{description !== undefined && (
					<AppText size="small" color="textSecondary">
						{description}
					</AppText>
				)}
			</Column>
			<Icon
				name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
				size={26}
				color={isChecked ? "primary" : "inputBorder"}
			/>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		minHeight: theme.size.button,
		paddingVertical: theme.spacing.md,
	},
})
