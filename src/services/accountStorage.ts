import AsyncStorage from "@react-native-async-storage/async-storage"
import * as z from "zod"

const KEY_PREFIX = "najma:account:"

/** One value that an account keeps on the phone. Raise `version`, with a migration, when `schema` changes. */
export type StoredValue<T> = { name: string; version: number; schema: z.ZodType<T> }

export type AccountStorage = {
	/** Returns null when nothing of this version and schema is stored. */
	loadValue: <T>(definition: StoredValue<T>) => Promise<T | null>
	saveValue: <T>(definition: StoredValue<T>, value: T) => Promise<void>
	/** Also ignores later saves, so that a request which ends after sign-out leaves nothing on the phone. */
	deleteAllValues: () => Promise<void>
}

export function createAccountStorage(userId: string): AccountStorage {
	const accountPrefix = `${KEY_PREFIX}${userId}:`
	let isDeleted = false
	return {
		async loadValue({ name, version, schema }) {
			const json = await AsyncStorage.getItem(accountPrefix + name)
			const envelope = z
				.object({ version: z.literal(version), value: schema })
				.safeParse(JSON.parse(json ?? "null"))
			return envelope.success ? envelope.data.value : null
		},
		async saveValue({ name, version }, value) {
			if (!isDeleted) await AsyncStorage.setItem(accountPrefix + name, JSON.stringify({ version, value }))
		},
		async deleteAllValues() {
			isDeleted = true
			const keys = await AsyncStorage.getAllKeys()
			await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountPrefix)))
		},
	}
}
