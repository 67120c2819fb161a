import type { ReactElement } from "react"
import { StyleSheet, Text, View } from "react-native"
import { useStore } from "zustand"
import { theme } from "../../src/helpers/theme"
import type { FakeServices } from "../fakes/createFakeServices"
import type { FakePrompt } from "../fakes/wallet/fakePrompt"
import { ControlGroup } from "./ControlGroup"

function PromptOverlay({ prompt }: { prompt: FakePrompt }): ReactElement | null {
	const openPrompt = useStore(prompt.store, (state) => state.openPrompt)
	if (!openPrompt) return null
	return (
		<View style={[StyleSheet.absoluteFill, styles.backdrop]}>
			<View style={styles.dialog}>
				<Text style={styles.detail}>{openPrompt.detail}</Text>
				<ControlGroup title={`${openPrompt.title}: no real money moves`} controls={openPrompt.controls} />
			</View>
		</View>
	)
}

/** The fake checkout page and store sheet, rendered above the app. */
export function CheckoutOverlays({ services }: { services: FakeServices }): ReactElement {
	return (
		<>
			<PromptOverlay prompt={services.paymentGateway.prompt} />
			<PromptOverlay prompt={services.billingGateway.prompt} />
		</>
	)
}

const styles = StyleSheet.create({
	backdrop: { justifyContent: "center", padding: theme.spacing.lg, backgroundColor: theme.colors.backdrop },
	dialog: {
		gap: theme.spacing.md,
		padding: theme.spacing.xl,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.text,
	},
	detail: { fontSize: theme.fontSize.title, fontWeight: "700", color: theme.colors.textInverse },
})
