import { AppError, type MediaKind, type MediaRecord, mediaRecordsCollection } from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { DocumentReader } from "../core/documentReader"
import { getSha256Hex } from "../core/getSha256Hex"
import { getContentType } from "./contentType"

function getMediaRecordId(url: string): string {
	return getSha256Hex(url)
}

/** Stores a JPEG, PNG or PDF file, records its owner and returns its URL. */
export async function saveMedia(
	{ database, mediaStore }: ServerContext,
	bytes: Buffer,
	owner: Pick<MediaRecord, "kind" | "ownerId" | "familyId">,
): Promise<string> {
	const contentType = getContentType(bytes)
	if (!contentType) throw new AppError("file-type-unsupported", "expected JPEG, PNG or PDF content")

	const url = await mediaStore.upload(bytes, owner.kind)
	await database.runTransaction((transaction) => {
		transaction.set(mediaRecordsCollection, {
			...owner,
			id: getMediaRecordId(url),
			url,
			contentType,
			createdAt: transaction.now.toISOString(),
		})
	})
	return url
}

/** Returns the record of a file that `ownerId` uploaded. Call it on every URL that a client supplies. */
export async function getOwnMedia(
	reader: DocumentReader,
	ownerId: string,
	url: string,
	kind?: MediaKind,
): Promise<MediaRecord> {
	const record = await reader.find(mediaRecordsCollection, getMediaRecordId(url))
	if (record?.ownerId !== ownerId || (kind && record.kind !== kind)) {
		throw new AppError("not-found", `ownerId=${ownerId} has no upload of kind=${kind} at the given url`)
	}
	return record
}

export async function deleteMedia({ database, mediaStore }: ServerContext, url: string): Promise<void> {
	await mediaStore.remove(url)
	await database.runTransaction((transaction) =>
		transaction.delete(mediaRecordsCollection, getMediaRecordId(url)),
	)
}
