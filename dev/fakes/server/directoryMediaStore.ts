import { existsSync } from "node:fs"
import { mkdir, readFile, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { createFileId, type MediaStore, parseFileId } from "../../../functions/src/media/mediaStore"

export function createDirectoryMediaStore(directory: string, baseUrl: string): MediaStore {
	function findFilePath(url: string): string | null {
		const fileId = parseFileId(url)
		return fileId && existsSync(path.join(directory, fileId)) ? path.join(directory, fileId) : null
	}

	return {
		async upload(bytes, kind) {
			const fileId = createFileId(kind)
			await mkdir(directory, { recursive: true })
			await writeFile(path.join(directory, fileId), bytes)
			return `${baseUrl}/${fileId}`
		},
		async read(url) {
			const filePath = findFilePath(url)
			return filePath ? readFile(filePath) : null
		},
		async remove(url) {
			const filePath = findFilePath(url)
			if (filePath) await rm(filePath, { force: true })
		},
	}
}
