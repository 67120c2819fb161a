import { useNavigation } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from "react"
import { Keyboard, StyleSheet } from "react-native"
import { Modal, Portal } from "react-native-paper"
import { type ColorName, getColor } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"

type Props = {
	isVisible: boolean
	/** Called for Android's back button and VoiceOver's escape gesture. */
	onClose: () => void
	backdropColor: ColorName
	/** Names the backdrop for screen readers. The default is "Close". */
	backdropLabel?: string
	/** Lets the content extend under the status bar and the home indicator. */
	ignoresSafeArea?: boolean
	children: ReactNode
}

/**
 * A layer above the whole navigator, whose children can fill it with `flex: 1`. When a link opens another screen, it
 * hides until its own screen has focus again.
 */
export function FullScreenModal({
	isVisible,
	onClose,
	backdropColor,
	backdropLabel,
	ignoresSafeArea = false,
	children,
}: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	// Not `useIsFocused`: a covered form must still be able to ask before a link discards it.
	const [isSuspended, setIsSuspended] = useState(false)

	useEffect(() => navigation.addListener("blur", () => setIsSuspended(isVisible)), [navigation, isVisible])
	useEffect(() => navigation.addListener("focus", () => setIsSuspended(false)), [navigation])

	// A field under the modal would otherwise keep the keyboard and its input.
	useLayoutEffect(() => {
		if (isVisible) Keyboard.dismiss()
	}, [isVisible])

	return (
		<Portal>
			<Modal
				visible={isVisible && !isSuspended}
				onDismiss={onClose}
				overlayAccessibilityLabel={backdropLabel ?? t("common.close")}
				theme={{ colors: { backdrop: getColor(backdropColor) } }}
				style={ignoresSafeArea && styles.edgeToEdge}
				contentContainerStyle={styles.content}
			>
				{children}
			</Modal>
		</Portal>
	)
}

const styles = StyleSheet.create({
	edgeToEdge: { marginTop: 0, marginBottom: 0 },
	// On iOS, Paper nests two views and stretches the inner one for `height` only. With `flex` it collapses to 0.
	content: { height: "100%", shadowOpacity: 0 },
})
