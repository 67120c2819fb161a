import { AppError } from "@najma/domain"
import { File } from "expo-file-system"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import * as ImagePicker from "expo-image-picker"
import type { LocalFile } from "../services/mediaStore"
import type { PhotoPicker } from "../services/services"
import { deletePhotosExcept, storePhoto } from "./photoFiles"

const MAX_SIDE_PIXELS = { square: 512, original: 1600 }
const JPEG_QUALITY = 0.8

/** Encoding again also converts HEIC and drops the photo's location metadata. */
async function resizePhoto(
	{ uri, width, height }: ImagePicker.ImagePickerAsset,
	maxSidePixels: number,
): Promise<LocalFile> {
	const context = ImageManipulator.manipulate(uri)
	if (Math.max(width, height) > maxSidePixels) {
		context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels })
	}
	const image = await context.renderAsync()
	const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
	return { uri: savedImage.uri }
}

export const photoPicker: PhotoPicker = {
	async pickPhoto(source, shape) {
		// The system's library picker needs no permission.
		if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
			throw new AppError("camera-denied", "the camera permission is not granted")
		}
		const launchPicker =
			source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
		const { assets } = await launchPicker({
			mediaTypes: "images",
			allowsEditing: shape === "square",
			aspect: [1, 1],
		})
		const asset = assets?.[0]
		if (!asset) return null

		const resizedPhoto = await resizePhoto(asset, MAX_SIDE_PIXELS[shape])
		// The picker's full-size copy in the cache directory would outlast a sign-out.
		new File(asset.uri).delete()
		return storePhoto(resizedPhoto)
	},
	deletePhotosExcept,
}
