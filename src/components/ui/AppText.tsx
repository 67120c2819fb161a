import {
	type Direction,
	getLanguageDirection,
	getTextDirection,
	hasArabicLetters,
	type Language,
} from "@najma/domain"
import { Children, type ReactElement, type ReactNode } from "react"
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from "react-native"
import { type ColorName, getColor, theme } from "../../helpers/theme"
import { useLanguage } from "../../hooks/useLocale"

type Props = TextProps & {
	size?: keyof typeof theme.fontSize
	bold?: boolean
	color?: ColorName
	align?: "start" | "center" | "end"
}

// On native Text, "left" is the start of the layout direction.
const TEXT_ALIGNMENTS = { start: "left", center: "center", end: "right" } as const

const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" }

function getPlainText(children: ReactNode): string {
	return Children.toArray(children)
		.filter((child) => typeof child !== "object")
		.join("")
}

/** Text follows the app's language unless it has no letter of that language's script. */
function getWritingDirection(text: string, language: Language): Direction {
	if (language === "ar") return text === "" || hasArabicLetters(text) ? "rtl" : "ltr"
	return hasArabicLetters(text) && !/[a-z]/i.test(text) ? "rtl" : "ltr"
}

/** Android ignores `writingDirection` and follows the first letter, or the layout when there is none. */
function needsDirectionMark(text: string, writingDirection: Direction, language: Language): boolean {
	if (Platform.OS !== "android") return false
	return (getTextDirection(text) ?? getLanguageDirection(language)) !== writingDirection
}

export function AppText({
	size = "body",
	bold = false,
	color = "text",
	align = "start",
	style,
	children,
	...textProps
}: Props): ReactElement {
	const language = useLanguage()
	const plainText = getPlainText(children)
	const styledDirection = StyleSheet.flatten(style)?.writingDirection ?? "auto"
	const writingDirection =
		styledDirection === "auto" ? getWritingDirection(plainText, language) : styledDirection
	// Nunito has no Arabic letters, while Baloo Bhaijaan has both scripts.
	const font = language === "ar" || hasArabicLetters(plainText) ? theme.fonts.arabic : theme.fonts.latin
	const textStyle: TextStyle = {
		color: getColor(color),
		fontFamily: bold ? font.bold : font.regular,
		fontSize: theme.fontSize[size],
		// iOS shrinks text to 4 pt when pixel rounding leaves its frame shorter than a fixed line height.
		lineHeight: textProps.adjustsFontSizeToFit
			? undefined
			: Math.round(theme.fontSize[size] * font.lineHeight),
		textAlign: TEXT_ALIGNMENTS[align],
		writingDirection,
		flexShrink: 1,
	}
	return (
		<Text maxFontSizeMultiplier={theme.maxFontScale} {...textProps} style={[textStyle, style]}>
			{needsDirectionMark(plainText, writingDirection, language)
				? [DIRECTION_MARKS[writingDirection], ...Children.toArray(children)]
				: children}
		</Text>
	)
}
