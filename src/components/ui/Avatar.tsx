import { Image } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type Tone } from "../../helpers/theme"
import { AppText } from "./AppText"

type Props = { person: { name: string; photoUrl: string | null }; size?: number; hasRing?: boolean }

const INITIAL_TONES: Tone[] = ["pink", "gold", "green", "blue", "violet", "orange"]

function getInitialTone(name: string): Tone {
	const codePointSum = [...name].reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0)
	return INITIAL_TONES[codePointSum % INITIAL_TONES.length] ?? "pink"
}

/** A round photo over the person's initial, which shows when there is no photo or it has not loaded. */
export function Avatar({ person: { name, photoUrl }, size = 44, hasRing = false }: Props): ReactElement {
	const tone = getInitialTone(name)
	return (
		<View aria-hidden style={[{ width: size, height: size }, hasRing && styles.ring]}>
			<View style={[styles.circle, { backgroundColor: theme.tones[tone].fill }]}>
				<AppText
					bold
					color={tone}
					align="center"
					allowFontScaling={false}
					style={{ fontSize: size * 0.4, lineHeight: size * 0.68 }}
				>
					{[...name][0]?.toUpperCase()}
				</AppText>
				{photoUrl !== null && (
					<Image
						source={photoUrl}
						recyclingKey={photoUrl}
						contentFit="cover"
						style={StyleSheet.absoluteFill}
					/>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	ring: {
		padding: 2,
		borderWidth: 2.5,
		borderColor: theme.colors.accent,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surface,
	},
	circle: { flex: 1, overflow: "hidden", justifyContent: "center", borderRadius: theme.radius.pill },
})
