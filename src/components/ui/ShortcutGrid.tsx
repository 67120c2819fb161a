import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Card } from "./Card"
import { Grid } from "./Grid"
import { IllustrationTile } from "./Tile"
import { Touchable } from "./Touchable"

export type Shortcut = { label: string; illustration: IllustrationName; onPress: () => void }

const FOUR_COLUMN_MIN_WIDTH = 375

export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
	const { width, fontScale } = useWindowDimensions()
	return (
		<Card style={styles.card}>
			<Grid columnCount={width / fontScale >= FOUR_COLUMN_MIN_WIDTH ? 4 : 3} gap="xs">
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
