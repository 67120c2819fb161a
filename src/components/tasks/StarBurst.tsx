import type { IllustrationName } from "@najma/domain"
import { type ReactElement, useEffect } from "react"
import { StyleSheet, View } from "react-native"
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from "react-native-reanimated"
import { type ColorName, getColor, theme } from "../../helpers/theme"
import { Illustration } from "../ui/Illustration"

const CONFETTI_COLORS: ColorName[] = ["accent", "starProgress", "moneyProgress", "chartBlue", "chartViolet"]
const PIECES_PER_COLOR = 8
const PIECE_COUNT = CONFETTI_COLORS.length * PIECES_PER_COLOR

// Stepping by the golden angle scatters the pieces evenly without random numbers.
const GOLDEN_ANGLE_RADIANS = 2.39996

type PieceProps = { index: number; color: ColorName; burstSize: number; progress: SharedValue<number> }

function ConfettiPiece({ index, color, burstSize, progress }: PieceProps): ReactElement {
	const angle = index * GOLDEN_ANGLE_RADIANS
	const distance = burstSize * (0.4 + (0.4 * index) / PIECE_COUNT)
	const offsetX = Math.cos(angle) * distance
	// Pieces that fall stop sooner, to stay clear of the text below.
	const offsetY = Math.sin(angle) * distance * (Math.sin(angle) > 0 ? 0.6 : 1.1)
	const motionStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: offsetX * progress.get() },
			{ translateY: offsetY * progress.get() },
			{ rotate: `${(angle % (4 * Math.PI)) * progress.get()}rad` },
		],
	}))
	return (
		<Animated.View
			style={[styles.piece, { height: 8 + (index % 3) * 3, backgroundColor: getColor(color) }, motionStyle]}
		/>
	)
}

/** A picture that springs out of a burst of confetti. Under reduce motion, Reanimated shows only the last frame. */
export function StarBurst({
	illustration,
	size,
}: {
	illustration: IllustrationName
	size: number
}): ReactElement {
	const progress = useSharedValue(0)
	const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }))

	useEffect(() => progress.set(withSpring(1, { duration: 900, dampingRatio: 0.55 })), [progress])

	return (
		<View aria-hidden style={[styles.disc, styles.halo, { width: size, height: size }]}>
			<Animated.View style={[styles.disc, styles.core, discStyle]}>
				<Illustration name={illustration} size={size * 0.52} />
			</Animated.View>
			{Array.from({ length: PIECES_PER_COLOR }, () => CONFETTI_COLORS)
				.flat()
				.map((color, index) => (
					<ConfettiPiece key={index} index={index} color={color} burstSize={size} progress={progress} />
				))}
		</View>
	)
}

const styles = StyleSheet.create({
	disc: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.pill },
	halo: { alignSelf: "center", backgroundColor: theme.colors.surfaceInverseGlow },
	core: { width: "80%", height: "80%", backgroundColor: theme.colors.surfaceInverseGlow },
	piece: { position: "absolute", width: 8, borderRadius: 3 },
})
