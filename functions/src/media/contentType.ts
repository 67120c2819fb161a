import type { ContentType } from "@najma/domain"

const FILE_SIGNATURES: [ContentType, Buffer][] = [
	["image/jpeg", Buffer.from("ffd8ff", "hex")],
	["image/png", Buffer.from("89504e470d0a1a0a", "hex")],
	["application/pdf", Buffer.from("%PDF-")],
]

/** Returns the type that the leading bytes declare, or null for a type that Najma does not store. */
export function getContentType(bytes: Buffer): ContentType | null {
	return (
		FILE_SIGNATURES.find(([, signature]) => bytes.subarray(0, signature.length).equals(signature))?.[0] ??
		null
	)
}
