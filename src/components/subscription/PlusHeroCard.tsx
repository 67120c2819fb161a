import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"
import { IllustrationTile } from "../ui/Tile"

type Props = { title: string; message: string; children: ReactNode }

export function PlusHeroCard({ title, message, children }: Props): ReactElement {
	return (
		<HeroCard>
			<Row>
				<Column fill gap="xs">
					<AppText role="heading" bold size="title" color="textInverse">
						{title}
					</AppText>
					<AppText size="small" color="textInverseSecondary">
						{message}
					</AppText>
				</Column>
				<Illustration name="crown" size={64} />
			</Row>
			{children}
		</HeroCard>
	)
}

const FEATURES = [
	{ name: "allowance", illustration: "coin" },
	{ name: "report", illustration: "chartIncreasing" },
] as const

/** Says what Najma Plus adds. */
export function PlusOfferCard(): ReactElement {
	const { t } = useLocale()
	return (
		<PlusHeroCard title={t("subscription.offer.title")} message={t("subscription.offer.message")}>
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
		</PlusHeroCard>
	)
}

const styles = StyleSheet.create({
	feature: {
		padding: theme.spacing.md,
		borderRadius: theme.radius.button,
		backgroundColor: theme.colors.surfaceInverseRaised,
	},
})
