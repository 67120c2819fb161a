import {
	isPickupOpen,
	type PickupGroup,
	queryActivePickups,
	queryDismissalQueue,
	queryPickupHistory,
} from "@najma/domain"
import { useAllPages } from "../useAllPages"
import { useFamilyUser, useStaffUser } from "../useCurrentUser"
import { type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"
import { useNow } from "../useNow"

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

export function useDismissalQueue(): LiveResult<PickupGroup[]> {
	return useUnexpiredGroups(useAllPages(queryDismissalQueue(useStaffUser().schoolId)))
}
