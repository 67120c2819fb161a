import {
	AppError,
	type ErrorCode,
	type MediaKind,
	mediaKindSchema,
	type OperationInput,
	type OperationName,
} from "@najma/domain"
import * as z from "zod"
import { createStore, type StoreApi } from "zustand"
import type { AccountStorage, StoredValue } from "../services/accountStorage"

const outboxItemSchema = z.object({
	id: z.string(),
	operation: z.custom<OperationName>(),
	input: z.record(z.string(), z.unknown()),
	/** A file to upload first. Its URL is sent as the input field `urlField`. */
	upload: z
		.object({ uri: z.string(), kind: mediaKindSchema, urlField: z.string(), url: z.string().nullable() })
		.nullable(),
	createdAt: z.string(),
	/** Set when sending failed for good. The item then waits for Retry or Delete. */
	error: z
		.object({ code: z.custom<ErrorCode>(), details: z.record(z.string(), z.union([z.string(), z.number()])) })
		.nullable(),
})
export type StoredOutboxItem = z.infer<typeof outboxItemSchema>
export type OutboxItem<Name extends OperationName> = Omit<StoredOutboxItem, "input"> & {
	input: OperationInput<Name>
}

const SAVED_OUTBOX: StoredValue<StoredOutboxItem[]> = {
	name: "outbox",
	version: 1,
	schema: z.array(outboxItemSchema),
}

type NewItem<Name extends OperationName> = {
	/** Enqueueing an id that is already in the outbox does nothing. */
	id: string
	/** Must be idempotent: an item is sent again whenever its reply is lost. */
	operation: Name
	input: OperationInput<Name>
	upload?: { uri: string; kind: MediaKind; urlField: keyof OperationInput<Name> & string }
}

/** The account's persisted queue of calls. Each change resolves once it is saved. */
export type Outbox = {
	store: StoreApi<{ items: StoredOutboxItem[] }>
	enqueueItem: <Name extends OperationName>(item: NewItem<Name>) => Promise<void>
	updateItem: (id: string, fields: Partial<StoredOutboxItem>) => Promise<void>
	retryItem: (id: string) => Promise<void>
	removeItem: (id: string) => Promise<void>
}

export async function loadOutbox(storage: AccountStorage, getNow: () => Date): Promise<Outbox> {
	const savedItems = (await storage.loadValue(SAVED_OUTBOX)) ?? []
	const store = createStore(() => ({ items: savedItems }))

	function saveItems(items: StoredOutboxItem[]): Promise<void> {
		const saving = storage.saveValue(SAVED_OUTBOX, items)
		store.setState({ items })
		return saving
	}

	function updateItem(id: string, fields: Partial<StoredOutboxItem>): Promise<void> {
		return saveItems(store.getState().items.map((item) => (item.id === id ? { ...item, ...fields } : item)))
	}

	return {
		store,
		updateItem,
		retryItem: (id) => updateItem(id, { error: null }),
		removeItem: (id) => saveItems(store.getState().items.filter((item) => item.id !== id)),
		async enqueueItem({ upload, ...fields }) {
			const { items } = store.getState()
			if (items.some(({ id }) => id === fields.id)) return
			const createdAt = getNow().toISOString()
			const item = outboxItemSchema.parse({
				...fields,
				upload: upload ? { ...upload, url: null } : null,
				createdAt,
				error: null,
			})
			await saveItems([...items, item])
		},
	}
}

export function getOutboxError({ id, error }: Pick<StoredOutboxItem, "id" | "error">): AppError | null {
	return error && new AppError(error.code, `outbox item id=${id} failed`, error.details)
}
