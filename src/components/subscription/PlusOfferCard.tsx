import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { HeroMessageCard } from "../ui/HeroMessageCard"
import { Column, Row } from "../ui/Layout"
import { IllustrationTile } from "../ui/Tile"

const FEATURES = [
	{ name: "allowance", illustration: "coin" },
	{ name: "report", illustration: "chartIncreasing" },
] as const

/** Says what Najma Plus adds. */
export function PlusOfferCard(): ReactElement {
	const { t } = useLocale()
	return (
		<HeroMessageCard
			illustration="crown"
			title={t("subscription.offer.title")}
			message={t("subscription.offer.message")}
		>
			{FEATURES.map(({ name, illustration }) => (
				<Row key={name} accessible style={styles.feature}>
					<IllustrationTile name={illustration} />
					<Column fill>
						<AppText bold color="textInverse">
							{t(`subscription.features.${name}.title`)}
						</AppText>
						<AppText size="small" color="textInverseSecondary">
							{t(`subscription.features.${name}.message`)}
						</AppText>
					</Column>
				</Row>
			))}
		</HeroMessageCard>
	)
}

const styles = StyleSheet.create({
	feature: {
		padding: theme.spacing.md,
		borderRadius: theme.radius.button,
		backgroundColor: theme.colors.surfaceInverseRaised,
	},
})
