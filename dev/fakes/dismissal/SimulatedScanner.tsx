import { type ReactElement, useEffect } from "react"
import { Pressable, StyleSheet, Text } from "react-native"
import { theme } from "../../../src/helpers/theme"
import type { QrScannerProps } from "../../../src/services/dismissal"
import type { Emitter } from "../createEmitter"

type Props = QrScannerProps & { scannedTexts: Emitter<string>; onPress: () => void }

export function SimulatedScanner({ scannedTexts, onPress, onScan, children }: Props): ReactElement {
	useEffect(() => scannedTexts.addListener(onScan), [scannedTexts, onScan])
	return (
		<>
			<Pressable role="button" onPress={onPress} style={[StyleSheet.absoluteFill, styles.camera]}>
				<Text style={styles.label}>Simulated camera: tap to scan the latest pickup</Text>
			</Pressable>
			{children}
		</>
	)
}

const styles = StyleSheet.create({
	camera: { justifyContent: "flex-end", padding: theme.spacing.md, backgroundColor: theme.colors.text },
	label: { textAlign: "center", fontSize: theme.fontSize.caption, color: theme.colors.textInverseSecondary },
})
