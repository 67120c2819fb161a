import type { CollectionReference, Firestore } from "firebase-admin/firestore"
import { createFileId, type MediaStore, parseFileId } from "./mediaStore"

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900_000

export function createFirestoreMediaStore(firestore: Firestore, baseUrl: string): MediaStore {
	function getChunks(fileId: string): CollectionReference {
		return firestore.collection(`mediaFiles/${fileId}/chunks`)
	}

	return {
		async upload(bytes, kind) {
			const fileId = createFileId(kind)
			const offsets = Array.from(
				{ length: Math.ceil(bytes.length / CHUNK_BYTES) },
				(_, index) => index * CHUNK_BYTES,
			)
			// One write a chunk: a batch that holds a whole file can exceed the 4 MB gRPC message limit.
			await Promise.all(
				offsets.map((offset) =>
					getChunks(fileId).add({ offset, bytes: bytes.subarray(offset, offset + CHUNK_BYTES) }),
				),
			)
			return `${baseUrl}/${fileId}`
		},
		async read(url) {
			const fileId = parseFileId(url)
			if (!fileId) return null
			const { docs } = await getChunks(fileId).orderBy("offset").get()
			return docs.length > 0 ? Buffer.concat(docs.map((chunk) => chunk.get("bytes") as Buffer)) : null
		},
		async remove(url) {
			const fileId = parseFileId(url)
			if (fileId) await firestore.recursiveDelete(getChunks(fileId))
		},
	}
}
