import { Image } from "expo-image"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { Icon } from "../ui/Icon"
import { ImageViewer } from "../ui/ImageViewer"
import { Touchable } from "../ui/Touchable"

type Props = { uri: string; size: "large" | "thumbnail" }

/** A photo that opens full screen, where it zooms. */
export function ProofPhoto({ uri, size }: Props): ReactElement {
	const { t } = useLocale()
	const [isZoomed, setIsZoomed] = useState(false)
	return (
		<>
			<Touchable
				aria-label={t("tasks.review.zoomPhoto")}
				onPress={() => setIsZoomed(true)}
				style={[styles.frame, styles[size]]}
			>
				<Image source={uri} contentFit="cover" style={StyleSheet.absoluteFill} />
				{size === "large" && (
					<View style={styles.zoomBadge}>
						<Icon name="expand" size={18} color="textInverse" />
					</View>
				)}
			</Touchable>
			<ImageViewer
				uri={uri}
				accessibilityLabel={t("tasks.review.photo")}
				isVisible={isZoomed}
				onClose={() => setIsZoomed(false)}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	frame: { overflow: "hidden", backgroundColor: theme.colors.background },
	large: { width: "100%", aspectRatio: 1.6, borderRadius: theme.radius.button },
	thumbnail: {
		width: theme.size.touchTarget,
		height: theme.size.touchTarget,
		borderRadius: theme.radius.tile,
	},
	zoomBadge: {
		position: "absolute",
		end: theme.spacing.sm,
		bottom: theme.spacing.sm,
		padding: theme.spacing.sm,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.backdrop,
	},
})
