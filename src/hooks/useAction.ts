import { useRef, useState } from "react"
import { getErrorMessage } from "../helpers/errorMessages"
import { showErrorToast } from "../helpers/toasts"
import { useLanguage } from "./useLocale"

/** Wraps a user action so that it reports progress, cannot run twice at once, and shows a failure as a toast. */
export function useAction<Parameters extends unknown[]>(
	action: (...parameters: Parameters) => unknown,
): { runAction: (...parameters: Parameters) => Promise<void>; isPending: boolean } {
	const language = useLanguage()
	const [isPending, setIsPending] = useState(false)
	// State updates too late to stop a second tap in the same frame.
	const isRunningRef = useRef(false)

	async function runAction(...parameters: Parameters): Promise<void> {
		if (isRunningRef.current) return
		const result = action(...parameters)
		if (!isPromiseLike(result)) return

		isRunningRef.current = true
		setIsPending(true)
		try {
			await result
		} catch (error) {
			showErrorToast(getErrorMessage(error, language))
		} finally {
			isRunningRef.current = false
			setIsPending(false)
		}
	}

	return { runAction, isPending }
}

function isPromiseLike(value: unknown): value is PromiseLike<unknown> {
	return typeof value === "object" && value !== null && "then" in value
}
