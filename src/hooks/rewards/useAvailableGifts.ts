import type { Gift } from "@najma/domain"
import { type LiveResult, mapResult } from "../useLiveQuery"
import { useOpenGifts } from "./useOpenGifts"

/** Returns the gifts that can be reserved for `childId`, or only the shared ones when it is null. */
export function useAvailableGifts(childId: string | null): LiveResult<Gift[]> {
	return mapResult(useOpenGifts(childId), (gifts) => gifts.filter(({ status }) => status === "available"))
}
