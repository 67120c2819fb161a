import { contentTypeSchema, requireUploadableSize } from "@najma/domain"
import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import type { DocumentPicker } from "../../services/certificates"

export const documentPicker: DocumentPicker = {
	async pickDocument() {
		const { assets } = await getDocumentAsync({ type: contentTypeSchema.options, copyToCacheDirectory: true })
		const asset = assets?.[0]
		if (!asset) return null

		const cachedCopy = new File(asset.uri)
		try {
			requireUploadableSize(cachedCopy.size)
			return { name: asset.name, base64: await cachedCopy.base64() }
		} finally {
			cachedCopy.delete()
		}
	},
}
