import { getChatKey, getQueryPrefix, type InboxEntry, matchesSearchText, queryInbox } from "@najma/domain"
import { useCurrentUser } from "../useCurrentUser"
import { combineResults, mapResult } from "../useLiveQuery"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"
import { useTeacherEntries } from "./useTeacherEntries"

/** Returns the user's conversations, latest first, and after them the teachers with whom none has started. */
export function useInbox(searchText = ""): PagedResult<InboxEntry> {
	const inbox = usePagedQuery(queryInbox(getChatKey(useCurrentUser()), getQueryPrefix(searchText)))
	const teachers = useTeacherEntries()

	// With no saved inbox, the saved teachers still let an adult write offline.
	if (inbox.error?.code === "offline" && teachers.data?.length) return { ...inbox, ...teachers }

	const result = mapResult(
		combineResults({ startedEntries: inbox, teacherEntries: teachers }),
		({ startedEntries, teacherEntries }) => {
			const isComplete = !inbox.hasNextPage && !inbox.isLoading
			const unstartedEntries = isComplete
				? teacherEntries.filter(({ id }) => !startedEntries.some((entry) => entry.id === id))
				: []
			return [...startedEntries, ...unstartedEntries].filter(({ contactName, childName }) =>
				matchesSearchText(`${contactName} ${childName}`, searchText),
			)
		},
	)
	return { ...inbox, data: result.data, error: result.error }
}
