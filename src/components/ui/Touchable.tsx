import type { ReactElement } from "react"
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }

/** A pressable area that dims while pressed. Its role is "button" unless given. */
export function Touchable({ style, ...pressableProps }: Props): ReactElement {
	return (
		<Pressable
			role="button"
			{...pressableProps}
			style={({ pressed }) => [style, pressed && styles.pressed]}
		/>
	)
}

const styles = StyleSheet.create({ pressed: { opacity: theme.opacity.pressed } })
