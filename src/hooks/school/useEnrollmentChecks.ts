import type { AppError, Enrollment, OperationOutput } from "@najma/domain"
import useSWR from "swr"
import { useCallFunction } from "../useCallFunction"
import type { LiveResult } from "../useLiveQuery"

type EnrollmentChecks = OperationOutput<"getEnrollmentChecks">

/**
 * `sameBirthDateCount` counts the pending requests with this child's birth date. It is part of the key, because
 * confirming one of them can make another a duplicate. `data` may be a cached copy while `isLoading` is true.
 */
export function useEnrollmentChecks(
	{ childId, child }: Enrollment,
	sameBirthDateCount: number,
): LiveResult<EnrollmentChecks> {
	const callFunction = useCallFunction()
	const { data, error, isValidating, mutate } = useSWR<EnrollmentChecks, AppError>(
		["getEnrollmentChecks", childId, child, sameBirthDateCount],
		() => callFunction("getEnrollmentChecks", { childId }),
	)
	return { data, error, isLoading: isValidating, retryQuery: () => void mutate() }
}
