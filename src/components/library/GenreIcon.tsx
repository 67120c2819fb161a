import type { BookGenre } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { IllustrationTile } from "../ui/Tile"
import { GENRE_STYLES } from "./genreStyles"

/** A round picture for a genre's chip. */
export function GenreIcon({ genre }: { genre: BookGenre }): ReactElement {
	const { tone, illustrations } = GENRE_STYLES[genre]
	return (
		<View style={styles.circle}>
			<IllustrationTile name={illustrations[0]} tone={tone} size={32} />
		</View>
	)
}

const styles = StyleSheet.create({ circle: { overflow: "hidden", borderRadius: theme.radius.pill } })
