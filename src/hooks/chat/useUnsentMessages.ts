import { useOutboxItems } from "../useOutbox"
import type { MessageItem } from "./pendingMessages"

/** Returns the thread's queued and failed items, oldest first. */
export function useUnsentMessages(threadId: string): MessageItem[] {
	return useOutboxItems("sendMessage", ({ input }) => input.threadId === threadId)
}
