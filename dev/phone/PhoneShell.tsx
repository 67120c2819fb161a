import { type ReactElement, type ReactNode, useState } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import { Icon } from "../../src/components/ui/Icon"
import { theme } from "../../src/helpers/theme"
import { CheckoutOverlays } from "../controls/CheckoutOverlays"
import { ControlPanel } from "../controls/ControlPanel"
import type { FakeServices } from "../fakes/createFakeServices"

/** The app with a tab on the screen's edge that opens the development controls. */
export function PhoneShell({
	services,
	children,
}: {
	services: FakeServices
	children: ReactNode
}): ReactElement {
	const [isPanelOpen, setIsPanelOpen] = useState(false)
	return (
		<View style={styles.shell}>
			{children}
			<CheckoutOverlays services={services} />
			{isPanelOpen && (
				<View style={styles.panel}>
					<ControlPanel services={services} />
				</View>
			)}
			<Pressable
				role="button"
				aria-label="Development controls"
				onPress={() => setIsPanelOpen(!isPanelOpen)}
				style={styles.toggle}
			>
				<Icon name="construct" size={16} color="textInverse" />
			</Pressable>
		</View>
	)
}

const styles = StyleSheet.create({
	shell: { flex: 1 },
	panel: {
		position: "absolute",
		start: 0,
		end: 0,
		bottom: 0,
		height: "50%",
		backgroundColor: theme.colors.text,
	},
	toggle: {
		position: "absolute",
		end: 0,
		bottom: "50%",
		padding: theme.spacing.sm,
		backgroundColor: theme.colors.backdrop,
	},
})
