import { type Direction, getTextDirection, hasArabicLetters, type Language } from "@najma/domain"
import { GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas"
import type { Block } from "./blocks"
import { COLORS, CONTENT_SPAN, getLeftX, type Page, type Span } from "./page"

const FONT_PATHS = {
	LatinRegular: require.resolve("@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf"),
	LatinBold: require.resolve("@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf"),
	ArabicRegular:
		require.resolve("@expo-google-fonts/baloo-bhaijaan-2/500Medium/BalooBhaijaan2_500Medium.ttf"),
	ArabicBold: require.resolve("@expo-google-fonts/baloo-bhaijaan-2/700Bold/BalooBhaijaan2_700Bold.ttf"),
}
for (const [family, path] of Object.entries(FONT_PATHS)) GlobalFonts.registerFromPath(path, family)

// The fonts have no glyph for emoji or control characters, which would print as boxes.
const UNPRINTABLE =
	/(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\ufe0f|\u20e3|\p{Cc}/gu
const BREAKING_SPACES = /[^\S\u00a0]+/g
const SHRINK_FACTOR = 0.94
const graphemeSegmenter = new Intl.Segmenter()

type TextStyle = {
	/** The largest font size. Text shrinks from it until it fits `maxLineCount` lines. */
	size: number
	maxLineCount?: number
	isBold?: boolean
	color?: string
	span?: Span
	align?: "start" | "center" | "end"
	letterSpacing?: number
}

function applyFont({ context, language }: Page, style: TextStyle, size: number, direction: Direction): void {
	const weight = style.isBold ? "Bold" : "Regular"
	const families = language === "ar" ? `Arabic${weight}, Latin${weight}` : `Latin${weight}, Arabic${weight}`
	context.font = `${size}px ${families}`
	context.direction = direction
	context.letterSpacing = `${style.letterSpacing ?? 0}px`
}

function getDirection(text: string, language: Language): Direction {
	return language === "ar" && hasArabicLetters(text) ? "rtl" : (getTextDirection(text) ?? "ltr")
}

/** Joins `parts` into as few lines as fit `maxWidth`. */
function fillLines(context: SKRSContext2D, parts: string[], separator: string, maxWidth: number): string[] {
	const lines: string[] = []
	for (const part of parts) {
		const extendedLine = `${lines.at(-1)}${separator}${part}`
		if (lines.length > 0 && context.measureText(extendedLine).width <= maxWidth)
			lines[lines.length - 1] = extendedLine
		else lines.push(part)
	}
	return lines
}

/** Splits `text` at spaces, and inside any word that is wider than `maxWidth`. */
function splitWords(context: SKRSContext2D, text: string, maxWidth: number): string[] {
	return text.split(" ").flatMap((word) => {
		if (context.measureText(word).width <= maxWidth) return [word]
		const graphemes = Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
		return fillLines(context, graphemes, "", maxWidth)
	})
}

function wrapText(context: SKRSContext2D, text: string, maxWidth: number): string[] {
	if (context.measureText(text).width <= maxWidth) return [text]
	return fillLines(context, splitWords(context, text, maxWidth), " ", maxWidth)
}

/** Rewraps `lines` at the narrowest width that adds no line, so that the last one is not a single word. */
function balanceLines(context: SKRSContext2D, lines: string[], maxWidth: number): string[] {
	const words = lines.flatMap((line) => line.split(" "))
	if (lines.length < 2 || words.length === lines.length) return lines
	const narrowerWidth = maxWidth * SHRINK_FACTOR
	const narrowerLines = fillLines(context, words, " ", narrowerWidth)
	return narrowerLines.length > lines.length ? lines : balanceLines(context, narrowerLines, narrowerWidth)
}

/** Wraps and shrinks `rawText` to fit its span. It never cuts text off. */
export function createTextBlock(page: Page, rawText: string, style: TextStyle): Block {
	const { context, language } = page
	const { maxLineCount = 1, color = COLORS.text, span = CONTENT_SPAN, align = "center" } = style
	const text = rawText.replace(UNPRINTABLE, " ").replace(BREAKING_SPACES, " ").trim()
	const direction = getDirection(text, language)

	function fitText(size: number): { size: number; lines: string[] } {
		applyFont(page, style, size, direction)
		const lines = wrapText(context, text, span.width)
		if (lines.length > maxLineCount) return fitText(size * SHRINK_FACTOR)
		return { size, lines: balanceLines(context, lines, span.width) }
	}

	const { size, lines } = fitText(style.size)
	// Arabic marks and descenders reach further than Latin ones.
	const lineHeight = size * (hasArabicLetters(text) ? 1.5 : 1.32)
	const anchorOffset = { start: 0, center: span.width / 2, end: span.width }[align]
	const anchorX = getLeftX(page, { start: span.start + anchorOffset, width: 0 })
	const [startSide, endSide] = language === "ar" ? (["right", "left"] as const) : (["left", "right"] as const)

	return {
		height: lines.length * lineHeight,
		drawAt(top) {
			applyFont(page, style, size, direction)
			context.fillStyle = color
			context.textAlign = ({ start: startSide, center: "center", end: endSide } as const)[align]
			const firstBaseline = top + lineHeight / 2 + size * 0.32
			lines.forEach((line, index) => context.fillText(line, anchorX, firstBaseline + index * lineHeight))
		},
	}
}
