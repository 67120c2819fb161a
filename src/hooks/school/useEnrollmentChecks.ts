import type { AppError, Enrollment, OperationOutput } from "@najma/domain"
import useSWR from "swr"
import { useCallFunction } from "../useCallFunction"

type EnrollmentChecks = {
	checks: OperationOutput<"getEnrollmentChecks"> | undefined
	error: AppError | undefined
	refreshChecks: () => Promise<unknown>
}

/** `pendingCount` is part of the key, because confirming one request can make another a duplicate. */
export function useEnrollmentChecks({ childId, child }: Enrollment, pendingCount: number): EnrollmentChecks {
	const callFunction = useCallFunction()
	const { data, error, mutate } = useSWR<OperationOutput<"getEnrollmentChecks">, AppError>(
		["getEnrollmentChecks", childId, child, pendingCount],
		() => callFunction("getEnrollmentChecks", { childId }),
	)
	return { checks: data, error, refreshChecks: () => mutate() }
}
