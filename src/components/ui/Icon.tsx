import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { type ColorName, getColor } from "../../helpers/theme"
import { useLanguage } from "../../hooks/useLocale"

export type IconName = IoniconsIconName

type Props = { name: IconName; size?: number; color?: ColorName }

const DIRECTIONAL_ICON_NAME = /-(back|forward|undo|redo)|^(send|log-out|log-in)/

/** A decorative icon. One that points along the reading direction mirrors in Arabic. */
export function Icon({ name, size = 22, color = "text" }: Props): ReactElement {
	const isMirrored = useLanguage() === "ar" && DIRECTIONAL_ICON_NAME.test(name)
	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			color={getColor(color)}
			style={isMirrored && styles.mirrored}
		/>
	)
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } })
