import "./preview.css"
import { getLanguageDirection } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { App } from "../../src/App"
import { theme } from "../../src/helpers/theme"
import { useLanguage } from "../../src/hooks/useLocale"
import { CheckoutOverlays } from "../controls/CheckoutOverlays"
import { ControlPanel } from "../controls/ControlPanel"
import type { FakeServices } from "../fakes/createFakeServices"

const MIN_WIDTH_FOR_CONTROLS = 760

export function PreviewPage({ services }: { services: FakeServices }): ReactElement {
	const showsControls = useWindowDimensions().width >= MIN_WIDTH_FOR_CONTROLS
	// react-native-web resolves start and end from the `dir` prop, not from the `direction` style.
	const directionProps = { dir: getLanguageDirection(useLanguage()) }

	return (
		<View style={styles.page}>
			<View {...directionProps} style={showsControls ? styles.phoneFrame : styles.fullScreen}>
				<App services={services} />
				<CheckoutOverlays services={services} />
			</View>
			{showsControls && (
				<View style={styles.controls}>
					<ControlPanel services={services} />
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	page: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: theme.colors.text,
	},
	phoneFrame: {
		width: 390,
		paddingTop: theme.spacing.md,
		backgroundColor: theme.colors.background,
		height: 844,
		maxHeight: "96%",
		overflow: "hidden",
		borderRadius: theme.radius.sheet,
	},
	fullScreen: { flex: 1, height: "100%", overflow: "hidden" },
	controls: { width: 360, maxHeight: "96%" },
})
