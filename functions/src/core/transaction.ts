import type { Collection, Query, StoredDocument } from "@najma/domain"
import DataLoader from "dataloader"
import type { Firestore, Transaction as FirestoreTransaction } from "firebase-admin/firestore"
import { buildFirestoreQuery, DocumentReader } from "./documentReader"

type PendingWrite = { type: "set" | "update"; fields: object } | { type: "delete" }

/**
 * A Firestore transaction that holds its writes until the end, so that shared steps (the ledger, notifications)
 * can read and write in any order. `find` and `get` fetch each document once and reflect earlier writes; calls
 * made together with `Promise.all` share one round trip. `list` returns documents as they were before any write.
 */
export class Transaction extends DocumentReader {
	/** The server's time at the start of this attempt. */
	readonly now: Date
	private readonly firestore: Firestore
	private readonly firestoreTransaction: FirestoreTransaction
	private readonly documentLoader: DataLoader<string, object | undefined>
	private readonly writesByPath = new Map<string, PendingWrite>()
	private readonly reads: Promise<unknown>[] = []

	constructor(firestore: Firestore, firestoreTransaction: FirestoreTransaction, now: Date) {
		super()
		this.now = now
		this.firestore = firestore
		this.firestoreTransaction = firestoreTransaction
		this.documentLoader = new DataLoader(async (paths) => {
			const snapshots = await firestoreTransaction.getAll(...paths.map((path) => firestore.doc(path)))
			return snapshots.map((snapshot) => snapshot.data())
		})
	}

	async find<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T | null> {
		const path = `${collection.name}/${id}`
		const storedFields = await this.trackRead(this.documentLoader.load(path))
		const write = this.writesByPath.get(path)
		if (write?.type === "delete") return null
		if (write?.type === "set") return collection.schema.parse(write.fields)
		return storedFields ? collection.schema.parse({ ...storedFields, ...write?.fields }) : null
	}

	async list<T extends StoredDocument>(query: Query<T>): Promise<T[]> {
		const { docs } = await this.trackRead(
			this.firestoreTransaction.get(buildFirestoreQuery(this.firestore, query)),
		)
		return docs.map((snapshot) => {
			const storedFields = snapshot.data()
			this.documentLoader.prime(snapshot.ref.path, storedFields)
			return query.collection.schema.parse(storedFields)
		})
	}

	/** Creates or replaces a document. */
	set<T extends StoredDocument>(collection: Collection<T>, document: NoInfer<T>): void {
		this.writesByPath.set(`${collection.name}/${document.id}`, {
			type: "set",
			fields: collection.schema.parse(document),
		})
	}

	/** Replaces top-level fields of an existing document. */
	update<T extends StoredDocument>(collection: Collection<T>, id: string, fields: Partial<NoInfer<T>>): void {
		const path = `${collection.name}/${id}`
		const write = this.writesByPath.get(path) ?? { type: "update", fields: {} }
		if (write.type === "delete") throw new Error(`path=${path}: update after delete in one transaction`)
		this.writesByPath.set(path, { type: write.type, fields: { ...write.fields, ...fields } })
	}

	delete<T extends StoredDocument>(collection: Collection<T>, id: string): void {
		this.writesByPath.set(`${collection.name}/${id}`, { type: "delete" })
	}

	private trackRead<Result>(read: Promise<Result>): Promise<Result> {
		this.reads.push(read)
		return read
	}

	/** A read that is still in flight at a rollback fails and retries in the background, so a rollback waits for this. */
	async waitForReads(): Promise<void> {
		while (this.reads.length > 0) await Promise.allSettled(this.reads.splice(0))
	}

	flushWrites(): void {
		for (const [path, write] of this.writesByPath) {
			const reference = this.firestore.doc(path)
			if (write.type === "delete") this.firestoreTransaction.delete(reference)
			else if (write.type === "set") this.firestoreTransaction.set(reference, write.fields)
			else this.firestoreTransaction.update(reference, { ...write.fields })
		}
	}
}
