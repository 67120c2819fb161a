import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { theme } from "../../helpers/theme"
import { Field } from "../form/Field"
import { AppText } from "../ui/AppText"
import { ScrollRow } from "../ui/Chip"
import { StarPill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"

export type Suggestion = { name: string; illustration: IllustrationName; starCount: number }

type Props = {
	label: string
	suggestions: Suggestion[]
	selectedName: string
	onSelect: (suggestion: Suggestion) => void
}

const CARD_WIDTH = 100

/** Predefined tasks, gifts or goals. One tap fills the form. */
export function SuggestionRow({ label, suggestions, selectedName, onSelect }: Props): ReactElement {
	const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, theme.maxFontScale)
	return (
		<Field label={label}>
			<ScrollRow>
				{suggestions.map((suggestion) => (
					<Touchable
						key={suggestion.name}
						aria-label={suggestion.name}
						aria-selected={suggestion.name === selectedName}
						onPress={() => onSelect(suggestion)}
						style={[styles.card, { width }, suggestion.name === selectedName && styles.selected]}
					>
						<IllustrationTile name={suggestion.illustration} />
						<AppText bold size="caption" align="center" style={styles.name}>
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
		alignItems: "center",
		gap: theme.spacing.xs,
		padding: theme.spacing.sm,
		borderWidth: 2,
		borderColor: theme.colors.surface,
		borderRadius: theme.radius.button,
		backgroundColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.accent, backgroundColor: theme.tones.pink.fill },
	name: { marginVertical: "auto" },
})
