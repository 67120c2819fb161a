import type { Coordinates } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { AppText } from "../ui/AppText"
import { Illustration } from "../ui/Illustration"
import { Column } from "../ui/Layout"

type Props = { schoolLocation: Coordinates | undefined; pickerLocation: Coordinates | null }

/** Takes the height that the cards below leave. It ignores touches, so that a drag scrolls the screen. */
export function PickupMapCard({ schoolLocation, pickerLocation }: Props): ReactElement {
	const { t } = useLocale()
	const { PickupMap } = useServices()

	const fallback = (
		<Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.fallback]}>
			<Illustration name="worldMap" size={48} />
			<AppText bold align="center">
				{t("dismissal.map.failedTitle")}
			</AppText>
			<AppText size="small" color="textSecondary" align="center">
				{t("dismissal.map.failedMessage")}
			</AppText>
		</Column>
	)

	return (
		<View
			accessible
			role="img"
			aria-label={t("dismissal.map.label")}
			style={[styles.card, { direction: "ltr" }]}
		>
			{schoolLocation && (
				<PickupMap schoolLocation={schoolLocation} pickerLocation={pickerLocation} fallback={fallback} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	card: {
		flexGrow: 1,
		minHeight: 140,
		overflow: "hidden",
		pointerEvents: "none",
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.divider,
	},
	fallback: { padding: theme.spacing.md, backgroundColor: theme.colors.surface },
})
