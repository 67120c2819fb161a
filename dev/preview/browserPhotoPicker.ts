import * as ImagePicker from "expo-image-picker"
import type { PhotoPicker } from "../../src/services/services"

/** Picks a file through the browser's dialog and returns it as a data URL. */
export const browserPhotoPicker: PhotoPicker = {
	async pickPhoto() {
		const { assets } = await ImagePicker.launchImageLibraryAsync({ base64: true })
		return assets?.[0] ? { uri: `data:${assets[0].mimeType};base64,${assets[0].base64}` } : null
	},
}
