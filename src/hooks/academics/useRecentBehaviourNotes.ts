import {
	addDays,
	type BehaviourNote,
	type Child,
	getChildScope,
	getInstant,
	queryChildBehaviourNotes,
} from "@najma/domain"
import { type LiveResult, useLiveQuery } from "../useLiveQuery"
import { useToday } from "../useNow"

const RECENT_DAY_COUNT = 7
const RECENT_NOTE_COUNT = 2

/** Returns the newest notes of the past week, for the dashboard. */
export function useRecentBehaviourNotes(child: Child): LiveResult<BehaviourNote[]> {
	const firstDate = addDays(useToday(child.timeZone), -RECENT_DAY_COUNT)
	const sinceInstant = getInstant(firstDate, "00:00", child.timeZone).toISOString()
	return useLiveQuery({
		...queryChildBehaviourNotes(getChildScope(child), sinceInstant),
		limit: RECENT_NOTE_COUNT,
	})
}
