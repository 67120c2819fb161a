import { parseHandoverQr } from "@najma/domain"
import { StackActions, useNavigation } from "@react-navigation/native"
import * as Haptics from "expo-haptics"
import { type ReactElement, useRef, useState } from "react"
import { Linking, StyleSheet, View } from "react-native"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { Notice } from "../../components/ui/Notice"
import { Screen } from "../../components/ui/Screen"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"

export function HandoverScannerScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { QrScanner } = useServices()
	const [hasUnknownCode, setHasUnknownCode] = useState(false)
	// The camera reports the same code on every frame until it unmounts.
	const hasScannedRef = useRef(false)

	function handleScan(text: string): void {
		if (hasScannedRef.current) return
		const handoverQr = parseHandoverQr(text)
		if (!handoverQr) return setHasUnknownCode(true)

		hasScannedRef.current = true
		void Haptics.selectionAsync()
		navigation.dispatch(StackActions.replace("Handover", handoverQr))
	}

	const fallback = (
		<EmptyState
			illustration="camera"
			title={t("dismissal.scan.noCameraTitle")}
			message={t("dismissal.scan.noCameraMessage")}
			action={{ label: t("common.openSettings"), onPress: () => Linking.openSettings() }}
		/>
	)

	return (
		<Screen
			title={t("dismissal.scan.title")}
			offlineMessage={t("dismissal.queue.offline")}
			footer={
				<Button
					label={t("dismissal.scan.typeInstead")}
					variant="surface"
					onPress={() => navigation.goBack()}
				/>
			}
		>
			<View style={styles.camera}>
				<QrScanner onScan={handleScan} fallback={fallback}>
					<View style={styles.overlay}>
						<View style={styles.viewfinder} />
						{hasUnknownCode ? (
							<Notice tone="red" icon="alert-circle" message={t("dismissal.scan.unknownCode")} />
						) : (
							<Notice icon="qr-code" message={t("dismissal.scan.hint")} />
						)}
					</View>
				</QrScanner>
			</View>
		</Screen>
	)
}

const styles = StyleSheet.create({
	camera: { flexGrow: 1, overflow: "hidden", borderRadius: theme.radius.card },
	overlay: {
		flexGrow: 1,
		justifyContent: "center",
		gap: theme.spacing.xxl,
		padding: theme.spacing.xl,
		pointerEvents: "none",
	},
	viewfinder: {
		alignSelf: "center",
		width: 232,
		height: 232,
		borderRadius: theme.radius.sheet,
		borderWidth: 4,
		borderColor: theme.colors.surface,
	},
})
