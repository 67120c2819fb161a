const colors = {
	background: "#ECF2FF",
	surface: "#FFFFFF",
	surfaceInverse: "#2A2F6B",
	/** A panel or track on `surfaceInverse`. */
	surfaceInverseRaised: "rgba(255, 255, 255, 0.12)",
	surfaceInverseGlow: "rgba(255, 255, 255, 0.06)",
	primary: "#CC2A66",
	accent: "#FF6B9D",
	text: "#1E2447",
	textSecondary: "#5B6485",
	textInverse: "#FFFFFF",
	textInverseSecondary: "#C9CEF5",
	divider: "#E2E7F5",
	outline: "#C3CAE3",
	inputBorder: "#8089AD",
	starProgress: "#FBBF24",
	moneyProgress: "#1FB597",
	chartBlue: "#4C8DF0",
	chartViolet: "#A78BFA",
	warningBorder: "#FFB347",
	backdrop: "rgba(30, 36, 71, 0.6)",
	transparent: "transparent",
}

const tones = {
	pink: { fill: "#FFE8F0", text: "#B81F59" },
	gold: { fill: "#FFF3D1", text: "#8A5A00" },
	green: { fill: "#DDF7F0", text: "#0B7361" },
	blue: { fill: "#E2EEFF", text: "#1F5FC4" },
	violet: { fill: "#EFE9FF", text: "#6740CF" },
	orange: { fill: "#FFEBD9", text: "#A8490B" },
	red: { fill: "#FFE7E4", text: "#B8322A" },
	neutral: { fill: colors.background, text: colors.textSecondary },
}

export const theme = {
	colors,
	tones,
	spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
	radius: { tile: 14, field: 16, button: 18, card: 24, sheet: 32, pill: 999 },
	size: { button: 52, touchTarget: 44 },
	fontSize: { caption: 12, small: 14, body: 16, subtitle: 18, title: 22, headline: 28, display: 40 },
	fonts: {
		latin: { regular: "Nunito_600SemiBold", bold: "Nunito_800ExtraBold", lineHeight: 1.35 },
		// Below 1.62, iOS clips the hamza above an alef on the first line.
		arabic: { regular: "BalooBhaijaan2_500Medium", bold: "BalooBhaijaan2_700Bold", lineHeight: 1.65 },
	},
	shadow: {
		card: { boxShadow: "0 4px 14px rgba(42, 47, 107, 0.07)" },
		floating: { boxShadow: "0 8px 24px rgba(42, 47, 107, 0.22)" },
	},
	opacity: { pressed: 0.7, disabled: 0.45 },
	/** The largest system text scale that layouts follow. */
	maxFontScale: 1.6,
}

export type Tone = keyof typeof tones
export type ColorName = keyof typeof colors | Tone
export type Spacing = keyof typeof theme.spacing

/** Resolves a colour token. A tone's name gives its text colour. */
export function getColor(name: ColorName): string {
	return name in tones ? tones[name as Tone].text : colors[name as keyof typeof colors]
}
