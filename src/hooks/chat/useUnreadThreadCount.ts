import { getChatKey, queryUnreadInboxEntries } from "@najma/domain"
import { useCurrentUser } from "../useCurrentUser"
import { useLiveQuery } from "../useLiveQuery"
import { useTeacherEntries } from "./useTeacherEntries"

/** Returns the Chat tab's badge: the number of threads with unread messages. */
export function useUnreadThreadCount(): number {
	// The tab badge is always mounted, so this caches the teachers for offline use before Chat is first opened.
	useTeacherEntries()
	return useLiveQuery(queryUnreadInboxEntries(getChatKey(useCurrentUser()))).data?.length ?? 0
}
