import type { Cache, State } from "swr"
import * as z from "zod"
import type { AccountStorage, StoredValue } from "./accountStorage"

type SavedEntry = [key: string, data: unknown]

// Saved rows are not parsed again, so raise the version when a stored document gains a required field.
const SAVED_CACHE: StoredValue<SavedEntry[]> = {
	name: "queryCache",
	version: 1,
	schema: z.array(z.tuple([z.string(), z.unknown()])),
}
const SAVE_DELAY_MS = 500

// Android cannot read an AsyncStorage value over 2 MB, and an Arabic character takes two bytes.
export const MAX_SAVED_CHARACTERS = 800_000

export type QueryCache = Cache & {
	/** Saves pending changes without waiting for the save delay. */
	flushChanges: () => Promise<void>
}

/** Returns the most recently updated entries that fit in MAX_SAVED_CHARACTERS, oldest first. */
function selectEntriesToSave(statesByKey: Map<string, State>): SavedEntry[] {
	const entries: SavedEntry[] = []
	let characterCount = 0
	for (const [key, { data }] of [...statesByKey].reverse()) {
		if (data === undefined) continue
		const entryLength = JSON.stringify([key, data]).length
		if (characterCount + entryLength > MAX_SAVED_CHARACTERS) continue
		characterCount += entryLength
		entries.unshift([key, data])
	}
	return entries
}

/** Returns an SWR cache that starts with the account's saved rows and saves each change. */
export async function loadQueryCache(storage: AccountStorage): Promise<QueryCache> {
	const savedEntries = (await storage.loadValue(SAVED_CACHE)) ?? []
	const statesByKey = new Map<string, State>(savedEntries.map(([key, data]) => [key, { data }]))
	let saveTimer: ReturnType<typeof setTimeout> | null = null

	async function flushChanges(): Promise<void> {
		if (saveTimer === null) return
		clearTimeout(saveTimer)
		saveTimer = null
		await storage.saveValue(SAVED_CACHE, selectEntriesToSave(statesByKey))
	}

	return {
		flushChanges,
		keys: () => statesByKey.keys(),
		get: (key) => statesByKey.get(key),
		delete: (key) => statesByKey.delete(key),
		set(key, state) {
			// Deleting first moves the key to the end, which keeps the map in order of last update.
			statesByKey.delete(key)
			statesByKey.set(key, state)
			saveTimer ??= setTimeout(flushChanges, SAVE_DELAY_MS)
		},
	}
}
