import { createHash } from "node:crypto"

/** The result is a valid document id for any `text`. */
export function getSha256Hex(text: string): string {
	return createHash("sha256").update(text).digest("hex")
}
