import type { Collection, StoredDocument } from "@najma/domain"
import { createSeedContext } from "../seed/seedContext"

const pendingRestores: (() => Promise<void>)[] = []

/** Changes `fields` of a seeded document until `restoreSeed` runs. */
export async function overrideDocument<T extends StoredDocument>(
	collection: Collection<T>,
	id: string,
	fields: Partial<NoInfer<T>>,
): Promise<void> {
	const { database } = createSeedContext()
	const original = await database.get(collection, id)
	pendingRestores.push(() => database.runTransaction((transaction) => transaction.set(collection, original)))
	await database.runTransaction((transaction) => transaction.update(collection, id, fields))
}

/** Adds `document` to the seed until `restoreSeed` runs. */
export async function addTemporaryDocument<T extends StoredDocument>(
	collection: Collection<T>,
	document: NoInfer<T>,
): Promise<void> {
	const { database } = createSeedContext()
	pendingRestores.push(() =>
		database.runTransaction((transaction) => transaction.delete(collection, document.id)),
	)
	await database.runTransaction((transaction) => transaction.set(collection, document))
}

export async function restoreSeed(): Promise<void> {
	for (const restoreDocument of pendingRestores.splice(0).reverse()) await restoreDocument()
}
