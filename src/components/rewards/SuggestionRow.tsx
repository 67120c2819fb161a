import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { Field } from "../form/Field"
import { AppText } from "../ui/AppText"
import { ScrollRow } from "../ui/Chip"
import { StarPill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"

export type Suggestion = { name: string; illustration: IllustrationName; starCount: number }

type Props = { suggestions: Suggestion[]; onSelect: (suggestion: Suggestion) => void }

/** Ready-made gifts or goals. One tap fills the form. */
export function SuggestionRow({ suggestions, onSelect }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<Field label={t("rewards.ideas")}>
			<ScrollRow>
				{suggestions.map((suggestion) => (
					<Touchable
						key={suggestion.illustration}
						aria-label={suggestion.name}
						onPress={() => onSelect(suggestion)}
						style={styles.card}
					>
						<IllustrationTile name={suggestion.illustration} size={56} />
						<AppText bold size="small" align="center" style={styles.name}>
							{suggestion.name}
						</AppText>
						<StarPill count={suggestion.starCount} />
					</Touchable>
				))}
			</ScrollRow>
		</Field>
	)
}

const styles = StyleSheet.create({
	card: {
		width: 104,
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.sm,
		paddingVertical: theme.spacing.md,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	name: { marginVertical: "auto" },
})
