import { type Book, hasArabicLetters } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Illustration } from "../ui/Illustration"
import { GENRE_STYLES } from "./genreStyles"

export const COVER_HEIGHT_RATIO = 1.4

const MIN_TITLED_WIDTH = 80

// Background shapes in a 100 by 140 box: waves, sunbeams, circles, mountains and stripes.
const PATTERNS = [
	"M0 96Q25 80 50 96T100 96V140H0Z M0 0H100V10Q75 22 50 10T0 10Z",
	"M50 140L0 20V60Z M50 140L18 0H40Z M50 140L60 0H82Z M50 140L100 20V60Z M50 140L0 92V118Z M50 140L100 92V118Z",
	"M45 10a45 45 0 1 0 90 0a45 45 0 1 0 -90 0Z M-40 130a50 50 0 1 0 100 0a50 50 0 1 0 -100 0Z",
	"M0 140V104L24 74L46 102L72 62L100 100V140Z",
	"M0 40L40 0H64L0 64Z M0 112L100 12V36L0 136Z M44 140L100 84V108L68 140Z",
]

function hashTitle(title: string): number {
	return [...title].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003, 7)
}

/** A cover drawn from the book alone: the genre sets the colour, and the title picks the pattern and picture. */
export function BookCover({
	book: { title, genre },
	width,
}: {
	book: Pick<Book, "title" | "genre">
	width: number
}): ReactElement {
	const { tone, illustrations } = GENRE_STYLES[genre]
	const { fill: lightColor, text: darkColor } = theme.tones[tone]
	const hash = hashTitle(title)
	const hasTitle = width >= MIN_TITLED_WIDTH
	// iOS clips Arabic letters whose line height is under 1.65 times the font size.
	const fontSize = width * (hasArabicLetters(title) ? 0.108 : 0.125)
	const discSize = width * (hasTitle ? 0.5 : 0.66)
	const coverStyle = {
		width,
		height: width * COVER_HEIGHT_RATIO,
		borderRadius: width * 0.09,
		paddingStart: width * 0.06,
		backgroundColor: darkColor,
	}

	return (
		<View aria-hidden style={[styles.cover, coverStyle]}>
			<Svg viewBox="0 0 100 140" width={width} height={coverStyle.height} style={StyleSheet.absoluteFill}>
				<Path d={PATTERNS[hash % PATTERNS.length]} fill={theme.colors.text} opacity={0.22} />
			</Svg>
			<View style={[styles.spine, { width: coverStyle.paddingStart }]} />
			{hasTitle && (
				<AppText
					bold
					color="textInverse"
					align="center"
					numberOfLines={3}
					allowFontScaling={false}
					style={[styles.title, { fontSize, lineHeight: width * 0.18 }]}
				>
					{title}
				</AppText>
			)}
			<View style={[styles.disc, { width: discSize, height: discSize, backgroundColor: lightColor }]}>
				<Illustration
					name={illustrations[hash % illustrations.length] ?? illustrations[0]}
					size={Math.round(discSize * 0.66)}
				/>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	cover: { overflow: "hidden", alignItems: "center", justifyContent: "space-evenly", ...theme.shadow.card },
	spine: {
		position: "absolute",
		top: 0,
		bottom: 0,
		start: 0,
		opacity: 0.5,
		backgroundColor: theme.colors.backdrop,
	},
	title: { alignSelf: "stretch", paddingHorizontal: theme.spacing.xs },
	disc: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.pill },
})
