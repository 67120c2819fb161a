import { type Announcement, announcementsCollection, type Child, queryAnnouncements } from "@najma/domain"
import { type LiveResult, useLiveDocument, useLiveQuery } from "../useLiveQuery"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"

const LATEST_COUNT = 3

export function useAnnouncements(schoolId: string, grade: string | null): PagedResult<Announcement> {
	return usePagedQuery(queryAnnouncements(schoolId, grade))
}

export function useLatestAnnouncements({
	schoolId,
	grade,
}: Pick<Child, "schoolId"> & { grade: string | null }): LiveResult<Announcement[]> {
	return useLiveQuery({ ...queryAnnouncements(schoolId, grade), limit: LATEST_COUNT })
}

export function useAnnouncement(announcementId: string): LiveResult<Announcement> {
	return useLiveDocument(announcementsCollection, announcementId)
}
