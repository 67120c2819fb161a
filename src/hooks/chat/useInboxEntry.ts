import { AppError, getChatKey, type InboxEntry, queryInboxEntry } from "@najma/domain"
import { useCurrentUser } from "../useCurrentUser"
import { combineResults, type LiveResult, useLiveQuery } from "../useLiveQuery"
import { useInbox } from "./useInbox"
import { useTeacherEntries } from "./useTeacherEntries"

/** Returns the user's entry of one thread. The inbox and the teachers supply it offline, and before the first message. */
export function useInboxEntry(threadId: string): LiveResult<InboxEntry> {
	const sources = {
		stored: useLiveQuery(queryInboxEntry(getChatKey(useCurrentUser()), threadId)),
		inbox: useInbox(),
		teachers: useTeacherEntries(),
	}
	const result = combineResults(sources)
	const entry = Object.values(sources)
		.flatMap(({ data }) => data ?? [])
		.find((candidate) => candidate.threadId === threadId)
	if (entry) return { ...result, data: entry, error: undefined, isLoading: false }

	const error = result.data
		? new AppError("not-found", `threadId=${threadId} has no readable entry`)
		: result.error
	return { ...result, data: undefined, error }
}
