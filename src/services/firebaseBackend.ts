import {
	AppError,
	type ErrorCode,
	type ErrorDetails,
	getActiveFilters,
	type Query,
	type StoredDocument,
} from "@najma/domain"
import {
	collection,
	disableNetwork,
	doc,
	enableNetwork,
	type Firestore,
	type FirestoreError,
	limit,
	onSnapshot,
	orderBy,
	query,
	updateDoc,
	where,
} from "firebase/firestore"
import { type Functions, type FunctionsError, httpsCallable } from "firebase/functions"
import type { Backend, SnapshotObserver } from "./backend"

const LISTEN_OPTIONS = { includeMetadataChanges: true }

function mapFirestoreError(error: FirestoreError): AppError {
	return new AppError(error.code === "permission-denied" ? "permission-denied" : "unexpected", error.message)
}

function mapCallableError(error: FunctionsError): AppError {
	const payload = error.details as { code: ErrorCode; details: ErrorDetails } | undefined
	if (payload) return new AppError(payload.code, error.message, payload.details)
	if (error.code === "functions/unauthenticated") return new AppError("unauthenticated", error.message)
	// The SDK gives a failed request and a server crash the same code; only the crash has this message.
	return new AppError(error.message.startsWith("INTERNAL") ? "unexpected" : "network", error.message)
}

/** Passes parsed data to `observer`, or an error when a document does not match its schema. */
function emitSnapshot<Data>(
	observer: SnapshotObserver<Data>,
	isFromCache: boolean,
	parseData: () => Data,
): void {
	try {
		observer.onData(parseData(), isFromCache)
	} catch (error) {
		observer.onError(new AppError("unexpected", String(error)))
	}
}

function subscribeToQuery<T extends StoredDocument>(
	firestore: Firestore,
	source: Query<T>,
	observer: SnapshotObserver<T[]>,
): () => void {
	const firestoreQuery = query(
		collection(firestore, source.collection.name),
		...getActiveFilters(source).map(([field, operator, value]) => where(field, operator, value)),
		...(source.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
		limit(source.limit),
	)
	// An unchanged row keeps its object identity, so a memoised row component skips rendering.
	const rowsById = new Map<string, T>()

	return onSnapshot(firestoreQuery, LISTEN_OPTIONS, {
		next(snapshot) {
			for (const change of snapshot.docChanges()) rowsById.delete(change.doc.id)
			emitSnapshot(observer, snapshot.metadata.fromCache, () =>
				snapshot.docs.map((document) => {
					const row = rowsById.get(document.id) ?? source.collection.schema.parse(document.data())
					rowsById.set(document.id, row)
					return row
				}),
			)
		},
		error: (error) => observer.onError(mapFirestoreError(error)),
	})
}

export function createFirebaseBackend(
	firestore: Firestore,
	functions: Functions,
	functionsUrl: string,
): Backend {
	return {
		subscribeToQuery: (source, observer) => subscribeToQuery(firestore, source, observer),
		subscribeToDocument: ({ name, schema }, id, observer) =>
			onSnapshot(doc(firestore, name, id), LISTEN_OPTIONS, {
				next: (snapshot) =>
					emitSnapshot(observer, snapshot.metadata.fromCache, () =>
						snapshot.exists() ? schema.parse(snapshot.data()) : null,
					),
				error: (error) => observer.onError(mapFirestoreError(error)),
			}),
		async updateDocument({ name }, id, fields: object) {
			try {
				await updateDoc(doc(firestore, name, id), { ...fields })
			} catch (error) {
				throw mapFirestoreError(error as FirestoreError)
			}
		},
		async invokeCallable(callableName, data) {
			try {
				// The SDK would encode an undefined property as null, which an optional field rejects.
				const result = await httpsCallable(functions, callableName)(JSON.parse(JSON.stringify(data)))
				return result.data
			} catch (error) {
				throw mapCallableError(error as FunctionsError)
			}
		},
		async resetConnection() {
			// The SDK runs these in call order.
			await Promise.all([disableNetwork(firestore), enableNetwork(firestore)])
		},
		getEndpointUrl: (functionName) => `${functionsUrl}/${functionName}`,
	}
}
