import {
	BEHAVIOUR_PRESETS,
	type BehaviourKind,
	type BehaviourPresetId,
	listBehaviourPresetIds,
} from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Grid } from "../ui/Grid"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"
import { BEHAVIOUR_STYLES } from "./behaviourStyles"

type Props = {
	kind: BehaviourKind
	selectedId: BehaviourPresetId | null
	/** Receives null when the selected preset is pressed again. */
	onSelect: (presetId: BehaviourPresetId | null) => void
}

export function PresetGrid({ kind, selectedId, onSelect }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<Grid columnCount={3} gap="sm">
			{listBehaviourPresetIds(kind).map((presetId) => {
				const isSelected = presetId === selectedId
				return (
					<Touchable
						key={presetId}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onSelect(isSelected ? null : presetId)}
						style={[styles.preset, isSelected && styles.selected]}
					>
						<IllustrationTile
							name={BEHAVIOUR_PRESETS[presetId].illustration}
							tone={BEHAVIOUR_STYLES[kind].tone}
						/>
						<AppText bold size="caption" align="center" color={isSelected ? "pink" : "text"}>
							{t(`academics.presets.${presetId}`)}
						</AppText>
					</Touchable>
				)
			})}
		</Grid>
	)
}

const styles = StyleSheet.create({
	preset: {
		flexGrow: 1,
		alignItems: "center",
		gap: theme.spacing.xs,
		padding: theme.spacing.sm,
		borderRadius: theme.radius.button,
		borderWidth: 1.5,
		borderColor: theme.colors.surface,
		backgroundColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.accent, backgroundColor: theme.tones.pink.fill },
})
