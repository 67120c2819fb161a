import type { ContentType, UploadedFile } from "@najma/domain"

/** A stored file's content never changes, so its URL identifies its download. */
export type RemoteFile = { url: string; name: string; contentType: ContentType }

export type DownloadStore = {
	hasDownload: (file: RemoteFile) => boolean
	/** Keeps the file on this phone, reporting progress from 0 to 1. Throws "download-failed". */
	downloadFile: (file: RemoteFile, onProgress: (ratio: number) => void) => Promise<void>
	/** Hands a downloaded file to the system's sheet, which opens, prints, saves or sends it. Works offline. */
	shareDownload: (file: RemoteFile) => Promise<void>
	deleteAllDownloads: () => void
}

export type DocumentPicker = {
	/** Returns a PDF or an image, or null when the user cancels. Throws "file-too-large" and "file-empty". */
	pickDocument: () => Promise<UploadedFile | null>
}

export type CertificatesServices = { documentPicker: DocumentPicker; downloadStore: DownloadStore }
