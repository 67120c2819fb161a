import type { AppError, InboxEntry } from "@najma/domain"
import useSWR from "swr"
import { useCallFunction } from "../useCallFunction"
import { useIsOffline } from "../useIsOffline"
import type { LiveResult } from "../useLiveQuery"

/** Returns the teacher's entry for each adult of a student. Staff cannot read a family, so a function lists them. */
export function useStudentEntries(childId: string): LiveResult<InboxEntry[]> {
	const callFunction = useCallFunction()
	// The connection state is in the key, so that reconnecting repeats the call.
	const { data, error, isValidating, mutate } = useSWR<InboxEntry[], AppError>(
		["openStudentThreads", childId, useIsOffline()],
		async () => (await callFunction("openStudentThreads", { childId })).entries,
		{ shouldRetryOnError: false },
	)
	// A cached list can lack a new guardian, so it is hidden while the call runs.
	return {
		data: isValidating ? undefined : data,
		error,
		isLoading: isValidating,
		retryQuery: () => void mutate(),
	}
}
