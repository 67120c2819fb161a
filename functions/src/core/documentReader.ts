import {
	AppError,
	type Collection,
	getActiveFilters,
	type Query,
	type StoredDocument,
	type UntypedQuery,
} from "@najma/domain"
import type { Firestore, Query as FirestoreQuery } from "firebase-admin/firestore"

/** The reads that `Database` and `Transaction` share. */
export abstract class DocumentReader {
	abstract find<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T | null>
	abstract list<T extends StoredDocument>(query: Query<T>): Promise<T[]>

	/** Like `find`, but throws "not-found" for a missing document. */
	async get<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T> {
		const document = await this.find(collection, id)
		if (!document) throw new AppError("not-found", `${collection.name}/${id} does not exist`)
		return document
	}
}

export function buildFirestoreQuery(firestore: Firestore, query: UntypedQuery): FirestoreQuery {
	let firestoreQuery: FirestoreQuery = firestore.collection(query.collection.name)
	for (const [field, operator, value] of getActiveFilters(query)) {
		firestoreQuery = firestoreQuery.where(field, operator, value)
	}
	for (const [field, direction] of query.orderBy ?? []) {
		firestoreQuery = firestoreQuery.orderBy(field, direction)
	}
	return firestoreQuery.limit(query.limit)
}
