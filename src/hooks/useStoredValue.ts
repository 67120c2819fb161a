import { useEffect, useState } from "react"
import type { StoredValue } from "../services/accountStorage"
import { useAccount } from "./useAccount"

/**
 * State that the account keeps on this phone until sign-out. The value is undefined while it loads and null when
 * none is stored. `definition` must be a constant, and only one mounted component may use it.
 */
export function useStoredValue<T>(
	definition: StoredValue<T>,
): [T | null | undefined, (value: T) => Promise<void>] {
	const { storage } = useAccount()
	const [value, setValue] = useState<T | null>()

	useEffect(() => {
		void storage.loadValue(definition).then(setValue)
	}, [storage, definition])

	function saveValue(nextValue: T): Promise<void> {
		setValue(nextValue)
		return storage.saveValue(definition, nextValue)
	}

	return [value, saveValue]
}
