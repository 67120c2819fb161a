import { contentTypeSchema, requireUploadableSize } from "@najma/domain"
import { getDocumentAsync } from "expo-document-picker"
import type { CertificatesFakes } from "../fakes/certificates"
import { createFakeDownloadStore } from "../fakes/certificates/fakeDownloadStore"

/** Picks documents through the browser's dialog, and opens a shared file in a new tab. */
export const browserFiles: CertificatesFakes = {
	documentPicker: {
		async pickDocument() {
			const { assets } = await getDocumentAsync({ type: contentTypeSchema.options, base64: true })
			if (!assets?.[0]) return null
			const { name, size = 0, base64: dataUrl = "" } = assets[0]
			requireUploadableSize(size)
			return { name, base64: dataUrl.slice(dataUrl.indexOf(",") + 1) }
		},
	},
	downloadStore: {
		...createFakeDownloadStore(),
		async shareDownload({ url }) {
			window.open(url)
		},
	},
}
