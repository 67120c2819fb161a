import type { Gift } from "@najma/domain"
import { type LiveResult, mapResult } from "../useLiveQuery"
import { useOpenGifts } from "./useOpenGifts"

/** Returns the gifts that a task or goal can take as its reward: the available ones, and `reservedGiftId`. */
export function useSelectableGifts(childId: string, reservedGiftId: string | null): LiveResult<Gift[]> {
	return mapResult(useOpenGifts(childId), (gifts) =>
		gifts.filter(({ id, status }) => status === "available" || id === reservedGiftId),
	)
}
