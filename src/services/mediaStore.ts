import type { MediaKind } from "@najma/domain"
import { type Backend, callFunction } from "./backend"

export type LocalFile = { uri: string }

export type MediaStore = {
	upload: (file: LocalFile, kind: MediaKind) => Promise<string>
	remove: (url: string) => Promise<void>
}

export function createMediaStore(
	backend: Backend,
	readBase64: (file: LocalFile) => Promise<string>,
): MediaStore {
	return {
		async upload(file, kind) {
			const { url } = await callFunction(backend, "uploadMedia", { kind, base64: await readBase64(file) })
			return url
		},
		remove: (url) => callFunction(backend, "removeMedia", { url }),
	}
}
