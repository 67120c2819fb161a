import { joinCodeSchema, type OperationOutput } from "@najma/domain"
import useSWR from "swr"
import { useCallFunction } from "../useCallFunction"

type SchoolLookup = {
	school: OperationOutput<"findSchool"> | undefined
	error: unknown
	isLoading: boolean
	retryLookup: () => void
}

/** Finds the school once `joinCodeText` is a complete code. It never retries by itself: wrong codes are limited. */
export function useSchoolLookup(joinCodeText: string): SchoolLookup {
	const callFunction = useCallFunction()
	const joinCode = joinCodeSchema.safeParse(joinCodeText).data
	const { data, error, isValidating, mutate } = useSWR(
		joinCode === undefined ? null : { joinCode },
		(input) => callFunction("findSchool", input),
		{ shouldRetryOnError: false, revalidateOnFocus: false },
	)
	return {
		school: error ? undefined : data,
		error,
		isLoading: isValidating,
		retryLookup: () => void mutate(),
	}
}
