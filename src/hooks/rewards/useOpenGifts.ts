import { type Gift, queryOpenGifts } from "@najma/domain"
import { useFamilyUser } from "../useCurrentUser"
import { combineResults, type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"

/** Returns the shared gifts and those of `childId` that are not granted yet, cheapest first. */
export function useOpenGifts(childId: string): LiveResult<Gift[]> {
	const { familyId } = useFamilyUser()
	const results = combineResults<{ sharedGifts: Gift[]; childGifts: Gift[] }>({
		sharedGifts: useLiveQuery(queryOpenGifts(familyId, null)),
		childGifts: useLiveQuery(queryOpenGifts(familyId, childId)),
	})
	return mapResult(results, ({ sharedGifts, childGifts }) => {
		// A gift that moves between the two queries is in both until the second snapshot arrives.
		const giftsById = new Map([...sharedGifts, ...childGifts].map((gift) => [gift.id, gift]))
		return [...giftsById.values()].sort(
			(first, second) => first.starCost - second.starCost || first.id.localeCompare(second.id),
		)
	})
}
