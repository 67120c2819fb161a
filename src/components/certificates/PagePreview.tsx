import { Image } from "expo-image"
import { type ReactElement, type ReactNode, useState } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { ImageViewer } from "../ui/ImageViewer"
import { Touchable } from "../ui/Touchable"
import { A4_ASPECT_RATIO } from "./appearance"

type Props = {
	/** Undefined while there is no image. */
	uri: string | undefined
	accessibilityLabel: string
	/** Shows until the image has loaded. */
	placeholder?: ReactNode
}

/** An A4 page that opens full screen. */
export function PagePreview({ uri, accessibilityLabel, placeholder }: Props): ReactElement {
	const { t } = useLocale()
	const [isZoomed, setIsZoomed] = useState(false)
	// An uploaded file can be wider than an A4 page.
	const [imageAspectRatio, setImageAspectRatio] = useState<number | null>(null)
	const isImageLoaded = uri !== undefined && imageAspectRatio !== null

	return (
		<>
			<Touchable
				aria-label={accessibilityLabel}
				accessibilityHint={t("certificates.detail.zoom")}
				disabled={uri === undefined}
				onPress={() => setIsZoomed(true)}
				style={[styles.page, { aspectRatio: Math.max(imageAspectRatio ?? 0, A4_ASPECT_RATIO) }]}
			>
				{!isImageLoaded && placeholder}
				{uri !== undefined && (
					<Image
						source={uri}
						contentFit="contain"
						onLoad={({ source }) => setImageAspectRatio(source.width / source.height)}
						style={styles.image}
					/>
				)}
			</Touchable>
			{uri !== undefined && (
				<ImageViewer
					uri={uri}
					accessibilityLabel={accessibilityLabel}
					isVisible={isZoomed}
					onClose={() => setIsZoomed(false)}
				/>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	page: {
		width: "100%",
		justifyContent: "center",
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.surface,
		...theme.shadow.card,
	},
	image: { position: "absolute", inset: 0, borderRadius: theme.radius.tile },
})
