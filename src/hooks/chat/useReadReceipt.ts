import type { InboxEntry } from "@najma/domain"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { useCallFunction } from "../useCallFunction"
import { useIsOffline } from "../useIsOffline"

function subscribeToAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange)
	return () => subscription.remove()
}

/** Marks the thread as read up to `newestSequence`, the last loaded message, while the user can see it. */
export function useReadReceipt(
	{ threadId, unreadCount }: InboxEntry,
	newestSequence: number | undefined,
): void {
	const callFunction = useCallFunction()
	const isFocused = useIsFocused()
	const isOffline = useIsOffline()
	const isInBackground = useSyncExternalStore(
		subscribeToAppState,
		() => AppState.currentState === "background",
	)
	const isReceiptDue = unreadCount > 0 && isFocused && !isInBackground && !isOffline

	useEffect(() => {
		if (!isReceiptDue || newestSequence === undefined) return
		// After a failure the thread stays unread, and the next visit or message sends the receipt again.
		callFunction("markThreadRead", { threadId, sequence: newestSequence }).catch(console.warn)
	}, [isReceiptDue, threadId, newestSequence, callFunction])
}
