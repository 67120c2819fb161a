import type { Certificate } from "@najma/domain"
import type { ServerContext } from "../core/context"
import { deleteMedia, saveMedia } from "../media/mediaFiles"

export type SaveFile = (bytes: Buffer) => Promise<string>

/**
 * Runs `attachFiles`, which stores files and returns whether it attached them to a document. When it returns false
 * or throws, the files are deleted. They belong to the child, so they outlive the issuer's account.
 */
export async function runFileSession(
	context: ServerContext,
	{ familyId, childId }: Pick<Certificate, "familyId" | "childId">,
	attachFiles: (saveFile: SaveFile) => Promise<boolean>,
): Promise<void> {
	const savedUrls: string[] = []
	let isAttached = false
	try {
		isAttached = await attachFiles(async (bytes) => {
			const url = await saveMedia(context, bytes, { kind: "certificate", ownerId: childId, familyId })
			savedUrls.push(url)
			return url
		})
	} finally {
		if (!isAttached) await Promise.all(savedUrls.map((url) => deleteMedia(context, url)))
	}
}
