import { hasErrorCode } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { Linking } from "react-native"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import type { LocalFile } from "../../services/mediaStore"
import type { PhotoSource } from "../../services/services"
import { Button } from "../ui/Button"
import { ErrorNotice } from "../ui/Notice"
import { Sheet } from "../ui/Sheet"

type Props = {
	isVisible: boolean
	shape: "square" | "original"
	onPick: (photo: LocalFile) => void
	onRemove?: () => void
	onClose: () => void
}

/** Offers the camera and the photo library, and closes itself after a choice. */
export function PhotoSourceSheet({ isVisible, shape, onPick, onRemove, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const { photoPicker } = useServices()
	const [pickError, setPickError] = useState<unknown>(null)

	async function pickPhoto(source: PhotoSource): Promise<void> {
		setPickError(null)
		const photo = await photoPicker.pickPhoto(source, shape).catch(setPickError)
		if (!photo) return
		onClose()
		onPick(photo)
	}

	function removePhoto(): void {
		onClose()
		onRemove?.()
	}

	return (
		<Sheet isVisible={isVisible} onClose={onClose} title={t("common.photo.add")}>
			<ErrorNotice error={pickError} />
			{hasErrorCode(pickError, "camera-denied") && (
				<Button label={t("common.openSettings")} variant="surface" onPress={() => Linking.openSettings()} />
			)}
			<Button label={t("common.photo.camera")} icon="camera" onPress={() => pickPhoto("camera")} />
			<Button
				label={t("common.photo.library")}
				icon="images"
				variant="secondary"
				onPress={() => pickPhoto("library")}
			/>
			{onRemove && <Button label={t("common.photo.remove")} variant="dangerLink" onPress={removePhoto} />}
		</Sheet>
	)
}
