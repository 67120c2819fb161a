import { type ColorName, theme } from "../../helpers/theme"

const { colors, tones } = theme

export const buttonVariants = {
	primary: { fill: colors.primary, border: colors.primary, content: "textInverse" },
	secondary: { fill: tones.pink.fill, border: tones.pink.fill, content: "pink" },
	surface: { fill: colors.surface, border: colors.divider, content: "text" },
	muted: { fill: colors.background, border: colors.background, content: "text" },
	success: { fill: tones.green.text, border: tones.green.text, content: "textInverse" },
	danger: { fill: tones.red.text, border: tones.red.text, content: "textInverse" },
	gold: { fill: colors.starProgress, border: colors.starProgress, content: "text" },
	link: { fill: colors.transparent, border: colors.transparent, content: "pink" },
	plain: { fill: colors.transparent, border: colors.transparent, content: "text" },
	dangerLink: { fill: colors.transparent, border: colors.transparent, content: "red" },
} satisfies Record<string, { fill: string; border: string; content: ColorName }>

export type ButtonVariant = keyof typeof buttonVariants
