import { useEffect, useState } from "react"

const DEBOUNCE_MS = 250

/** Returns `value` once it has stopped changing, so that typing starts one query rather than one a letter. */
export function useDebouncedValue<T>(value: T): T {
	const [debouncedValue, setDebouncedValue] = useState(value)
	useEffect(() => {
		const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS)
		return () => clearTimeout(timer)
	}, [value])
	return debouncedValue
}
