import { AppError, type Certificate, getDownloadFileName, type Language } from "@najma/domain"
import type { RemoteFile } from "../../services/certificates"
import { setTransfer, type Transfer, useDownloadsStore } from "../../stores/downloads"
import { useIsOffline } from "../useIsOffline"
import { useServices } from "../useServices"

type Download = {
	status: Transfer["status"] | "remote" | "saved"
	ratio: number
	downloadFile: () => Promise<void>
	/** Downloads the file first unless it is saved. */
	shareFile: () => Promise<void>
}

/** Returns null until the document's files are ready. */
export function getRemoteFile(
	{ files, childName, title }: Certificate,
	language: Language,
): RemoteFile | null {
	if (!files) return null
	const { fileUrl, contentType } = files[language]
	return { url: fileUrl, contentType, name: getDownloadFileName(childName, title[language], contentType) }
}

export function useDownload(file: RemoteFile): Download {
	const { downloadStore } = useServices()
	const isOffline = useIsOffline()
	const transfer = useDownloadsStore((transfersByUrl) => transfersByUrl[file.url])
	const status = downloadStore.hasDownload(file) ? "saved" : (transfer?.status ?? "remote")

	async function downloadFile(): Promise<void> {
		if (isOffline) throw new AppError("offline", `name=${file.name}: a download needs a connection`)
		setTransfer(file.url, { status: "downloading", ratio: 0 })
		try {
			await downloadStore.downloadFile(file, (ratio) =>
				setTransfer(file.url, { status: "downloading", ratio }),
			)
			setTransfer(file.url, undefined)
		} catch (error) {
			setTransfer(file.url, { status: "failed", ratio: 0 })
			throw error
		}
	}

	async function shareFile(): Promise<void> {
		if (!downloadStore.hasDownload(file)) await downloadFile()
		await downloadStore.shareDownload(file)
	}

	return { status, ratio: transfer?.ratio ?? 0, downloadFile, shareFile }
}
