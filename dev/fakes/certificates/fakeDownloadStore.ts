import type { DownloadStore, RemoteFile } from "../../../src/services/certificates"

export type FakeDownloadStore = DownloadStore & { sharedFiles: RemoteFile[] }

/** Records downloads and shares in memory, and transfers nothing. */
export function createFakeDownloadStore(): FakeDownloadStore {
	const downloadedUrls = new Set<string>()
	const sharedFiles: RemoteFile[] = []

	return {
		sharedFiles,
		hasDownload: ({ url }) => downloadedUrls.has(url),
		async downloadFile({ url }, onProgress) {
			onProgress(1)
			downloadedUrls.add(url)
		},
		async shareDownload(file) {
			if (!downloadedUrls.has(file.url)) throw new Error(`name=${file.name} is not downloaded`)
			sharedFiles.push(file)
		},
		deleteAllDownloads: () => downloadedUrls.clear(),
	}
}
