import type { Collection, StoredDocument } from "@najma/domain"
import type { DocumentSnapshot } from "firebase-admin/firestore"

/** Returns a Firestore trigger's handler, which passes the event's parsed document to `handleDocument`. */
export function createTriggerHandler<T extends StoredDocument>(
	collection: Collection<T>,
	handleDocument: (document: T) => Promise<void>,
): (event: { data?: DocumentSnapshot }) => Promise<void> {
	return async ({ data: snapshot }) => {
		// The emulator reports the deletion of a missing document as a creation with no document.
		if (snapshot?.exists) await handleDocument(collection.schema.parse(snapshot.data()))
	}
}
