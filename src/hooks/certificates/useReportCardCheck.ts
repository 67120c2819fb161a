import type { AppError, OperationOutput } from "@najma/domain"
import useSWR from "swr"
import { useStaffSchool } from "../school/useSchool"
import { useCallFunction } from "../useCallFunction"
import type { LiveResult } from "../useLiveQuery"
import { useLocale } from "../useLocale"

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

/** Returns the names of the school's subjects as one list, such as "Maths, Art". */
export function useSubjectNames(subjectIds: string[]): string {
	const { t, language } = useLocale()
	const subjects = useStaffSchool().data?.subjects ?? []
	return subjects
		.filter(({ id }) => subjectIds.includes(id))
		.map(({ name }) => name[language])
		.join(t("common.listSeparator"))
}
