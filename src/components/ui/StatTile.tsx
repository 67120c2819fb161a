import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme, type Tone } from "../../helpers/theme"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { AppText } from "./AppText"
import { Card } from "./Card"
import type { IconName } from "./Icon"
import { Column } from "./Layout"
import { IconTile } from "./Tile"

type Props = { label: string; value: string; icon: IconName; tone: Tone; onPress?: () => void }

export function StatTile({ label, value, icon, tone, onPress }: Props): ReactElement {
	const isNarrow = useIsNarrow()
	return (
		<Card accessible aria-label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
			<IconTile name={icon} tone={tone} size={isNarrow ? 28 : 40} />
			<Column fill>
				<AppText size="caption" color="textSecondary">
					{label}
				</AppText>
				<AppText bold size={isNarrow ? "small" : "body"}>
					{value}
				</AppText>
			</Column>
		</Card>
	)
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		padding: theme.spacing.md,
	},
})
