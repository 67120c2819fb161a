import { Image } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { FullScreenModal } from "./FullScreenModal"
import { IconButton } from "./IconButton"

type ImageProps = { uri: string; accessibilityLabel: string }
type Props = ImageProps & { isVisible: boolean; onClose: () => void }

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5

/** Limits a translation to the part of the scaled image that overflows the screen. */
function clampOffset(offset: number, screenLength: number, scale: number): number {
	"worklet"
	const overflow = (screenLength * (scale - 1)) / 2
	return clamp(offset, -overflow, overflow)
}

function ZoomableImage({ uri, accessibilityLabel }: ImageProps): ReactElement {
	const { width, height } = useWindowDimensions()
	const scale = useSharedValue(1)
	const offsetX = useSharedValue(0)
	const offsetY = useSharedValue(0)

	const pinch = Gesture.Pinch().onChange((event) =>
		scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
	)
	const pan = Gesture.Pan().onChange((event) => {
		offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()))
		offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()))
	})
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)))
	const zoomStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: clampOffset(offsetX.get(), width, scale.get()) },
			{ translateY: clampOffset(offsetY.get(), height, scale.get()) },
			{ scale: scale.get() },
		],
	}))

	return (
		<GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
			<View collapsable={false} style={styles.fill}>
				<Animated.View style={[styles.fill, zoomStyle]}>
					<Image
						accessible
						accessibilityLabel={accessibilityLabel}
						source={uri}
						contentFit="contain"
						allowDownscaling={false}
						style={styles.fill}
					/>
				</Animated.View>
			</View>
		</GestureDetector>
	)
}

/** Shows an image full screen, with pinch, pan and double-tap zoom. */
export function ImageViewer({ isVisible, onClose, ...imageProps }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<FullScreenModal
			isVisible={isVisible}
			onClose={onClose}
			backdropColor="text"
			backdropLabel={t("common.back")}
		>
			<ZoomableImage {...imageProps} />
			<View style={styles.closeButton}>
				<IconButton icon="close" accessibilityLabel={t("common.close")} onPress={onClose} />
			</View>
		</FullScreenModal>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	closeButton: { position: "absolute", top: theme.spacing.sm, end: theme.spacing.lg },
})
