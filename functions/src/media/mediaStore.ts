import { randomBytes } from "node:crypto"
import type { MediaRecord } from "@najma/domain"

export type MediaStore = {
	/** Returns the file's URL, whose last path segment is its file id. */
	upload: (bytes: Buffer, kind: MediaRecord["kind"]) => Promise<string>
	/** Returns null when no file has that URL. */
	read: (url: string) => Promise<Buffer | null>
	remove: (url: string) => Promise<void>
}

/** The 192 random bits in a file id are its only access control. */
export function createFileId(kind: MediaRecord["kind"]): string {
	return `${kind}-${randomBytes(24).toString("hex")}`
}

/** Returns the file id in a media URL or request path, or null when it has none. */
export function parseFileId(url: string): string | null {
	return /\/([A-Za-z]+-[0-9a-f]{48})$/.exec(url)?.[1] ?? null
}
