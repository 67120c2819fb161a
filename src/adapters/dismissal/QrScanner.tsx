import { CameraView, useCameraPermissions } from "expo-camera"
import { type ReactNode, useEffect, useState } from "react"
import { AppState, StyleSheet } from "react-native"
import type { QrScannerProps } from "../../services/dismissal"

export function QrScanner({ onScan, fallback, children }: QrScannerProps): ReactNode {
	const [permission, , refreshPermission] = useCameraPermissions({ request: true })
	const [hasMountError, setHasMountError] = useState(false)

	// The user may return from Settings with the permission granted.
	useEffect(() => {
		const subscription = AppState.addEventListener("change", () => void refreshPermission())
		return () => subscription.remove()
	}, [refreshPermission])

	if (permission === null || permission.status === "undetermined") return null
	if (!permission.granted || hasMountError) return fallback
	return (
		<>
			<CameraView
				barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
				onBarcodeScanned={({ data }) => onScan(data)}
				onMountError={() => setHasMountError(true)}
				style={StyleSheet.absoluteFill}
			/>
			{children}
		</>
	)
}
