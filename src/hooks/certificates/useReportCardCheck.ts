import type { AppError, OperationOutput } from "@najma/domain"
import useSWR from "swr"
import { useCallFunction } from "../useCallFunction"
import type { LiveResult } from "../useLiveQuery"

export type ReportCardCheck = OperationOutput<"checkReportCards">

/** Returns each student's average and missing marks. The server sums them, so the phone loads no mark. */
export function useReportCardCheck(grade: string, termId: string): LiveResult<ReportCardCheck> {
	const callFunction = useCallFunction()
	const { data, error, isValidating, mutate } = useSWR<ReportCardCheck, AppError>(
		`checkReportCards/${grade}/${termId}`,
		() => callFunction("checkReportCards", { grade, termId }),
		{ revalidateOnFocus: false },
	)
	// A cached result could hide a mark that has since been removed, so only a fresh one is returned.
	return {
		data: isValidating ? undefined : data,
		error,
		isLoading: isValidating,
		retryQuery: () => void mutate(),
	}
}
