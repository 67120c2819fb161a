import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { AppText } from "./AppText"
import { Card } from "./Card"
import { Grid } from "./Grid"
import { IllustrationTile } from "./Tile"
import { Touchable } from "./Touchable"

export type Shortcut = { label: string; illustration: IllustrationName; onPress: () => void }

export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
	const isNarrow = useIsNarrow()
	const columnCount = isNarrow || shortcuts.length % 3 === 0 ? 3 : 4
	return (
		<Card style={styles.card}>
			<Grid columnCount={columnCount} gap="xs">
				{shortcuts.map(({ label, illustration, onPress }) => (
					<Touchable key={label} onPress={onPress} style={styles.shortcut}>
						<IllustrationTile name={illustration} size={56} />
						<AppText size="small" align="center" numberOfLines={2}>
							{label}
						</AppText>
					</Touchable>
				))}
			</Grid>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingHorizontal: theme.spacing.sm, paddingVertical: theme.spacing.md },
	shortcut: { alignItems: "center", gap: theme.spacing.xs, paddingVertical: theme.spacing.xs },
})
