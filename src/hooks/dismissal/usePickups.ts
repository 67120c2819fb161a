import {
	isPickupOpen,
	type PickupGroup,
	queryActivePickups,
	queryDismissalQueue,
	queryPickupHistory,
} from "@najma/domain"
import { useEffect } from "react"
import { useFamilyUser, useStaffUser } from "../useCurrentUser"
import { type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"
import { useNow } from "../useNow"
import { usePagedQuery } from "../usePagedQuery"

const RECENT_PICKUP_COUNT = 3

function useUnexpiredGroups(result: LiveResult<PickupGroup[]>): LiveResult<PickupGroup[]> {
	const now = useNow()
	return mapResult(result, (groups) => groups.filter((group) => isPickupOpen(group, now)))
}

export function useOpenPickups(): LiveResult<PickupGroup[]> {
	return useUnexpiredGroups(useLiveQuery(queryActivePickups(useFamilyUser().familyId)))
}

/** Returns the family's last closed groups, latest first. */
export function useRecentPickups(): LiveResult<PickupGroup[]> {
	return useLiveQuery({ ...queryPickupHistory(useFamilyUser().familyId), limit: RECENT_PICKUP_COUNT })
}

/** Loads every page, so that a search covers the whole queue. */
export function useDismissalQueue(): LiveResult<PickupGroup[]> {
	const { hasNextPage, loadNextPage, ...result } = usePagedQuery(queryDismissalQueue(useStaffUser().schoolId))
	useEffect(() => {
		if (hasNextPage) loadNextPage()
	}, [hasNextPage, loadNextPage])
	return useUnexpiredGroups(result)
}
