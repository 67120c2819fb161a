import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { CardInput } from "../../hooks/purchases/useCardInput"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column } from "../ui/Layout"

export function NfcPrompt({ cardInput }: { cardInput: CardInput }): ReactElement {
	const { t } = useLocale()
	const { isNfcStarted, isSubmitting, startNfc } = cardInput
	const idleTitle = t(isNfcStarted ? "purchases.reader.ready" : "purchases.reader.paused")

	return (
		<HeroCard style={styles.card}>
			<View style={styles.outerRing}>
				<View style={styles.innerRing}>
					{isSubmitting ? (
						<ActivityIndicator size="large" color={theme.colors.textInverse} />
					) : (
						<Illustration name="identificationCard" size={60} />
					)}
				</View>
			</View>
			<Column accessible aria-live="polite" gap="xs">
				<AppText bold size="title" color="textInverse" align="center">
					{isSubmitting ? t("purchases.reader.checking") : idleTitle}
				</AppText>
				<AppText size="small" color="textInverseSecondary" align="center">
					{t(isNfcStarted ? "purchases.reader.prompt" : "purchases.reader.pausedHint")}
				</AppText>
			</Column>
			{!isNfcStarted && (
				<Button label={t("purchases.reader.start")} variant="gold" icon="radio" onPress={startNfc} />
			)}
		</HeroCard>
	)
}

const styles = StyleSheet.create({
	card: { padding: theme.spacing.xl, gap: theme.spacing.lg },
	outerRing: {
		alignSelf: "center",
		padding: theme.spacing.lg,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surfaceInverseGlow,
	},
	innerRing: {
		width: 108,
		height: 108,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surfaceInverseRaised,
	},
})
