import { AppError, type Child } from "@najma/domain"
import type { LiveResult } from "../useLiveQuery"
import { useChildren } from "./useChildren"

/** Returns one child from the family's list, which is cached for offline use, or the error "not-found". */
export function useChild(childId: string): LiveResult<Child> {
	const children = useChildren()
	const child = children.data?.find(({ id }) => id === childId)
	const isMissing = children.data !== undefined && !child
	return {
		...children,
		data: child,
		error: isMissing ? new AppError("not-found", `childId=${childId} is not in the family`) : children.error,
	}
}
