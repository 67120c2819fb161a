import { getChatKey, getQueryPrefix, type InboxEntry, matchesSearchText, queryInbox } from "@najma/domain"
import { useEffect } from "react"
import { useCurrentUser } from "../useCurrentUser"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"
import { useTeacherEntries } from "./useTeacherEntries"

/** Returns the user's conversations, latest first, and after them the teachers with whom none has started. */
export function useInbox(searchText = ""): PagedResult<InboxEntry> {
	const inbox = usePagedQuery(queryInbox(getChatKey(useCurrentUser()), getQueryPrefix(searchText)))
	const teachers = useTeacherEntries()
	const startedEntries = inbox.data?.filter(({ contactName, childName }) =>
		matchesSearchText(`${contactName} ${childName}`, searchText),
	)

	// The query matches one word, so the other words can empty a page while a later page has a match.
	const { hasNextPage, loadNextPage } = inbox
	const needsNextPage = hasNextPage && startedEntries?.length === 0
	useEffect(() => {
		if (needsNextPage) loadNextPage()
	}, [needsNextPage, loadNextPage])

	// With no cached inbox, the cached teachers still let an adult write offline.
	if (inbox.error?.code === "offline" && teachers.data?.length) return { ...inbox, ...teachers }

	const error = inbox.error ?? teachers.error
	if (!startedEntries || !teachers.data) return { ...inbox, data: undefined, error }

	const hasEveryPage = !hasNextPage && !inbox.isLoading
	const unstartedEntries = teachers.data.filter(({ id }) => !startedEntries.some((entry) => entry.id === id))
	return { ...inbox, data: hasEveryPage ? [...startedEntries, ...unstartedEntries] : startedEntries, error }
}
