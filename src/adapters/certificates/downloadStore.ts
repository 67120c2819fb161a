import { AppError } from "@najma/domain"
import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import type { DownloadStore, RemoteFile } from "../../services/certificates"

function getRootDirectory(): Directory {
	return new Directory(Paths.document, "downloads")
}

/** Each file has a directory named by its id, so that it keeps a readable name when it is shared. */
function getFileDirectory({ url }: RemoteFile): Directory {
	return new Directory(getRootDirectory(), url.slice(url.lastIndexOf("/") + 1))
}

function getLocalFile(file: RemoteFile): File {
	return new File(getFileDirectory(file), file.name)
}

export const downloadStore: DownloadStore = {
	hasDownload: (file) => getLocalFile(file).exists,

	async downloadFile(file, onProgress) {
		try {
			const directory = getFileDirectory(file)
			directory.create({ intermediates: true, idempotent: true })
			// Android leaves a partial file after a failure, so the file gets its name only once it is complete.
			const partialFile = await File.downloadFileAsync(file.url, new File(directory, "partial"), {
				idempotent: true,
				onProgress: ({ bytesWritten, totalBytes }) =>
					onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
			})
			await partialFile.move(getLocalFile(file))
		} catch (error) {
			throw new AppError("download-failed", `name=${file.name}: ${error}`)
		}
	},

	shareDownload: (file) =>
		shareAsync(getLocalFile(file).uri, { mimeType: file.contentType, dialogTitle: file.name }),

	deleteAllDownloads() {
		const directory = getRootDirectory()
		if (directory.exists) directory.delete()
	},
}
