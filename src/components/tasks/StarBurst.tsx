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
const PARTICLES_PER_COLOR = 8
const PARTICLE_COUNT = CONFETTI_COLORS.length * PARTICLES_PER_COLOR

// Stepping by the golden angle scatters the particles evenly without random numbers.
const GOLDEN_ANGLE_RADIANS = 2.39996

type ParticleProps = { index: number; color: ColorName; burstSize: number; progress: SharedValue<number> }

function ConfettiParticle({ index, color, burstSize, progress }: ParticleProps): ReactElement {
	const angle = index * GOLDEN_ANGLE_RADIANS
	const distance = burstSize * (0.4 + (0.4 * index) / PARTICLE_COUNT)
	const offsetX = Math.cos(angle) * distance
	// A downward offset is scaled down, so that no particle overlaps the text below.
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
			style={[
				styles.particle,
				{ height: 8 + (index % 3) * 3, backgroundColor: getColor(color) },
				motionStyle,
			]}
		/>
	)
}

/** An illustration that scales in with confetti. Under reduce motion, Reanimated shows only the last frame. */
export function StarBurst({
	illustration,
	size,
}: {
	illustration: IllustrationName
	size: number
}): ReactElement {
	const progress = useSharedValue(0)
	const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }))

	useEffect(() => progress.set(withSpring(1, { duration: 900, dampingRatio: 0.55 })), [progress])

	return (
		<View aria-hidden style={[styles.circle, styles.outerCircle, { width: size, height: size }]}>
			<Animated.View style={[styles.circle, styles.innerCircle, scaleStyle]}>
				<Illustration name={illustration} size={size * 0.52} />
			</Animated.View>
			{Array.from({ length: PARTICLES_PER_COLOR }, () => CONFETTI_COLORS)
				.flat()
				.map((color, index) => (
					<ConfettiParticle key={index} index={index} color={color} burstSize={size} progress={progress} />
				))}
		</View>
	)
}

const styles = StyleSheet.create({
	circle: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.pill },
	outerCircle: { alignSelf: "center", backgroundColor: theme.colors.surfaceInverseGlow },
	innerCircle: { width: "80%", height: "80%", backgroundColor: theme.colors.surfaceInverseGlow },
	particle: { position: "absolute", width: 8, borderRadius: 3 },
})
