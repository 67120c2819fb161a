import { type Clock, type Collection, type Query, type StoredDocument, WRITE_PAGE_SIZE } from "@najma/domain"
import type { Firestore } from "firebase-admin/firestore"
import { buildFirestoreQuery, DocumentReader } from "./documentReader"
import { Transaction } from "./transaction"

/** Selects the documents whose `field` equals `value`, for the methods that read in pages. */
export function buildFieldQuery<T extends StoredDocument>(
	collection: Collection<T>,
	field: keyof T & string,
	value: string,
): Query<T> {
	return { collection, where: [[field, "==", value]], limit: WRITE_PAGE_SIZE }
}

/** Typed access to Firestore. Every document that it returns is parsed by its collection's schema. */
export class Database extends DocumentReader {
	private readonly firestore: Firestore
	private readonly clock: Clock

	constructor(firestore: Firestore, clock: Clock) {
		super()
		this.firestore = firestore
		this.clock = clock
	}

	/** Commits the writes of `runAttempt` atomically. Contention runs it again, so it must have no other effect. */
	runTransaction<Result>(
		runAttempt: (transaction: Transaction) => Promise<Result> | Result,
	): Promise<Result> {
		return this.firestore.runTransaction(async (firestoreTransaction) => {
			const transaction = new Transaction(this.firestore, firestoreTransaction, this.clock.getNow())
			const result = await Promise.resolve(runAttempt(transaction)).finally(() => transaction.waitForReads())
			transaction.flushWrites()
			return result
		})
	}

	async find<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T | null> {
		const snapshot = await this.firestore.collection(collection.name).doc(id).get()
		return snapshot.exists ? collection.schema.parse(snapshot.data()) : null
	}

	async list<T extends StoredDocument>(query: Query<T>): Promise<T[]> {
		const { docs } = await buildFirestoreQuery(this.firestore, query).get()
		return docs.map((snapshot) => query.collection.schema.parse(snapshot.data()))
	}

	/** Yields every match of `query`, in pages of `query.limit`. */
	async *listPages<T extends StoredDocument>(query: Query<T>): AsyncGenerator<T[]> {
		const firstPageQuery = buildFirestoreQuery(this.firestore, query)
		let page = await firstPageQuery.get()
		while (!page.empty) {
			yield page.docs.map((snapshot) => query.collection.schema.parse(snapshot.data()))
			if (page.size < query.limit) return
			page = await firstPageQuery.startAfter(page.docs.at(-1)).get()
		}
	}

	/** Runs `processDocument` on every match of `query`, in turn. A failure is logged and does not stop the rest. */
	async processEach<T extends StoredDocument>(
		query: Query<T>,
		processDocument: (document: T) => Promise<unknown>,
	): Promise<void> {
		for await (const page of this.listPages(query)) {
			for (const document of page) {
				await processDocument(document).catch((error: unknown) =>
					console.error(`processing ${query.collection.name}/${document.id} failed`, error),
				)
			}
		}
	}

	/** Yields every document whose `field` equals `value`, in pages. */
	listPagesWhere<T extends StoredDocument>(
		collection: Collection<T>,
		field: keyof T & string,
		value: string,
	): AsyncGenerator<T[]> {
		return this.listPages(buildFieldQuery(collection, field, value))
	}

	/** Deletes every match of `query`. Not atomic, and safe to run again. */
	async deleteMatches<T extends StoredDocument>(query: Query<T>): Promise<void> {
		for await (const page of this.listPages(query)) {
			await this.runTransaction((transaction) =>
				page.forEach(({ id }) => transaction.delete(query.collection, id)),
			)
		}
	}

	/** Like `deleteMatches`, for every document whose `field` equals `value`. */
	deleteWhere<T extends StoredDocument>(
		collection: Collection<T>,
		field: keyof T & string,
		value: string,
	): Promise<void> {
		return this.deleteMatches(buildFieldQuery(collection, field, value))
	}

	/** Sets the result of `getFields` on every match of `query`. Not atomic, and safe to run again. */
	async updateMatches<T extends StoredDocument>(
		query: Query<T>,
		getFields: (document: T) => Partial<NoInfer<T>>,
	): Promise<void> {
		for await (const page of this.listPages(query)) {
			await this.runTransaction((transaction) =>
				page.forEach((document) => transaction.update(query.collection, document.id, getFields(document))),
			)
		}
	}

	/** Like `updateMatches`, for every document whose `field` equals `value`. */
	updateWhere<T extends StoredDocument>(
		collection: Collection<T>,
		field: keyof T & string,
		value: string,
		fields: Partial<NoInfer<T>>,
	): Promise<void> {
		return this.updateMatches(buildFieldQuery(collection, field, value), () => fields)
	}
}
